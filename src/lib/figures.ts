import { MINUTES_PER_HOUR, MONTHS_PER_YEAR, WORKING_DAYS_PER_WEEK } from '../config';
import { Decimal, toSortKey } from './decimal';
import type { Company, DecimalString, FrequencyUnit, ProblemInput } from './model';

export type CostSettings = Pick<Company, 'weeksPerYear' | 'defaultHourlyCost'>;

/**
 * The exact yearly figures of one problem. `null` means unknown.
 * No value here has been divided: dividing by 60 first changes some rounded results.
 */
export interface Figures {
  occurrences: Decimal | null;
  personMinutes: Decimal | null;
  hourlyRate: DecimalString | null;
  /** `personMinutes × hourlyRate`, which is 60 times the annual money. */
  scaledCost: Decimal | null;
  scoreSum: number | null;
  /** The priority over a denominator common to all problems, for exact comparison. */
  scaledPriority: Decimal | null;
  minutesSortKey: string;
  prioritySortKey: string;
}

/** The least common multiple of all possible score sums, 3 to 15. */
const SCORE_SUM_LCM = 360_360;

/** Rows are immutable, so a row's figures stay valid while the settings are unchanged. */
const figuresCache = new WeakMap<ProblemInput, { settings: CostSettings; figures: Figures }>();

/** Returns the factors that convert a count per `unit` into a count per year. */
export function getYearlyFactors(unit: FrequencyUnit, weeksPerYear: number): number[] {
  switch (unit) {
    case 'day':
      return [WORKING_DAYS_PER_WEEK, weeksPerYear];
    case 'week':
      return [weeksPerYear];
    case 'month':
      return [MONTHS_PER_YEAR];
    case 'year':
      return [];
  }
}

function multiplyIfKnown(a: Decimal | null, b: Decimal.Value | null): Decimal | null {
  return a === null || b === null ? null : a.times(b);
}

function calculateOccurrences(problem: ProblemInput, weeksPerYear: number): Decimal | null {
  if (problem.freqCount === null || problem.freqUnit === null) return null;
  const factors = getYearlyFactors(problem.freqUnit, weeksPerYear);
  const periodsPerYear = factors.reduce((product, factor) => product * factor, 1);
  return new Decimal(problem.freqCount).times(periodsPerYear);
}

function sumScores({ effort, risk, disruption }: ProblemInput): number | null {
  if (effort === null || risk === null || disruption === null) return null;
  return effort + risk + disruption;
}

function calculateFigures(problem: ProblemInput, settings: CostSettings): Figures {
  const occurrences = calculateOccurrences(problem, settings.weeksPerYear);
  const minutesPerPerson = multiplyIfKnown(occurrences, problem.minutesEach);
  const personMinutes = multiplyIfKnown(minutesPerPerson, problem.people);
  const hourlyRate = problem.hourlyCost ?? settings.defaultHourlyCost;
  const scoreSum = sumScores(problem);
  const priorityFactor = scoreSum === null ? null : SCORE_SUM_LCM / scoreSum;
  const scaledPriority = multiplyIfKnown(personMinutes, priorityFactor);
  return {
    occurrences,
    personMinutes,
    hourlyRate,
    scaledCost: multiplyIfKnown(personMinutes, hourlyRate),
    scoreSum,
    scaledPriority,
    minutesSortKey: toSortKey(personMinutes),
    prioritySortKey: toSortKey(scaledPriority),
  };
}

export function getFigures(problem: ProblemInput, settings: CostSettings): Figures {
  const cached = figuresCache.get(problem);
  const isCacheValid =
    cached?.settings.weeksPerYear === settings.weeksPerYear &&
    cached.settings.defaultHourlyCost === settings.defaultHourlyCost;
  if (isCacheValid) return cached.figures;

  const figures = calculateFigures(problem, settings);
  figuresCache.set(problem, { settings, figures });
  return figures;
}

// The functions below divide, so their results are for display only.

export function getAnnualHours({ personMinutes }: Pick<Figures, 'personMinutes'>): Decimal | null {
  return personMinutes?.dividedBy(MINUTES_PER_HOUR) ?? null;
}

export function getAnnualMoney({ scaledCost }: Pick<Figures, 'scaledCost'>): Decimal | null {
  return scaledCost?.dividedBy(MINUTES_PER_HOUR) ?? null;
}

export function getPriority({ personMinutes, scoreSum }: Figures): Decimal | null {
  if (personMinutes === null || scoreSum === null) return null;
  return personMinutes.dividedBy(MINUTES_PER_HOUR * scoreSum);
}

export function isIncomplete(figures: Figures): boolean {
  return figures.scaledPriority === null;
}
