import { countDaysBetween, type Day } from '../../utils/dates';
import { joinWithAnd } from '../../utils/text';
import type { Formatter } from '../formatter';
import { FIGURE_NAMES, type FigureName, type ImprovementEntry } from '../model';
import { DONT_KNOW } from '../script';
import type { ImprovementAnalysis, TrackedImprovement } from './analysis';
import { compareByDate, findEffectiveEntry } from './history';
import { FIGURE_LABELS, getFigureHours, isBelowConfirmed } from './status';

/** The display text for one figure, in a tile or a report. */
export interface FigureSummary {
  figure: FigureName;
  value: string;
  isKnown: boolean;
  caption: string;
}

export interface HistoryItem {
  entry: ImprovementEntry;
  /** True if this entry sets the improvement's stored figure. */
  isEffective: boolean;
  isBelowConfirmed: boolean;
}

export const FIGURE_UNIT = 'Hours saved a year';

export const BACKDATED_CHECK_MESSAGE =
  'The check was added to the history. A later check is still the current figure.';

export const FIGURE_ACTION_LABELS: Record<FigureName, string> = {
  estimated: 'Estimate',
  confirmed: 'Confirm',
  current: 'Re-check',
};

export const FIGURE_DEFINITIONS: Record<FigureName, string> = {
  estimated: 'What you hope the change will save.',
  confirmed: 'What it did save, measured after the change.',
  current: 'What it still saves, at your latest check.',
};

export function summarizeTotals(
  { totals, ordered }: ImprovementAnalysis,
  { formatExact }: Formatter,
): FigureSummary[] {
  return FIGURE_NAMES.map((figure) => {
    const { hours, improvementCount } = totals[figure];
    return {
      figure,
      value: hours === null ? 'none recorded' : formatExact(hours),
      isKnown: hours !== null,
      caption: `${formatExact(improvementCount)} of ${formatExact(ordered.length)}`,
    };
  });
}

/** Distinguishes a figure that was never entered from one that is "I don't know". */
export function describeFigureValue(
  { improvement, entries }: TrackedImprovement,
  figure: FigureName,
  formatter: Formatter,
): string {
  const isEntered = entries.some((entry) => entry.figure === figure);
  return isEntered ? formatter.formatExact(getFigureHours(improvement, figure)) : 'not entered';
}

export function summarizeFigures(
  tracked: TrackedImprovement,
  formatter: Formatter,
): FigureSummary[] {
  return FIGURE_NAMES.map((figure) => {
    const entry = findEffectiveEntry(tracked.entries, figure);
    return {
      figure,
      value: describeFigureValue(tracked, figure, formatter),
      isKnown: getFigureHours(tracked.improvement, figure) !== null,
      caption: entry === null ? '' : formatter.formatDay(entry.date),
    };
  });
}

export function describeLikeForLike(
  { likeForLike }: ImprovementAnalysis,
  formatter: Formatter,
): string {
  const { improvementCount } = likeForLike.current;
  if (improvementCount === 0) return 'Like for like: no improvement has all three figures yet.';
  const subject = formatter.formatCount(improvementCount, 'that has', 'that have');
  const sums = FIGURE_NAMES.map(
    (figure) => `${figure} ${formatter.formatExactHours(likeForLike[figure].hours)}`,
  );
  return `Like for like, over the ${subject} all three: ${joinWithAnd(sums)}.`;
}

function describeRelativeDay(day: Day, today: Day, formatter: Formatter): string {
  const dayOffset = countDaysBetween(today, day);
  if (dayOffset === 0) return 'today';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 1) return 'tomorrow';
  const dayCount = formatter.formatCount(Math.abs(dayOffset), 'day');
  return dayOffset < 0 ? `${dayCount} ago` : `in ${dayCount}`;
}

export function describeLastCheck(
  { lastCheckedAt }: TrackedImprovement,
  today: Day,
  formatter: Formatter,
): string {
  if (lastCheckedAt === null) return 'not checked yet';
  // A check can be dated after `today` following a change of time zone.
  if (lastCheckedAt > today) return `last checked ${formatter.formatDay(lastCheckedAt)}`;
  return `last checked ${describeRelativeDay(lastCheckedAt, today, formatter)}`;
}

export function describeNextCheck(
  nextCheckAt: Day | null,
  today: Day,
  formatter: Formatter,
): string {
  if (nextCheckAt === null) return 'Not set';
  return `${formatter.formatDay(nextCheckAt)}, due ${describeRelativeDay(nextCheckAt, today, formatter)}`;
}

export function describeEntry({ figure, hours }: ImprovementEntry, formatter: Formatter): string {
  const value = hours === null ? DONT_KNOW : formatter.formatExactHours(hours);
  // Only one check is the current figure, so the others must not be labelled "Current".
  return `${figure === 'current' ? 'Check' : FIGURE_LABELS[figure]}: ${value}`;
}

/** Returns the history, newest first. */
export function listHistoryItems({ improvement, entries }: TrackedImprovement): HistoryItem[] {
  const effectiveEntries = FIGURE_NAMES.map((figure) => findEffectiveEntry(entries, figure));
  return [...entries]
    .sort((a, b) => compareByDate(b, a))
    .map((entry) => ({
      entry,
      isEffective: effectiveEntries.includes(entry),
      isBelowConfirmed:
        entry.figure === 'current' && isBelowConfirmed(entry.hours, improvement.confirmedHours),
    }));
}
