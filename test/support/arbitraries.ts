import * as fc from 'fast-check';

import { FREQUENCY_UNITS } from '../../src/lib/model';
import { addDays } from '../../src/utils/dates';
import { buildProblemInput, TODAY } from './builders';

/** Inputs have at most four decimals, so they are integers when scaled by this. */
export const DECIMAL_SCALE = 10_000n;

export function toScaledInteger(decimal) {
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return BigInt(integerDigits + fractionDigits.padEnd(4, '0'));
}

/** Rounds the fraction half up, using integer arithmetic only. */
export function roundFraction(numerator, denominator, decimals) {
  const rounded = (2n * numerator * 10n ** BigInt(decimals) + denominator) / (2n * denominator);
  const digits = String(rounded).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Positive decimal strings up to `max`. Half are small multiples of 0.25, which hit rounding ties. */
export function createDecimalArbitrary(max = '999999999.9999') {
  const quarters = fc.bigInt(1n, 200n).map((count) => count * 2500n);
  return fc
    .oneof(quarters, fc.bigInt(1n, toScaledInteger(max)))
    .map((scaled) => roundFraction(scaled, DECIMAL_SCALE, 4).replace(/\.?0{0,4}$/, ''));
}

const scoreArbitrary = fc.integer({ min: 1, max: 5 });

export const completeProblemArbitrary = fc
  .record({
    freqCount: createDecimalArbitrary(),
    freqUnit: fc.constantFrom(...FREQUENCY_UNITS),
    minutesEach: createDecimalArbitrary('1440'),
    people: fc.integer({ min: 1, max: 10_000 }),
    hourlyCost: createDecimalArbitrary(),
    effort: scoreArbitrary,
    risk: scoreArbitrary,
    disruption: scoreArbitrary,
  })
  .map(buildProblemInput);

export const settingsArbitrary = fc
  .integer({ min: 1, max: 52 })
  .map((weeksPerYear) => ({ weeksPerYear, defaultHourlyCost: null }));

export const pastDayArbitrary = fc
  .integer({ min: -5, max: 0 })
  .map((offset) => addDays(TODAY, offset));
