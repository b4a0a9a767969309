import { analyzeImprovements } from '../../../src/lib/improvements/analysis';
import { getStatus, isCheckDue, wouldClearRegression } from '../../../src/lib/improvements/status';
import { buildEntry, buildImprovement, buildSnapshot, TODAY } from '../../support/builders';

test.each([
  ['40', '10', 'regressed'],
  ['40', '9', 'regressed'],
  ['40', '0', 'regressed'],
  ['40', '39.96', 'regressed'],
  ['40', '40', 'holding'],
  ['40', '100', 'holding'],
  ['0', '0', 'holding'],
  ['40', null, 'confirmed'],
  ['0', null, 'confirmed'],
  [null, '10', 'not_confirmed'],
  [null, null, 'not_confirmed'],
])('confirmed %s and current %s is %s', (confirmedHours, currentHours, expected) => {
  expect(getStatus({ confirmedHours, currentHours })).toBe(expected);
});

test('a low check is a regression even if it is older than the confirmation', () => {
  const entries = [
    buildEntry('current', '10', '2026-01-01'),
    buildEntry('confirmed', '40', '2026-06-01'),
  ];
  expect(getStatus(buildImprovement(entries))).toBe('regressed');
});

test.each([
  ['2027-01-06', true],
  [TODAY, true],
  ['2027-01-08', false],
  [null, false],
])('a check scheduled for %s is due: %s', (nextCheckAt, expected) => {
  expect(isCheckDue(buildImprovement([], { nextCheckAt }), TODAY)).toBe(expected);
});

describe('wouldClearRegression', () => {
  const confirmation = buildEntry('confirmed', '40');
  const lowCheck = buildEntry('current', '10');
  const regressed = buildImprovement([confirmation, lowCheck]);

  test.each([
    ['the check is removed', [confirmation], true],
    ['the confirmation is removed', [lowCheck], true],
    [
      'the confirmation is lowered to the check',
      [{ ...confirmation, hours: '10' }, lowCheck],
      true,
    ],
    ['the check is raised but stays low', [confirmation, { ...lowCheck, hours: '39' }], false],
  ])('when %s', (_, nextEntries, expected) => {
    expect(wouldClearRegression(regressed, nextEntries)).toBe(expected);
  });
});

test('the list is ordered: regressed, then due, then longest unchecked', () => {
  const rows = [
    { id: 'recent', hours: '40', checkedAt: '2026-12-01', nextCheckAt: null },
    { id: 'old', hours: '40', checkedAt: '2026-07-01', nextCheckAt: '2027-02-01' },
    { id: 'due', hours: '40', checkedAt: '2026-12-20', nextCheckAt: TODAY },
    { id: 'regressed', hours: '10', checkedAt: TODAY, nextCheckAt: null },
  ].map(({ id, hours, checkedAt, nextCheckAt }) => {
    const entries = [
      buildEntry('confirmed', '40', '2026-06-01', { improvementId: id }),
      buildEntry('current', hours, checkedAt, { improvementId: id }),
    ];
    return { entries, improvement: buildImprovement(entries, { id, nextCheckAt }) };
  });
  const snapshot = buildSnapshot({
    improvements: rows.map(({ improvement }) => improvement),
    improvementEntries: rows.flatMap(({ entries }) => entries),
  });

  const { ordered } = analyzeImprovements(snapshot, TODAY);

  expect(ordered.map(({ improvement }) => improvement.id)).toEqual([
    'regressed',
    'due',
    'old',
    'recent',
  ]);
});
