import type { DuplicatePair } from '../model';
import { compareByHours, type CostedProblem } from '../ranking';
import { getOtherProblemId } from './detection';

export interface HoldBack {
  /** The problems excluded from totals. Totals, badges, filters and reports all read this set. */
  heldBackIds: ReadonlySet<string>;
  /** Problems that a pair would hold back, but that count as the largest member of a cycle. */
  cycleRepresentativeIds: ReadonlySet<string>;
}

/** An adjacency list of problem ids. */
type Graph = Map<string, string[]>;

function addEdge(graph: Graph, sourceId: string, targetId: string): void {
  const targetIds = graph.get(sourceId);
  if (targetIds) targetIds.push(targetId);
  else graph.set(sourceId, [targetId]);
}

function reverseGraph(graph: Graph): Graph {
  const reversedGraph: Graph = new Map();
  for (const [sourceId, targetIds] of graph) {
    for (const targetId of targetIds) addEdge(reversedGraph, targetId, sourceId);
  }
  return reversedGraph;
}

/** Breadth-first search. The result includes `startIds`. */
function findReachableIds(graph: Graph, startIds: readonly string[]): Set<string> {
  const reachableIds = new Set(startIds);
  // A Set iterator also visits the items that are added during iteration.
  for (const id of reachableIds) {
    for (const targetId of graph.get(id) ?? []) reachableIds.add(targetId);
  }
  return reachableIds;
}

/**
 * Each open or "same" pair is an edge from the kept problem to the held-back problem. Unknown hours
 * can make these edges form a cycle, which would exclude all of its members. In a cycle with no
 * incoming edge, the member with the most known hours (the earliest on a tie) therefore counts.
 */
export function resolveHoldBack(
  problems: readonly CostedProblem[],
  pairs: readonly DuplicatePair[],
): HoldBack {
  const graph: Graph = new Map();
  const heldBackIds = new Set<string>();
  for (const pair of pairs) {
    if (pair.state === 'different') continue;
    const keptId = getOtherProblemId(pair, pair.heldBackProblemId);
    addEdge(graph, keptId, pair.heldBackProblemId);
    heldBackIds.add(pair.heldBackProblemId);
  }

  const rootIds = [...graph.keys()].filter((id) => !heldBackIds.has(id));
  const resolvedIds = findReachableIds(graph, rootIds);
  const unresolvedProblems = problems
    .filter(({ problem }) => heldBackIds.has(problem.id) && !resolvedIds.has(problem.id))
    .sort(compareByHours);
  // Every ancestor of an unresolved problem is also unresolved.
  const reversedGraph = reverseGraph(new Map([...graph].filter(([id]) => !resolvedIds.has(id))));

  const cycleRepresentativeIds = new Set<string>();
  for (const { problem } of unresolvedProblems) {
    if (resolvedIds.has(problem.id)) continue;
    const descendantIds = findReachableIds(graph, [problem.id]);
    const ancestorIds = findReachableIds(reversedGraph, [problem.id]);
    const hasAncestorOutsideCycle = [...ancestorIds].some((id) => !descendantIds.has(id));
    if (!hasAncestorOutsideCycle) {
      cycleRepresentativeIds.add(problem.id);
      heldBackIds.delete(problem.id);
    }
    descendantIds.forEach((id) => resolvedIds.add(id));
  }
  return { heldBackIds, cycleRepresentativeIds };
}
