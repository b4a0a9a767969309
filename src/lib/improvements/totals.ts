import { createRecord, isNotNull } from '../../utils/collections';
import { type Decimal, sumDecimals } from '../decimal';
import { type DecimalString, FIGURE_NAMES, type FigureName, type Improvement } from '../model';
import { getFigureHours } from './status';

export interface FigureTotal {
  /** `null` if no improvement has this figure. */
  hours: Decimal | null;
  improvementCount: number;
}

export type FigureTotals = Record<FigureName, FigureTotal>;

export function listKnownHours(improvement: Improvement): DecimalString[] {
  return FIGURE_NAMES.map((figure) => getFigureHours(improvement, figure)).filter(isNotNull);
}

/** Sums each figure separately, over the improvements that have it. */
export function sumFigures(improvements: readonly Improvement[]): FigureTotals {
  return createRecord(FIGURE_NAMES, (figure) => {
    const values = improvements.map((item) => getFigureHours(item, figure)).filter(isNotNull);
    return { hours: sumDecimals(values), improvementCount: values.length };
  });
}

/** Sums only the improvements that have all three figures, so that the sums are comparable. */
export function sumLikeForLike(improvements: readonly Improvement[]): FigureTotals {
  return sumFigures(
    improvements.filter((item) => listKnownHours(item).length === FIGURE_NAMES.length),
  );
}
