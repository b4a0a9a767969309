import { buildChart, describeChart } from '../../../src/lib/improvements/chart';
import { buildEntry, buildTrackedImprovement, formatter } from '../../support/builders';

function buildChartOf(...entries) {
  return buildChart(buildTrackedImprovement(entries));
}

const chart = buildChartOf(
  buildEntry('estimated', '50', '2025-12-01'),
  buildEntry('confirmed', '40', '2026-01-01'),
  buildEntry('current', '100', '2026-01-02'),
  buildEntry('current', '40', '2026-01-11'),
  buildEntry('current', '10', '2026-01-03'),
);

test('points are spaced by date, starting from the confirmation', () => {
  expect(chart.points.map(({ x }) => x)).toEqual([0.1, 0.2, 1]);
});

test('points and lines share one scale that starts at zero', () => {
  expect([...chart.points, ...chart.lines].map(({ y }) => y)).toEqual([1, 0.1, 0.4, 0.5, 0.4]);
});

test('only points below confirmed are marked', () => {
  expect(chart.points.map(({ isBelowConfirmed }) => isBelowConfirmed)).toEqual([
    false,
    true,
    false,
  ]);
});

test('the text alternative summarises the lines and the checks', () => {
  expect(describeChart(chart, formatter)).toBe(
    'Chart of hours saved a year. Estimated 50 h. Confirmed 40 h. 3 checks. First 100 h on 2 Jan 2026. ' +
      'Lowest 10 h on 3 Jan 2026. Latest 40 h on 11 Jan 2026. 1 check below confirmed.',
  );
});

test('an "I don\'t know" check has no point', () => {
  expect(buildChartOf(buildEntry('current', null)).points).toEqual([]);
});

test('with no checks there is no time axis', () => {
  expect(buildChartOf(buildEntry('confirmed', '40')).timeRange).toBeNull();
});

test('a single check of zero is centred on the baseline', () => {
  expect(buildChartOf(buildEntry('current', '0')).points).toMatchObject([{ x: 0.5, y: 0 }]);
});
