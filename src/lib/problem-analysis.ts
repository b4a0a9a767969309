import memoizeOne from 'memoize-one';

import { resolveHoldBack } from './duplicates/hold-back';
import type { CostSettings } from './figures';
import type { DuplicatePair, Problem, Snapshot } from './model';
import { costProblems, type RankedProblem, rankProblems } from './ranking';
import { getCompany } from './snapshot';
import { calculateTotals, type Totals } from './totals';

export interface ProblemAnalysis {
  ranked: readonly RankedProblem[];
  byId: ReadonlyMap<string, RankedProblem>;
  totals: Totals;
  cycleRepresentativeIds: ReadonlySet<string>;
  openPairCount: number;
}

const analyzeTables = memoizeOne(
  (
    settings: CostSettings,
    problems: readonly Problem[],
    pairs: readonly DuplicatePair[],
  ): ProblemAnalysis => {
    const costedProblems = costProblems(problems, settings);
    const { heldBackIds, cycleRepresentativeIds } = resolveHoldBack(costedProblems, pairs);
    const ranked = rankProblems(costedProblems, heldBackIds);
    return {
      ranked,
      byId: new Map(ranked.map((item) => [item.problem.id, item])),
      totals: calculateTotals(ranked),
      cycleRepresentativeIds,
      openPairCount: pairs.filter(({ state }) => state === 'open').length,
    };
  },
);

/** Ranks and totals all problems. The result is memoized on the three tables that it reads. */
export function analyzeProblems(snapshot: Snapshot): ProblemAnalysis {
  return analyzeTables(getCompany(snapshot), snapshot.problems, snapshot.duplicatePairs);
}
