import { Decimal } from 'decimal.js';

/** The default of 20 digits is too low for the product of the largest allowed inputs. */
const PRECISION = 64;

Decimal.set({ precision: PRECISION, rounding: Decimal.ROUND_HALF_UP });

export { Decimal };

/** Returns `null` for an empty list: a total with no known value is unknown, not 0. */
export function sumDecimals(values: readonly Decimal.Value[]): Decimal | null {
  if (values.length === 0) return null;
  return values.reduce<Decimal>((sum, value) => sum.plus(value), new Decimal(0));
}

/** Returns the largest of the non-negative `values`, or 0 for an empty list. */
export function findMaxDecimal(values: readonly Decimal.Value[]): Decimal {
  return values.reduce<Decimal>((max, value) => Decimal.max(max, value), new Decimal(0));
}

/**
 * Encodes a non-negative `value` so that string order is exactly numeric order, with `null` lowest.
 * Use it for repeated comparisons: each comparison method of Decimal copies its argument.
 */
export function toSortKey(value: Decimal | null): string {
  if (value === null) return '';
  const integerDigitCount = Math.max(value.e + 1, 1);
  return '0'.repeat(PRECISION - integerDigitCount) + value.toFixed();
}

/** Returns `value / max` as a float, for drawing bars and charts only. */
export function getDrawingRatio(value: Decimal.Value, max: Decimal): number {
  return max.isZero() ? 0 : new Decimal(value).toNumber() / max.toNumber();
}
