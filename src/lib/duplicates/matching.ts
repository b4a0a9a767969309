import { HOURS_MATCH_RATIO } from '../../config';
import { joinWithAnd, normalizeText } from '../../utils/text';
import { toSortKey } from '../decimal';
import { type CostSettings, type Figures, getAnnualHours, getFigures } from '../figures';
import type { Formatter } from '../formatter';
import type { DuplicatePair, Problem } from '../model';
import { compareByCreation, compareByHours, type CostedProblem } from '../ranking';

/** A problem with the values that matching needs, computed once. */
export interface MatchCandidate extends CostedProblem {
  titleWords: readonly string[];
  /** The sort key of the fewest person-minutes that are within 20% of this problem's. */
  minMatchingSortKey: string | null;
}

/** Apostrophe, hyphen-minus, Unicode hyphen and soft hyphen, after normalizeText. */
const WORD_JOINERS = /['\-\u2010\u00AD]/g;

/** A word cannot start with a mark, which excludes the variation selector after an emoji. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

const TITLE_REASON_PREFIX = 'Shared title words: ';
const HOURS_REASON = 'Annual hours within 20%';

/** Keyed by Figures, whose identity changes when the problem or the settings change. */
const candidateCache = new WeakMap<Figures, MatchCandidate>();

export function extractTitleWords(title: string): string[] {
  return [...new Set(normalizeText(title).replace(WORD_JOINERS, '').match(WORD))];
}

function createMatchCandidate(problem: Problem, figures: Figures): MatchCandidate {
  const minMatchingMinutes = figures.personMinutes?.times(HOURS_MATCH_RATIO);
  return {
    problem,
    figures,
    titleWords: extractTitleWords(problem.title),
    minMatchingSortKey: minMatchingMinutes ? toSortKey(minMatchingMinutes) : null,
  };
}

export function getMatchCandidate(problem: Problem, settings: CostSettings): MatchCandidate {
  const figures = getFigures(problem, settings);
  const candidate = candidateCache.get(figures) ?? createMatchCandidate(problem, figures);
  candidateCache.set(figures, candidate);
  return candidate;
}

function listSharedWords(a: MatchCandidate, b: MatchCandidate): string[] {
  return a.titleWords.filter((word) => b.titleWords.includes(word));
}

/** True when shared words make up at least half of all the words in the two titles. */
export function hasMatchingTitles(a: MatchCandidate, b: MatchCandidate): boolean {
  const sharedOccurrenceCount = 2 * listSharedWords(a, b).length;
  const totalWordCount = a.titleWords.length + b.titleWords.length;
  return sharedOccurrenceCount > 0 && 2 * sharedOccurrenceCount >= totalWordCount;
}

export function hasMatchingHours(a: MatchCandidate, b: MatchCandidate): boolean {
  if (a.minMatchingSortKey === null || b.minMatchingSortKey === null) return false;
  return (
    a.figures.minutesSortKey >= b.minMatchingSortKey &&
    b.figures.minutesSortKey >= a.minMatchingSortKey
  );
}

export function isLikelyDuplicate(a: MatchCandidate, b: MatchCandidate): boolean {
  return (
    a.problem.auditId !== b.problem.auditId &&
    a.problem.kindCode === b.problem.kindCode &&
    (hasMatchingTitles(a, b) || hasMatchingHours(a, b))
  );
}

/** Selects the problem with fewer hours, or the later one if the hours are equal or unknown. */
export function selectHeldBackProblem(a: CostedProblem, b: CostedProblem): Problem {
  const areHoursKnown = a.figures.personMinutes !== null && b.figures.personMinutes !== null;
  const order = areHoursKnown ? compareByHours(a, b) : compareByCreation(a.problem, b.problem);
  return order > 0 ? a.problem : b.problem;
}

/** The reasons contain no figures, so that new working weeks do not make every stored pair stale. */
export function listMatchReasons(a: MatchCandidate, b: MatchCandidate): string[] {
  const reasons: string[] = [];
  if (a.problem.kindCode === b.problem.kindCode) reasons.push('Same kind');
  if (hasMatchingTitles(a, b)) {
    reasons.push(TITLE_REASON_PREFIX + listSharedWords(a, b).join(', '));
  }
  if (hasMatchingHours(a, b)) reasons.push(HOURS_REASON);
  return reasons;
}

/** Returns the reasons for display, with both problems' hours. */
export function describeMatchReasons(
  a: MatchCandidate,
  b: MatchCandidate,
  formatter: Formatter,
): string[] {
  const hours = [a, b].map(({ figures }) => formatter.formatRounded(getAnnualHours(figures)));
  return listMatchReasons(a, b).map((reason) =>
    reason === HOURS_REASON ? `${reason}: ${joinWithAnd(hours)}` : reason,
  );
}

/** Reads the stored reasons, which detection refreshes whenever either problem changes. */
export function hasTitleReason(pair: DuplicatePair): boolean {
  return pair.reasons.some((reason) => reason.startsWith(TITLE_REASON_PREFIX));
}
