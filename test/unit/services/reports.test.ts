import escapeHtml from 'escape-html';

import sample from '../../../dev/sample/wholesaler.json';
import { buildFileName } from '../../../src/lib/file-names';
import { shareReport } from '../../../src/services/reports';
import expected from '../../fixtures/wholesaler.expected.json';
import { buildBackup, TODAY } from '../../support/builders';
import { buildExtremeBackup, EXTREME_TITLES } from '../../support/extreme-backup';
import { createRestoredServices } from '../../support/test-services';

async function renderReports(backup) {
  const services = await createRestoredServices(backup);
  await shareReport(services, 'txt');
  await shareReport(services, 'pdf');
  const [text, html] = services.files.shareFile.mock.calls.map(([file]) => file.content);
  return { text, html };
}

function listWords(text) {
  return text.match(/[\p{L}\p{N}]+/gu);
}

describe('the sample report', () => {
  let text, html;

  beforeAll(async () => {
    ({ text, html } = await renderReports(sample));
  });

  test.each([
    'Alder Lane Wholesale\nHourmend friction report · 7 Jan 2027',
    'Working weeks: 46 a year',
    'Hourly cost: £18.75 an hour',
    'Annual hours: 2,776.3\nAnnual money: £50,650.85',
    '3 problems incomplete\n260.7 hours held back (2 problems)',
    '- Monday meeting [Held back]',
    'Why: A lender asked for it.',
    'Priority: 180 ÷ (3 + 1 + 2) = 30.0',
    'minutes not known',
    'Cut the sales pack to one page [Regressed]',
    'Confirmed: 140 (2 Apr 2026)',
    '3 Aug 2026: Check: 120 h\n    Entered late, from a diary note.',
  ])('contains %j', (expectedText) => {
    expect(text).toContain(expectedText);
  });

  test('lists every problem in rank order', () => {
    const titles = [...text.matchAll(/^(?:\d+\.|-) (.+?)(?: \[.*\])?$/gm)].map(
      ([, title]) => title,
    );
    expect(titles.slice(0, expected.ranked.length)).toEqual(
      expected.ranked.map(({ title }) => title),
    );
  });

  test('has the same words in both formats', () => {
    const bodyText = html.split('<body>')[1].replace(/<[^>]+>|&#?\w+;/g, ' ');
    expect(listWords(bodyText)).toEqual(listWords(text));
  });

  test('references no script or external resource', () => {
    expect(html).not.toMatch(/<script|<link|src=|url\(|@import/);
  });
});

describe('a report with extreme values', () => {
  let text, html;

  beforeAll(async () => {
    ({ text, html } = await renderReports(buildExtremeBackup()));
  });

  test.each(EXTREME_TITLES)('has title %# as typed in the text', (title) => {
    expect(text).toContain(title);
  });

  test.each(EXTREME_TITLES)('has title %# escaped in the HTML', (title) => {
    expect(html).toContain(escapeHtml(title));
  });

  test('has no user markup in the HTML', () => {
    expect(html).not.toContain('<b>');
  });

  test('has every digit of the largest figure', () => {
    expect(text).toContain('= KWD\u00A062,399,999,999,987,520,000,000,000.624');
  });
});

test('a report with no problems has an unknown total', async () => {
  expect((await renderReports(buildBackup())).text).toContain('Annual hours: unknown');
});

test.each([
  ['Alder Lane Wholesale', 'Hourmend-report-Alder-Lane-Wholesale-2027-01-07.pdf'],
  ['../../a/b: "c"?*%20', 'Hourmend-report-a-b-c-20-2027-01-07.pdf'],
  ["Café O'Neill 株式会社", 'Hourmend-report-Café-ONeill-株式会社-2027-01-07.pdf'],
  ['🏭', 'Hourmend-report-2027-01-07.pdf'],
])('the file name for "%s" is safe', (companyName, expectedName) => {
  expect(buildFileName('report', companyName, TODAY, 'pdf')).toBe(expectedName);
});

test('a file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('backup', '𠮷'.repeat(80), TODAY, 'json'))).toBeLessThan(
    255,
  );
});
