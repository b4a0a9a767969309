import memoizeOne from 'memoize-one';

import { resolveHoldBack } from './duplicates/hold-back';
import type { CostSettings } from './figures';
import type { DuplicatePair, Problem, Snapshot } from './model';
import { assignRanks, type RankedProblem, sortByPriority } from './ranking';
import { getCompany } from './snapshot';
import { calculateTotals, type Totals } from './totals';

export interface ProblemAnalysis {
  ranked: readonly RankedProblem[];
  byId: ReadonlyMap<string, RankedProblem>;
  totals: Totals;
  cycleRepresentativeIds: ReadonlySet<string>;
  openPairCount: number;
}

/** Memoized separately, because deciding a pair does not change the order. */
const getSortedProblems = memoizeOne(sortByPriority);

const analyzeTables = memoizeOne(
  (
    settings: CostSettings,
    problems: readonly Problem[],
    pairs: readonly DuplicatePair[],
  ): ProblemAnalysis => {
    const sortedProblems = getSortedProblems(problems, settings);
    const { heldBackIds, cycleRepresentativeIds } = resolveHoldBack(sortedProblems, pairs);
    const ranked = assignRanks(sortedProblems, heldBackIds);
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
