import { isNotNull } from '../utils/collections';
import { type Decimal, sumDecimals } from './decimal';
import { getAnnualHours, isIncomplete } from './figures';
import type { Formatter } from './formatter';
import type { RankedProblem } from './ranking';

/** Sums include only known values of problems that are not held back. `null` means unknown. */
export interface Totals {
  personMinutes: Decimal | null;
  scaledCost: Decimal | null;
  countedProblemCount: number;
  incompleteCount: number;
  /** Counted problems that have hours but no hourly rate. */
  missingRateCount: number;
  heldBackCount: number;
  heldBackPersonMinutes: Decimal | null;
}

function listKnownValues(
  problems: readonly RankedProblem[],
  figureName: 'personMinutes' | 'scaledCost',
): Decimal[] {
  return problems.map(({ figures }) => figures[figureName]).filter(isNotNull);
}

export function calculateTotals(problems: readonly RankedProblem[]): Totals {
  const counted = problems.filter(({ isHeldBack }) => !isHeldBack);
  const heldBack = problems.filter(({ isHeldBack }) => isHeldBack);
  const knownMinutes = listKnownValues(counted, 'personMinutes');
  const knownCosts = listKnownValues(counted, 'scaledCost');
  return {
    personMinutes: sumDecimals(knownMinutes),
    scaledCost: sumDecimals(knownCosts),
    countedProblemCount: counted.length,
    incompleteCount: problems.filter(({ figures }) => isIncomplete(figures)).length,
    missingRateCount: knownMinutes.length - knownCosts.length,
    heldBackCount: heldBack.length,
    heldBackPersonMinutes: sumDecimals(listKnownValues(heldBack, 'personMinutes')),
  };
}

function describeHeldBack(totals: Totals, formatter: Formatter): string {
  const problemCount = formatter.formatCount(totals.heldBackCount, 'problem');
  const hours = getAnnualHours({ personMinutes: totals.heldBackPersonMinutes });
  if (hours === null) return `${problemCount} held back, hours unknown`;
  return `${formatter.formatRounded(hours)} hours held back (${problemCount})`;
}

/** Returns one line for each way in which `totals` does not cover every problem in full. */
export function listTotalsNotes(totals: Totals, formatter: Formatter): string[] {
  const notes: string[] = [];
  if (totals.incompleteCount > 0) {
    notes.push(`${formatter.formatCount(totals.incompleteCount, 'problem')} incomplete`);
  }
  if (totals.missingRateCount > 0) {
    const subject = formatter.formatCount(totals.missingRateCount, 'problem has', 'problems have');
    notes.push(`${subject} hours but no hourly cost`);
  }
  if (totals.heldBackCount > 0) notes.push(describeHeldBack(totals, formatter));
  return notes;
}
