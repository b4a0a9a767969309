import { getRequiredValue } from '../../utils/collections';
import { quoteText } from '../../utils/text';
import type { Formatter } from '../formatter';
import type { Audit, DuplicatePair, PairState, Snapshot } from '../model';
import { analyzeProblems } from '../problem-analysis';
import { describeAnnualHours } from '../problem-summaries';
import type { RankedProblem } from '../ranking';
import { getAudit, getCompany } from '../snapshot';
import { listPairsOfProblems } from './detection';
import {
  describeMatchReasons,
  getMatchCandidate,
  hasTitleReason,
  isLikelyDuplicate,
} from './matching';

export interface PairSide extends RankedProblem {
  audit: Audit;
}

export interface PairReview {
  pair: DuplicatePair;
  sides: PairSide[];
  /** Includes the figures, unlike `pair.reasons`. */
  reasons: string[];
  /** Says which figures count and why. */
  outcome: string;
}

export const PAIR_STATE_LABELS: Record<PairState, string> = {
  open: 'Not decided',
  same: 'Marked as the same problem',
  different: 'Marked as different',
};

const NO_LONGER_ALIKE = 'They no longer do. Your decision stands until you reopen it.';

/** Lists all pairs, or those of one problem, with matching titles first. */
export function listPairsForReview(
  { duplicatePairs }: Snapshot,
  problemId?: string,
): Record<'open' | 'decided', DuplicatePair[]> {
  const pairs = problemId
    ? listPairsOfProblems(duplicatePairs, new Set([problemId]))
    : duplicatePairs;
  const sortedPairs = [
    ...pairs.filter(hasTitleReason),
    ...pairs.filter((pair) => !hasTitleReason(pair)),
  ];
  return {
    open: sortedPairs.filter(({ state }) => state === 'open'),
    decided: sortedPairs.filter(({ state }) => state !== 'open'),
  };
}

export function getPairSide(snapshot: Snapshot, problemId: string): PairSide {
  const ranked = getRequiredValue(analyzeProblems(snapshot).byId, problemId);
  return { ...ranked, audit: getAudit(snapshot, ranked.problem.auditId) };
}

function describeSide(
  { problem, figures, isHeldBack }: PairSide,
  pair: DuplicatePair,
  snapshot: Snapshot,
  formatter: Formatter,
): string[] {
  const subject = `${quoteText(problem.title)} (${describeAnnualHours(figures, formatter)})`;
  const isActivePair = pair.state !== 'different';

  if (isActivePair && analyzeProblems(snapshot).cycleRepresentativeIds.has(problem.id)) {
    return [
      `${subject} counts: several problems hold one another back in a ring, so the largest known figure stays in the total.`,
    ];
  }
  if (!isHeldBack) return [];
  const isHeldBackByThisPair = isActivePair && pair.heldBackProblemId === problem.id;
  return [`${subject} is held back${isHeldBackByThisPair ? '' : ' by another pair'}.`];
}

export function buildPairReview(
  pair: DuplicatePair,
  snapshot: Snapshot,
  formatter: Formatter,
): PairReview {
  const sideA = getPairSide(snapshot, pair.problemAId);
  const sideB = getPairSide(snapshot, pair.problemBId);
  const a = getMatchCandidate(sideA.problem, getCompany(snapshot));
  const b = getMatchCandidate(sideB.problem, getCompany(snapshot));
  const sides = [sideA, sideB];
  const sentences = sides.flatMap((side) => describeSide(side, pair, snapshot, formatter));
  return {
    pair,
    sides,
    reasons: isLikelyDuplicate(a, b) ? describeMatchReasons(a, b, formatter) : [NO_LONGER_ALIKE],
    outcome: sentences.join(' ') || 'Both count.',
  };
}
