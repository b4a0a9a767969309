import { Decimal } from 'decimal.js';

// The default precision of 20 digits is too low for the product of the largest allowed inputs.
Decimal.set({ precision: 64, rounding: Decimal.ROUND_HALF_UP });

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

/** Orders larger values first and `null` last. */
export function compareDescending(a: Decimal | null, b: Decimal | null): number {
  if (a === null) return b === null ? 0 : 1;
  return b === null ? -1 : b.comparedTo(a);
}

/** Returns `value / max` as a float, for drawing bars and charts only. */
export function getDrawingRatio(value: Decimal.Value, max: Decimal): number {
  return max.isZero() ? 0 : new Decimal(value).toNumber() / max.toNumber();
}
