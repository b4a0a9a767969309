import escapeHtml from 'escape-html';

import type { Report, ReportBlock, ReportFact, ReportFigure, ReportSection } from './document';
import { REPORT_STYLESHEET } from './stylesheet';

/** Escapes `text` and isolates its writing direction. All report content passes through here. */
function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

/** `children` is HTML. An element with no children is omitted. */
function renderElement(tag: string, children: string | string[], className?: string): string {
  const content = Array.isArray(children) ? children.join('') : children;
  if (content === '') return '';
  return `<${tag}${className ? ` class="${className}"` : ''}>${content}</${tag}>`;
}

function renderHeading(heading: ReportBlock['heading']): string {
  if (!heading) return '';
  const title = renderElement('h3', [
    heading.rank === null ? '' : renderElement('span', renderText(`${heading.rank}. `), 'rank'),
    renderText(heading.title),
    ...heading.badges.map((badge) => renderElement('span', renderText(badge), 'badge')),
  ]);
  return title + renderElement('p', renderText(heading.subtitle), 'muted');
}

function renderFigure({ label, value, caption, figure }: ReportFigure): string {
  return renderElement(
    'div',
    [
      renderText(label),
      renderElement('strong', renderText(value)),
      caption ? renderElement('span', renderText(caption), 'muted') : '',
    ],
    figure ? `figure ${figure}` : 'figure',
  );
}

function renderNote(note: string): string {
  return renderElement('li', renderText(note));
}

function renderFact({ label, text, note, isEquation }: ReportFact): string {
  return renderElement('tr', [
    renderElement('th', renderText(label)),
    renderElement('td', [
      renderElement('span', renderText(text), isEquation ? 'value equation' : 'value'),
      note ? renderElement('span', renderText(note), 'note muted') : '',
    ]),
  ]);
}

function renderBlock({ heading, figures, notes, facts }: ReportBlock): string {
  return renderElement('article', [
    renderHeading(heading),
    renderElement('div', figures.map(renderFigure), 'figures'),
    renderElement('ul', notes.map(renderNote)),
    renderElement('table', facts.map(renderFact)),
  ]);
}

function renderSection({ title, introduction, blocks }: ReportSection): string {
  const [firstBlock = '', ...otherBlocks] = blocks.map(renderBlock);
  // Grouping the title with the first block prevents a page break between them.
  const sectionStart = [
    renderElement('h2', renderText(title)),
    renderElement('p', renderText(introduction), 'muted'),
    firstBlock,
  ];
  return renderElement('section', [
    renderElement('div', sectionStart, 'section-start'),
    ...otherBlocks,
  ]);
}

/** Returns a self-contained document with no scripts and no external resources. */
export function renderHtmlReport({ title, subtitle, sections }: Report): string {
  const head = renderElement('head', [
    '<meta charset="utf-8">',
    renderElement('title', escapeHtml(`${title} · ${subtitle}`)),
    renderElement('style', REPORT_STYLESHEET),
  ]);
  const header = renderElement('header', [
    renderElement('h1', renderText(title)),
    renderElement('p', renderText(subtitle), 'muted'),
  ]);
  const body = renderElement('body', [header, ...sections.map(renderSection)]);
  return `<!DOCTYPE html><html lang="en">${head}${body}</html>`;
}
