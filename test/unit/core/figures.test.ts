import * as fc from 'fast-check';

import { getAnnualHours, getAnnualMoney, getFigures, getPriority } from '../../../src/lib/figures';
import { summarizeProblem } from '../../../src/lib/problem-summaries';
import {
  completeProblemArbitrary,
  DECIMAL_SCALE,
  roundFraction,
  settingsArbitrary,
  toScaledInteger,
} from '../../support/arbitraries';
import { buildCompany, buildProblemInput, formatter } from '../../support/builders';

function getDisplayedFigures(problemFields, defaultHourlyCost = '20') {
  const figures = getFigures(buildProblemInput(problemFields), buildCompany({ defaultHourlyCost }));
  const [hours, money, priority] = summarizeProblem(figures, formatter).map(({ value }) => value);
  return { hours, money, priority };
}

test.each([
  ['day', '460'],
  ['week', '92'],
  ['month', '24'],
  ['year', '2'],
])('twice a %s is %s times a year', (freqUnit, expected) => {
  const figures = getFigures(buildProblemInput({ freqCount: '2', freqUnit }), buildCompany());
  expect(figures.occurrences.toFixed()).toBe(expected);
});

test('1 a week for 30 minutes and 2 people is 46.0 hours', () => {
  expect(getDisplayedFigures({ minutesEach: '30', people: 2 }).hours).toBe('46.0');
});

test('money is divided last: 1 a week for 5 minutes at 18.75 is 71.88', () => {
  expect(getDisplayedFigures({ minutesEach: '5' }, '18.75').money).toBe('£71.88');
});

test("a problem's hourly cost overrides the company's", () => {
  expect(getDisplayedFigures({ hourlyCost: '10' }, '20').money).toBe('£460.00');
});

test('with no rate, only the money is unknown', () => {
  expect(getDisplayedFigures({}, null)).toEqual({
    hours: '46.0',
    money: 'unknown',
    priority: '7.7',
  });
});

test.each(['freqCount', 'freqUnit', 'minutesEach', 'people'])(
  'a null %s makes every figure unknown',
  (field) => {
    expect(getDisplayedFigures({ [field]: null })).toEqual({
      hours: 'unknown',
      money: 'unknown',
      priority: 'unknown',
    });
  },
);

test.each(['effort', 'risk', 'disruption'])(
  'a null %s makes only the priority unknown',
  (field) => {
    expect(getDisplayedFigures({ [field]: null })).toEqual({
      hours: '46.0',
      money: '£920.00',
      priority: 'unknown',
    });
  },
);

test.each([
  [{ weeksPerYear: 50, defaultHourlyCost: '10' }, '500'],
  [{ weeksPerYear: 46, defaultHourlyCost: '20' }, '920'],
])('cached figures are recalculated when the settings change to %j', (settings, expectedMoney) => {
  const problem = buildProblemInput();
  getFigures(problem, { weeksPerYear: 46, defaultHourlyCost: '10' });
  expect(getAnnualMoney(getFigures(problem, settings)).toFixed()).toBe(expectedMoney);
});

test('property: hours, money and priority equal exact integer arithmetic', () => {
  fc.assert(
    fc.property(completeProblemArbitrary, settingsArbitrary, (problem, settings) => {
      const weeks = BigInt(settings.weeksPerYear);
      const periods = { day: 5n * weeks, week: weeks, month: 12n, year: 1n }[problem.freqUnit];
      const numerator =
        toScaledInteger(problem.freqCount) *
        periods *
        toScaledInteger(problem.minutesEach) *
        BigInt(problem.people);
      const denominator = 60n * DECIMAL_SCALE * DECIMAL_SCALE;
      const scoreSum = BigInt(problem.effort + problem.risk + problem.disruption);
      const rate = toScaledInteger(problem.hourlyCost);

      const figures = getFigures(problem, settings);

      expect(getAnnualHours(figures).toFixed(1)).toBe(roundFraction(numerator, denominator, 1));
      expect(getAnnualMoney(figures).toFixed(2)).toBe(
        roundFraction(numerator * rate, denominator * DECIMAL_SCALE, 2),
      );
      expect(getPriority(figures).toFixed(1)).toBe(
        roundFraction(numerator, denominator * scoreSum, 1),
      );
    }),
    { numRuns: 2000 },
  );
});
