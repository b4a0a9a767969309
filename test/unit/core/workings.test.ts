import * as fc from 'fast-check';

import { createFormatter } from '../../../src/lib/formatter';
import { buildWorkings } from '../../../src/lib/workings';
import {
  completeProblemArbitrary,
  roundFraction,
  settingsArbitrary,
} from '../../support/arbitraries';
import {
  BRITISH_LOCALE,
  buildCompany,
  buildHoursFields,
  buildProblemInput,
  formatter,
} from '../../support/builders';

function getWorkings(problemFields, defaultHourlyCost = '18.75') {
  return buildWorkings(
    buildProblemInput(problemFields),
    buildCompany({ defaultHourlyCost }),
    formatter,
  );
}

function countDecimals(number) {
  return number.split('.')[1]?.length ?? 0;
}

/** Evaluates a printed expression as an exact fraction, and rounds it to `decimals`. */
function evaluateExpression(expression, decimals) {
  const withScoreSum = expression.replace(/\((\d) \+ (\d) \+ (\d)\)/, (_, a, b, c) =>
    String(Number(a) + Number(b) + Number(c)),
  );
  // What remains has only × and ÷, which apply from left to right.
  const operations = `× ${withScoreSum.replace(/[(),]/g, '')}`.matchAll(/([×÷]) (\S+)/g);
  let numerator = 1n;
  let denominator = 1n;
  for (const [, operator, operand] of operations) {
    const digits = BigInt(operand.replace('.', ''));
    const scale = 10n ** BigInt(countDecimals(operand));
    numerator *= operator === '×' ? digits : scale;
    denominator *= operator === '×' ? scale : digits;
  }
  return roundFraction(numerator, denominator, decimals);
}

test('the lines go from times a year to hours, money and priority', () => {
  const workings = getWorkings({ freqCount: '6', freqUnit: 'day', minutesEach: '5' });
  expect(Object.values(workings).map(({ equation }) => equation)).toEqual([
    '6 × 5 × 46 = 1,380',
    '1,380 × 5 × 1 ÷ 60 = 115.0',
    '115 × 18.75 = £2,156.25',
    '115 ÷ (3 + 1 + 2) = 19.2',
  ]);
});

test('an operand drops its trailing ".0"', () => {
  expect(getWorkings(buildHoursFields('180')).priority.equation).toBe('180 ÷ (3 + 1 + 2) = 30.0');
});

test('priority uses the exact form when the displayed hours would give another result', () => {
  const { priority } = getWorkings({ freqUnit: 'day', minutesEach: '50' });
  expect(priority.equation).toBe('(11,500 ÷ 60) ÷ (3 + 1 + 2) = 31.9');
});

test('the exact form of the money line divides last', () => {
  expect(getWorkings({ minutesEach: '5' }).money.equation).toBe('230 × 18.75 ÷ 60 = £71.88');
});

test.each([
  [null, "annual hours × the company's rate"],
  ['30', "annual hours × this problem's own rate"],
])('with an hourly cost of %s, the money line names its rate', (hourlyCost, expected) => {
  expect(getWorkings({ hourlyCost }).money.explanation).toBe(expected);
});

test('an unknown line names the missing field', () => {
  expect(getWorkings({ minutesEach: null }).hours).toMatchObject({
    equation: 'unknown',
    explanation: 'minutes not known',
    missingFields: ['minutesEach'],
  });
});

test('an unknown line names every missing field', () => {
  const { priority } = getWorkings({ freqCount: null, people: null, risk: null });
  expect(priority.explanation).toBe('how often, people and risk not known');
});

test('with no rate anywhere, the money line asks for the hourly cost', () => {
  expect(getWorkings({}, null).money.missingFields).toEqual(['hourlyCost']);
});

test.each(['GBP', 'JPY', 'KWD'])(
  'property: each printed line gives its printed result in %s',
  (currency) => {
    const currencyFormatter = createFormatter(BRITISH_LOCALE, currency);
    fc.assert(
      fc.property(completeProblemArbitrary, settingsArbitrary, (problem, settings) => {
        for (const { equation } of Object.values(
          buildWorkings(problem, settings, currencyFormatter),
        )) {
          const [expression, printedResult = expression] = equation.split(' = ');
          const result = printedResult.replace(/[^\d.]/g, '');
          expect(evaluateExpression(expression, countDecimals(result))).toBe(result);
        }
      }),
      { numRuns: 700 },
    );
  },
);
