import memoizeOne from 'memoize-one';

import { groupByKey, hasSameItems } from '../../utils/collections';
import { type Day, toLocalDay } from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import type { Improvement, ImprovementEntry, Snapshot } from '../model';
import { findEffectiveEntry } from './history';
import { getStatus, type ImprovementStatus, isCheckDue } from './status';
import { type FigureTotals, sumFigures, sumLikeForLike } from './totals';

export interface TrackedImprovement {
  improvement: Improvement;
  entries: readonly ImprovementEntry[];
  status: ImprovementStatus;
  isDue: boolean;
  /** The date of the latest check that gave a number. */
  lastCheckedAt: Day | null;
  /** `lastCheckedAt`, or else the day of the confirmation, or else the day of creation. */
  uncheckedSince: Day;
}

export interface ImprovementAnalysis {
  /** Regressed first, then due, then by time since the last measurement. */
  ordered: readonly TrackedImprovement[];
  byId: ReadonlyMap<string, TrackedImprovement>;
  byProblemId: ReadonlyMap<string, readonly TrackedImprovement[]>;
  totals: FigureTotals;
  likeForLike: FigureTotals;
}

export type ImprovementFilter = 'all' | 'due' | ImprovementStatus;

/** Keeps the identity of an unchanged improvement's result, so that its list row does not render again. */
const trackedCache = new WeakMap<Improvement, { today: Day; tracked: TrackedImprovement }>();

function trackImprovement(
  improvement: Improvement,
  entries: readonly ImprovementEntry[],
  today: Day,
): TrackedImprovement {
  const knownEntries = entries.filter(({ hours }) => hours !== null);
  const lastCheckedAt = findEffectiveEntry(knownEntries, 'current')?.date ?? null;
  return {
    improvement,
    entries,
    status: getStatus(improvement),
    isDue: isCheckDue(improvement, today),
    lastCheckedAt,
    uncheckedSince:
      lastCheckedAt ?? improvement.confirmedAt ?? toLocalDay(new Date(improvement.createdAt)),
  };
}

function getTrackedImprovement(
  improvement: Improvement,
  entries: readonly ImprovementEntry[],
  today: Day,
): TrackedImprovement {
  const cached = trackedCache.get(improvement);
  if (cached?.today === today && hasSameItems(cached.tracked.entries, entries))
    return cached.tracked;

  const tracked = trackImprovement(improvement, entries, today);
  trackedCache.set(improvement, { today, tracked });
  return tracked;
}

function compareByUrgency(a: TrackedImprovement, b: TrackedImprovement): number {
  return (
    Number(b.status === 'regressed') - Number(a.status === 'regressed') ||
    Number(b.isDue) - Number(a.isDue) ||
    compareStrings(a.uncheckedSince, b.uncheckedSince) ||
    compareStrings(a.improvement.createdAt, b.improvement.createdAt)
  );
}

const analyzeTables = memoizeOne(
  (
    improvements: readonly Improvement[],
    entries: readonly ImprovementEntry[],
    today: Day,
  ): ImprovementAnalysis => {
    const entriesByImprovementId = groupByKey(entries, (entry) => entry.improvementId);
    const ordered = improvements
      .map((item) => getTrackedImprovement(item, entriesByImprovementId.get(item.id) ?? [], today))
      .sort(compareByUrgency);
    return {
      ordered,
      byId: new Map(ordered.map((item) => [item.improvement.id, item])),
      byProblemId: groupByKey(ordered, (item) => item.improvement.problemId),
      totals: sumFigures(improvements),
      likeForLike: sumLikeForLike(improvements),
    };
  },
);

/** Orders and totals all improvements. The result is memoized on its two tables and `today`. */
export function analyzeImprovements(snapshot: Snapshot, today: Day): ImprovementAnalysis {
  return analyzeTables(snapshot.improvements, snapshot.improvementEntries, today);
}

export function filterImprovements(
  improvements: readonly TrackedImprovement[],
  filter: ImprovementFilter,
): readonly TrackedImprovement[] {
  if (filter === 'all') return improvements;
  return improvements.filter((item) => (filter === 'due' ? item.isDue : item.status === filter));
}
