import { analyzeImprovements } from '../../../src/lib/improvements/analysis';
import {
  listCaveats,
  listComparisons,
  listMoneyEquations,
  listProblemWarnings,
} from '../../../src/lib/improvements/comparisons';
import {
  describeLastCheck,
  listHistoryItems,
  summarizeFigures,
  summarizeTotals,
} from '../../../src/lib/improvements/summaries';
import { analyzeProblems } from '../../../src/lib/problem-analysis';
import {
  buildEntry,
  buildHoursFields,
  buildImprovement,
  buildProblem,
  buildSnapshot,
  buildTrackedImprovement,
  formatter,
  TODAY,
} from '../../support/builders';

test.each([
  [{ confirmedHours: '40', currentHours: '10' }, ['Current is 30 h below confirmed (40 − 10)']],
  [
    { confirmedHours: '40', currentHours: '39.96' },
    ['Current is 0.04 h below confirmed (40 − 39.96)'],
  ],
  [{ confirmedHours: '40', currentHours: '100' }, ['Current is 60 h above confirmed (100 − 40)']],
  [{ confirmedHours: '40', currentHours: '40' }, ['Current is the same as confirmed (40 h)']],
  [{ estimatedHours: '50', confirmedHours: '40' }, ['Confirmed is 10 h below estimated (50 − 40)']],
  [{ estimatedHours: '50', currentHours: '10' }, []],
])('the comparisons for %j', (figures, expected) => {
  expect(listComparisons(buildImprovement([], figures), formatter)).toEqual(expected);
});

test('a check that is older than the confirmation is pointed out', () => {
  const tracked = buildTrackedImprovement([
    buildEntry('current', '10', '2026-01-05'),
    buildEntry('confirmed', '40', '2026-03-01'),
  ]);
  expect(listCaveats(tracked, formatter)).toEqual([
    'The latest check (5 Jan 2026) is older than the confirmation (1 Mar 2026).',
  ]);
});

test('a revision stays in view after the new value is entered again', () => {
  const tracked = buildTrackedImprovement(
    ['40', '10', '10'].map((hours) => buildEntry('confirmed', hours)),
  );
  expect(listCaveats(tracked, formatter)).toEqual(['Confirmed was revised from 40 h to 10 h.']);
});

test('tiles distinguish zero, "I don\'t know" and not entered', () => {
  const tracked = buildTrackedImprovement([
    buildEntry('estimated', '0'),
    buildEntry('confirmed', null),
  ]);
  expect(summarizeFigures(tracked, formatter).map(({ value }) => value)).toEqual([
    '0',
    'unknown',
    'not entered',
  ]);
});

test('totals are exact, and state what they cover', () => {
  const improvements = [
    buildImprovement([], { id: 'a', estimatedHours: '0.1', confirmedHours: '0' }),
    buildImprovement([], { id: 'b', estimatedHours: '0.2001' }),
  ];
  expect(
    summarizeTotals(analyzeImprovements(buildSnapshot({ improvements }), TODAY), formatter),
  ).toMatchObject([
    { value: '0.3001', caption: '2 of 2' },
    { value: '0', caption: '1 of 2' },
    { value: 'none recorded', caption: '0 of 2' },
  ]);
});

test.each([
  ['last checked 97 days ago', [buildEntry('current', '90', '2026-10-02')]],
  ['last checked today', [buildEntry('current', '90', TODAY)]],
  [
    'last checked yesterday',
    [buildEntry('current', '90', '2027-01-06'), buildEntry('current', null, TODAY)],
  ],
  ['not checked yet', [buildEntry('confirmed', '90')]],
])('the last check reads "%s"', (expected, entries) => {
  expect(describeLastCheck(buildTrackedImprovement(entries), TODAY, formatter)).toBe(expected);
});

test('the history is ordered by date, newest first', () => {
  const dates = ['2026-03-01', '2026-05-01', '2026-04-01'];
  const tracked = buildTrackedImprovement(dates.map((date) => buildEntry('current', '1', date)));
  expect(listHistoryItems(tracked).map(({ entry }) => entry.date)).toEqual([
    '2026-05-01',
    '2026-04-01',
    '2026-03-01',
  ]);
});

test('the worth of each known figure shows its working', () => {
  const improvement = buildImprovement([], { confirmedHours: '162.5' });
  expect(listMoneyEquations(improvement, '18.75', formatter)).toEqual([
    { figure: 'confirmed', equation: '162.5 × 18.75 = £3,046.88' },
  ]);
});

describe("savings above a problem's hours", () => {
  function listWarnings(problemFields, estimates) {
    const snapshot = buildSnapshot({
      problems: [buildProblem({ id: 'problem', ...problemFields })],
      improvements: estimates.map((estimatedHours, index) =>
        buildImprovement([], { id: `i${index}`, estimatedHours }),
      ),
    });
    return listProblemWarnings(
      analyzeProblems(snapshot).ranked[0],
      analyzeImprovements(snapshot, TODAY),
      formatter,
    );
  }

  test('are summed over its improvements', () => {
    expect(listWarnings(buildHoursFields('100'), ['60', '50'])).toEqual([
      "Estimated savings of 110 h over 2 improvements are more than the problem's annual hours (100.0).",
    ]);
  });

  test('are not reported when they equal the hours', () => {
    expect(listWarnings(buildHoursFields('100'), ['100'])).toEqual([]);
  });

  test('are not reported when the hours are unknown', () => {
    expect(listWarnings(buildHoursFields(null), ['100'])).toEqual([]);
  });

  test('give the exact hours when rounding would hide the difference', () => {
    expect(listWarnings({ freqUnit: 'day', minutesEach: '50' }, ['191.7'])[0]).toContain(
      '(11,500 ÷ 60)',
    );
  });
});
