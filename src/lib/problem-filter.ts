import type { KindCode } from './model';
import type { ProblemAnalysis } from './problem-analysis';
import { calculateTotals } from './totals';

export interface ProblemFilter {
  kindCode: KindCode | null;
  auditId: string | null;
  isHeldBackOnly: boolean;
}

export const NO_PROBLEM_FILTER: ProblemFilter = {
  kindCode: null,
  auditId: null,
  isHeldBackOnly: false,
};

export function isFilterActive({ kindCode, auditId, isHeldBackOnly }: ProblemFilter): boolean {
  return kindCode !== null || auditId !== null || isHeldBackOnly;
}

/** Returns the matching problems, with their overall ranks, and the totals of those problems. */
export function filterProblems(
  analysis: ProblemAnalysis,
  filter: ProblemFilter,
): Pick<ProblemAnalysis, 'ranked' | 'totals'> {
  if (!isFilterActive(filter)) return analysis;
  const ranked = analysis.ranked.filter(
    ({ problem, isHeldBack }) =>
      (filter.kindCode === null || problem.kindCode === filter.kindCode) &&
      (filter.auditId === null || problem.auditId === filter.auditId) &&
      (!filter.isHeldBackOnly || isHeldBack),
  );
  return { ranked, totals: calculateTotals(ranked) };
}
