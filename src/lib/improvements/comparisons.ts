import { MINUTES_PER_HOUR } from '../../config';
import { isNotNull } from '../../utils/collections';
import { Decimal } from '../decimal';
import { type Figures, getAnnualHours } from '../figures';
import { DISPLAY_DECIMALS, type Formatter } from '../formatter';
import { type DecimalString, FIGURE_NAMES, type FigureName, type Improvement } from '../model';
import type { RankedProblem } from '../ranking';
import type { ImprovementAnalysis, TrackedImprovement } from './analysis';
import { listFigureEntries } from './history';
import { FIGURE_LABELS, getFigureHours } from './status';
import { sumFigures } from './totals';

export interface MoneyEquation {
  figure: FigureName;
  equation: string;
}

function describeDifference(
  improvement: Improvement,
  figure: FigureName,
  baselineFigure: FigureName,
  { formatExact, formatExactHours }: Formatter,
): string | null {
  const hours = getFigureHours(improvement, figure);
  const baselineHours = getFigureHours(improvement, baselineFigure);
  if (hours === null || baselineHours === null) return null;

  const label = FIGURE_LABELS[figure];
  const difference = new Decimal(hours).minus(baselineHours);
  if (difference.isZero()) {
    return `${label} is the same as ${baselineFigure} (${formatExactHours(hours)})`;
  }
  const direction = difference.isNegative() ? 'below' : 'above';
  const larger = formatExact(Decimal.max(hours, baselineHours));
  const smaller = formatExact(Decimal.min(hours, baselineHours));
  const amount = formatExactHours(difference.abs());
  return `${label} is ${amount} ${direction} ${baselineFigure} (${larger} − ${smaller})`;
}

/** Compares current with confirmed, and confirmed with estimated, where both are known. */
export function listComparisons(improvement: Improvement, formatter: Formatter): string[] {
  return [
    describeDifference(improvement, 'current', 'confirmed', formatter),
    describeDifference(improvement, 'confirmed', 'estimated', formatter),
  ].filter(isNotNull);
}

function describeStaleCheck(
  { confirmedAt, currentAt }: Improvement,
  { formatDay }: Formatter,
): string | null {
  if (confirmedAt === null || currentAt === null || currentAt >= confirmedAt) return null;
  return `The latest check (${formatDay(currentAt)}) is older than the confirmation (${formatDay(confirmedAt)}).`;
}

function describeRevision(
  { entries }: TrackedImprovement,
  figure: FigureName,
  { formatExactHours }: Formatter,
): string | null {
  const [effective, ...earlierEntries] = listFigureEntries(entries, figure).reverse();
  const previous = earlierEntries.find(({ hours }) => hours !== null && hours !== effective?.hours);
  if (!effective || !previous) return null;
  return `${FIGURE_LABELS[figure]} was revised from ${formatExactHours(previous.hours)} to ${formatExactHours(effective.hours)}.`;
}

/** Returns the facts that qualify the comparisons: a stale check and revised figures. */
export function listCaveats(tracked: TrackedImprovement, formatter: Formatter): string[] {
  return [
    describeStaleCheck(tracked.improvement, formatter),
    describeRevision(tracked, 'confirmed', formatter),
    describeRevision(tracked, 'estimated', formatter),
  ].filter(isNotNull);
}

export function listMoneyEquations(
  improvement: Improvement,
  hourlyRate: DecimalString,
  { formatExact, formatMoney }: Formatter,
): MoneyEquation[] {
  return FIGURE_NAMES.flatMap((figure) => {
    const hours = getFigureHours(improvement, figure);
    if (hours === null) return [];
    const money = formatMoney(new Decimal(hours).times(hourlyRate));
    return [{ figure, equation: `${formatExact(hours)} × ${formatExact(hourlyRate)} = ${money}` }];
  });
}

/** Returns a warning for each figure whose sum over `improvements` exceeds the problem's hours. */
function listExcessSavingWarnings(
  problemFigures: Figures,
  improvements: readonly TrackedImprovement[],
  formatter: Formatter,
): string[] {
  const { personMinutes } = problemFigures;
  const problemHours = getAnnualHours(problemFigures);
  if (personMinutes === null || problemHours === null) return [];

  const totals = sumFigures(improvements.map(({ improvement }) => improvement));
  return FIGURE_NAMES.flatMap((figure) => {
    const { hours, improvementCount } = totals[figure];
    if (hours === null || hours.times(MINUTES_PER_HOUR).lessThanOrEqualTo(personMinutes)) return [];

    const scope = improvementCount > 1 ? ` over ${improvementCount} improvements` : '';
    const isHiddenByRounding = problemHours.toDecimalPlaces(DISPLAY_DECIMALS).gte(hours);
    const limit = isHiddenByRounding
      ? `${formatter.formatExact(personMinutes)} ÷ ${MINUTES_PER_HOUR}`
      : formatter.formatRounded(problemHours);
    return [
      `${FIGURE_LABELS[figure]} savings of ${formatter.formatExactHours(hours)}${scope} are more than the problem's annual hours (${limit}).`,
    ];
  });
}

/** Returns the warnings that apply to all improvements of one problem. No figure is adjusted. */
export function listProblemWarnings(
  { problem, figures, isHeldBack }: RankedProblem,
  { byProblemId }: ImprovementAnalysis,
  formatter: Formatter,
): string[] {
  const improvements = byProblemId.get(problem.id);
  if (!improvements) return [];
  const warnings = listExcessSavingWarnings(figures, improvements, formatter);
  if (isHeldBack) warnings.push('The problem may be a duplicate. These savings still count.');
  return warnings;
}
