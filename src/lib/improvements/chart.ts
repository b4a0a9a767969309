import { isNotNull } from '../../utils/collections';
import { countDaysBetween, type Day } from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import { Decimal, findMaxDecimal, getDrawingRatio } from '../decimal';
import type { Formatter } from '../formatter';
import type { DecimalString } from '../model';
import type { TrackedImprovement } from './analysis';
import { listFigureEntries } from './history';
import { FIGURE_LABELS, getFigureHours, isBelowConfirmed } from './status';

// Coordinates are fractions of the plot area: x from `startDay` to `endDay`, y from 0 to `maxHours`.

export interface ChartPoint {
  id: string;
  date: Day;
  hours: DecimalString;
  isBelowConfirmed: boolean;
  x: number;
  y: number;
}

export interface ChartLine {
  figure: 'estimated' | 'confirmed';
  hours: DecimalString;
  y: number;
}

export interface Chart {
  points: ChartPoint[];
  /** Highest first. */
  lines: ChartLine[];
  maxHours: Decimal;
  /** `null` when there are no checks. */
  timeRange: { startDay: Day; endDay: Day } | null;
}

const LINE_FIGURES = ['estimated', 'confirmed'] as const;
const CENTER_X = 0.5;

/** The time axis spans the checks and the confirmation, so a single check has a reference date. */
function getTimeRange(checkDays: readonly Day[], confirmedAt: Day | null): Chart['timeRange'] {
  const days = [...checkDays, confirmedAt].filter(isNotNull).sort(compareStrings);
  const startDay = days[0];
  const endDay = days.at(-1);
  return checkDays.length > 0 && startDay && endDay ? { startDay, endDay } : null;
}

function getTimeRatio(day: Day, timeRange: Chart['timeRange']): number {
  if (timeRange === null || timeRange.startDay === timeRange.endDay) return CENTER_X;
  const { startDay, endDay } = timeRange;
  return countDaysBetween(startDay, day) / countDaysBetween(startDay, endDay);
}

/** Contains entered figures only. "I don't know" entries have no point. */
export function buildChart({ improvement, entries }: TrackedImprovement): Chart {
  const checks = listFigureEntries(entries, 'current').flatMap(({ id, date, hours }) =>
    hours === null ? [] : [{ id, date, hours }],
  );
  const references = LINE_FIGURES.flatMap((figure) => {
    const hours = getFigureHours(improvement, figure);
    return hours === null ? [] : [{ figure, hours }];
  });
  const maxHours = findMaxDecimal([...checks, ...references].map(({ hours }) => hours));
  const checkDays = checks.map(({ date }) => date);
  const timeRange = getTimeRange(checkDays, improvement.confirmedAt);

  return {
    points: checks.map((check) => ({
      ...check,
      isBelowConfirmed: isBelowConfirmed(check.hours, improvement.confirmedHours),
      x: getTimeRatio(check.date, timeRange),
      y: getDrawingRatio(check.hours, maxHours),
    })),
    lines: references
      .map((line) => ({ ...line, y: getDrawingRatio(line.hours, maxHours) }))
      .sort((a, b) => b.y - a.y),
    maxHours,
    timeRange,
  };
}

export function describeChartLine({ figure, hours }: ChartLine, formatter: Formatter): string {
  return `${FIGURE_LABELS[figure]} ${formatter.formatExactHours(hours)}`;
}

function describePoints(points: readonly ChartPoint[], formatter: Formatter): string[] {
  const firstPoint = points[0];
  const latestPoint = points.at(-1);
  if (!firstPoint || !latestPoint) return ['No checks yet'];

  const describePoint = ({ hours, date }: ChartPoint): string =>
    `${formatter.formatExactHours(hours)} on ${formatter.formatDay(date)}`;
  if (points.length === 1) return [`1 check: ${describePoint(latestPoint)}`];

  const lowestPoint = points.reduce((lowest, point) =>
    new Decimal(point.hours).lessThan(lowest.hours) ? point : lowest,
  );
  return [
    formatter.formatCount(points.length, 'check'),
    `First ${describePoint(firstPoint)}`,
    `Lowest ${describePoint(lowestPoint)}`,
    `Latest ${describePoint(latestPoint)}`,
  ];
}

/** Returns the chart's text alternative. */
export function describeChart({ lines, points }: Chart, formatter: Formatter): string {
  const sentences = [
    'Chart of hours saved a year',
    ...lines.map((line) => describeChartLine(line, formatter)),
    ...describePoints(points, formatter),
  ];
  const belowCount = points.filter((point) => point.isBelowConfirmed).length;
  if (belowCount > 0)
    sentences.push(`${formatter.formatCount(belowCount, 'check')} below confirmed`);
  return `${sentences.join('. ')}.`;
}
