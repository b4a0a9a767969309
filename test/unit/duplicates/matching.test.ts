import {
  extractTitleWords,
  getMatchCandidate,
  hasMatchingHours,
  hasMatchingTitles,
  isLikelyDuplicate,
  describeMatchReasons,
  selectHeldBackProblem,
} from '../../../src/lib/duplicates/matching';
import { buildCompany, buildHoursFields, buildProblem, formatter } from '../../support/builders';

function buildCandidates(earlierFields, laterFields) {
  return [
    getMatchCandidate(
      buildProblem({ id: 'earlier', auditId: 'first', ...earlierFields }),
      buildCompany(),
    ),
    getMatchCandidate(
      buildProblem({ id: 'later', auditId: 'second', ...laterFields }),
      buildCompany(),
    ),
  ];
}

test.each([
  ['Invoice RE-ENTRY, invoice', ['invoice', 'reentry']],
  ["Driver's and driver’s", ['drivers', 'and']],
  ['re\u2011entry', ['reentry']],
  ['ﬁling Ｂ２ cafe\u0301', ['filing', 'b2', 'café']],
  ['चालान दोबारा/إدخال', ['चालान', 'दोबारा', 'إدخال']],
  ['❤️ !!!', []],
])('the words of "%s" are %j', (title, expected) => {
  expect(extractTitleWords(title)).toEqual(expected);
});

test.each([
  ['Invoice re-entry', 'Manual invoice reentry into Sage', true],
  ['Late invoices', 'Late parcels', true],
  ['Late invoices', 'Late heavy parcels', false],
  ['Invoice', 'Invoices', false],
  ['???', '???', false],
])('titles "%s" and "%s" match: %s', (titleA, titleB, expected) => {
  expect(hasMatchingTitles(...buildCandidates({ title: titleA }, { title: titleB }))).toBe(
    expected,
  );
});

test.each([
  ['100', '80', true],
  ['80', '100', true],
  ['100', '79.9', false],
  ['100', null, false],
  [null, null, false],
])('%s and %s hours match: %s', (hoursA, hoursB, expected) => {
  expect(
    hasMatchingHours(...buildCandidates(buildHoursFields(hoursA), buildHoursFields(hoursB))),
  ).toBe(expected);
});

test('hours are compared before dividing: 50 and 40 minutes a day match', () => {
  const candidates = buildCandidates(
    { freqUnit: 'day', minutesEach: '50' },
    { freqUnit: 'day', minutesEach: '40' },
  );
  expect(hasMatchingHours(...candidates)).toBe(true);
});

test('identical problems in one audit are not a pair', () => {
  expect(isLikelyDuplicate(...buildCandidates({}, { auditId: 'first' }))).toBe(false);
});

test('identical problems of different kinds are not a pair', () => {
  expect(isLikelyDuplicate(...buildCandidates({}, { kindCode: 'waiting' }))).toBe(false);
});

test.each([
  ['40', '100', 'earlier'],
  ['100', '40', 'later'],
  ['100', '100', 'later'],
  [null, '100', 'later'],
  ['100', null, 'later'],
])('with %s and then %s hours, the %s problem is held back', (hoursA, hoursB, expectedId) => {
  const candidates = buildCandidates(buildHoursFields(hoursA), buildHoursFields(hoursB));
  expect(selectHeldBackProblem(...candidates).id).toBe(expectedId);
});

test('the reasons give the shared words and both figures', () => {
  expect(
    describeMatchReasons(
      ...buildCandidates(buildHoursFields('100'), buildHoursFields('90')),
      formatter,
    ),
  ).toEqual([
    'Same kind',
    'Shared title words: invoice, reentry',
    'Annual hours within 20%: 100.0 and 90.0',
  ]);
});
