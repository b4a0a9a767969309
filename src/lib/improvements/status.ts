import type { Day } from '../../utils/dates';
import { Decimal } from '../decimal';
import type { DecimalString, FigureName, Improvement, ImprovementEntry } from '../model';
import { deriveStoredFigures, type StoredFigures } from './history';

export const IMPROVEMENT_STATUSES = ['regressed', 'holding', 'confirmed', 'not_confirmed'] as const;

export type ImprovementStatus = (typeof IMPROVEMENT_STATUSES)[number];

export const STATUS_LABELS: Record<ImprovementStatus, string> = {
  regressed: 'Regressed',
  holding: 'Holding',
  confirmed: 'Confirmed',
  not_confirmed: 'Not confirmed',
};

export const FIGURE_LABELS: Record<FigureName, string> = {
  estimated: 'Estimated',
  confirmed: 'Confirmed',
  current: 'Current',
};

export const CLEARS_REGRESSION_MESSAGE =
  'This clears the regression: the improvement will no longer be flagged.';

export function getFigureHours(figures: StoredFigures, figure: FigureName): DecimalString | null {
  return figures[`${figure}Hours`];
}

/** False if either value is unknown. */
export function isBelowConfirmed(
  hours: DecimalString | null,
  confirmedHours: DecimalString | null,
): boolean {
  return hours !== null && confirmedHours !== null && new Decimal(hours).lessThan(confirmedHours);
}

export function getStatus({ confirmedHours, currentHours }: StoredFigures): ImprovementStatus {
  if (confirmedHours === null) return 'not_confirmed';
  if (currentHours === null) return 'confirmed';
  return isBelowConfirmed(currentHours, confirmedHours) ? 'regressed' : 'holding';
}

export function isCheckDue({ nextCheckAt }: Improvement, today: Day): boolean {
  return nextCheckAt !== null && nextCheckAt <= today;
}

/** True if `improvement` is regressed now, and would not be with `nextEntries` as its history. */
export function wouldClearRegression(
  improvement: Improvement,
  nextEntries: readonly ImprovementEntry[],
): boolean {
  return (
    getStatus(improvement) === 'regressed' &&
    getStatus(deriveStoredFigures(nextEntries)) !== 'regressed'
  );
}
