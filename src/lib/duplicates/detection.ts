import { getRequiredValue, groupByKey } from '../../utils/collections';
import type { CostSettings } from '../figures';
import type { DuplicatePair, Problem } from '../model';
import { compareByCreation } from '../ranking';
import {
  getMatchCandidate,
  isLikelyDuplicate,
  listMatchReasons,
  type MatchCandidate,
  selectHeldBackProblem,
} from './matching';

export interface DetectionInput {
  problems: readonly Problem[];
  pairs: readonly DuplicatePair[];
  settings: CostSettings;
  /** Only pairs that include one of these problems are examined. */
  changedProblemIds: ReadonlySet<string>;
  createId: () => string;
}

export interface PairChanges {
  created: DuplicatePair[];
  updated: DuplicatePair[];
  withdrawn: DuplicatePair[];
}

type DerivedPairFields = Pick<DuplicatePair, 'reasons' | 'heldBackProblemId'>;

export function listPairsOfProblems(
  pairs: readonly DuplicatePair[],
  problemIds: ReadonlySet<string>,
): DuplicatePair[] {
  return pairs.filter((pair) => problemIds.has(pair.problemAId) || problemIds.has(pair.problemBId));
}

export function getOtherProblemId(pair: DuplicatePair, problemId: string): string {
  return pair.problemAId === problemId ? pair.problemBId : pair.problemAId;
}

/** Returns the same key for both argument orders. An id never contains NUL. */
export function getUnorderedPairKey(idA: string, idB: string): string {
  return idA < idB ? `${idA}\0${idB}` : `${idB}\0${idA}`;
}

function derivePairFields(a: MatchCandidate, b: MatchCandidate): DerivedPairFields {
  return {
    reasons: listMatchReasons(a, b),
    heldBackProblemId: selectHeldBackProblem(a, b).id,
  };
}

function isUpToDate(pair: DuplicatePair, fields: DerivedPairFields): boolean {
  return (
    pair.heldBackProblemId === fields.heldBackProblemId &&
    pair.reasons.join('\n') === fields.reasons.join('\n')
  );
}

function refreshStoredPairs(
  storedPairs: readonly DuplicatePair[],
  { problems, settings }: DetectionInput,
): Omit<PairChanges, 'created'> {
  const problemsById = new Map(problems.map((problem) => [problem.id, problem]));
  const updated: DuplicatePair[] = [];
  const withdrawn: DuplicatePair[] = [];
  for (const pair of storedPairs) {
    const a = getMatchCandidate(getRequiredValue(problemsById, pair.problemAId), settings);
    const b = getMatchCandidate(getRequiredValue(problemsById, pair.problemBId), settings);
    if (pair.state === 'open' && !isLikelyDuplicate(a, b)) {
      withdrawn.push(pair);
      continue;
    }
    const fields = derivePairFields(a, b);
    if (!isUpToDate(pair, fields)) updated.push({ ...pair, ...fields });
  }
  return { updated, withdrawn };
}

/** Returns each match that includes a changed problem, as [earlier, later]. */
function findMatchesInKind(
  problemsOfKind: readonly Problem[],
  { settings, changedProblemIds }: DetectionInput,
): [MatchCandidate, MatchCandidate][] {
  if (!problemsOfKind.some(({ id }) => changedProblemIds.has(id))) return [];

  const candidates = [...problemsOfKind]
    .sort(compareByCreation)
    .map((problem) => getMatchCandidate(problem, settings));
  const matches: [MatchCandidate, MatchCandidate][] = [];
  const earlierCandidates: MatchCandidate[] = [];
  const earlierChangedCandidates: MatchCandidate[] = [];
  for (const candidate of candidates) {
    const isChanged = changedProblemIds.has(candidate.problem.id);
    for (const earlier of isChanged ? earlierCandidates : earlierChangedCandidates) {
      if (isLikelyDuplicate(earlier, candidate)) matches.push([earlier, candidate]);
    }
    earlierCandidates.push(candidate);
    if (isChanged) earlierChangedCandidates.push(candidate);
  }
  return matches;
}

function findNewPairs(
  storedPairs: readonly DuplicatePair[],
  input: DetectionInput,
): DuplicatePair[] {
  const storedKeys = new Set(
    storedPairs.map((pair) => getUnorderedPairKey(pair.problemAId, pair.problemBId)),
  );
  const problemsByKind = groupByKey(input.problems, (problem) => problem.kindCode);
  return [...problemsByKind.values()]
    .flatMap((problemsOfKind) => findMatchesInKind(problemsOfKind, input))
    .filter(([a, b]) => !storedKeys.has(getUnorderedPairKey(a.problem.id, b.problem.id)))
    .map(([a, b]) => ({
      id: input.createId(),
      problemAId: a.problem.id,
      problemBId: b.problem.id,
      state: 'open',
      decidedAt: null,
      ...derivePairFields(a, b),
    }));
}

/** Returns the changes that bring the stored pairs up to date. It never changes a decision. */
export function detectDuplicates(input: DetectionInput): PairChanges {
  const storedPairs = listPairsOfProblems(input.pairs, input.changedProblemIds);
  return { created: findNewPairs(storedPairs, input), ...refreshStoredPairs(storedPairs, input) };
}
