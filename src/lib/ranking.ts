import { compareStrings } from '../utils/text';
import { type CostSettings, type Figures, getFigures, isIncomplete } from './figures';
import type { Problem } from './model';

export interface CostedProblem {
  problem: Problem;
  figures: Figures;
}

export interface RankedProblem extends CostedProblem {
  /** Starts at 1. `null` for a held-back or incomplete problem. */
  rank: number | null;
  isHeldBack: boolean;
}

export function compareByCreation(a: Problem, b: Problem): number {
  return compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id);
}

/** Orders by hours, descending with unknown last, and then by creation. */
export function compareByHours(a: CostedProblem, b: CostedProblem): number {
  return (
    compareStrings(b.figures.minutesSortKey, a.figures.minutesSortKey) ||
    compareByCreation(a.problem, b.problem)
  );
}

function compareByPriority(a: CostedProblem, b: CostedProblem): number {
  return (
    compareStrings(b.figures.prioritySortKey, a.figures.prioritySortKey) || compareByHours(a, b)
  );
}

export function sortByPriority(
  problems: readonly Problem[],
  settings: CostSettings,
): CostedProblem[] {
  return problems
    .map((problem) => ({ problem, figures: getFigures(problem, settings) }))
    .sort(compareByPriority);
}

export function assignRanks(
  sortedProblems: readonly CostedProblem[],
  heldBackIds: ReadonlySet<string>,
): RankedProblem[] {
  let nextRank = 1;
  return sortedProblems.map(({ problem, figures }) => {
    const isHeldBack = heldBackIds.has(problem.id);
    const rank = isHeldBack || isIncomplete(figures) ? null : nextRank++;
    return { problem, figures, rank, isHeldBack };
  });
}
