import { isolateText } from '../../utils/text';
import type { Report, ReportBlock, ReportFact, ReportFigure, ReportSection } from './document';

const INDENT = '  ';

function indentText(text: string): string {
  return INDENT + text.replaceAll('\n', `\n${INDENT}${INDENT}`);
}

function renderFigure({ label, value, caption }: ReportFigure): string {
  return caption ? `${label}: ${value} (${caption})` : `${label}: ${value}`;
}

function renderFact({ label, text, note }: ReportFact): string {
  return note ? `${label}: ${text}\n${note}` : `${label}: ${text}`;
}

function renderBlock({ heading, figures, notes, facts }: ReportBlock): string {
  const lines = [...figures.map(renderFigure), ...notes, ...facts.map(renderFact)];
  if (!heading) return lines.join('\n');

  const rank = heading.rank === null ? '-' : `${heading.rank}.`;
  const badges = heading.badges.map((badge) => `[${badge}]`);
  const titleLine = [rank, isolateText(heading.title), ...badges].join(' ');
  return [titleLine, ...[heading.subtitle, ...lines].map(indentText)].join('\n');
}

function renderSection({ title, introduction, blocks }: ReportSection): string {
  const header = [title, '='.repeat(title.length), introduction].join('\n');
  return [header, ...blocks.map(renderBlock)].join('\n\n');
}

export function renderTextReport({ title, subtitle, sections }: Report): string {
  return `${[`${title}\n${subtitle}`, ...sections.map(renderSection)].join('\n\n\n')}\n`;
}
