import { MINUTES_PER_HOUR } from '../config';
import { joinWithAnd } from '../utils/text';
import type { Decimal } from './decimal';
import {
  type CostSettings,
  type Figures,
  getAnnualHours,
  getAnnualMoney,
  getFigures,
  getPriority,
  getYearlyFactors,
} from './figures';
import { DISPLAY_DECIMALS, type Formatter, UNKNOWN } from './formatter';
import { type FrequencyUnit, type ProblemInput, SCORE_NAMES } from './model';

export type ProblemNumberField = keyof typeof NUMBER_FIELD_NAMES;

export interface WorkingLine {
  label: string;
  /** "expression = result", or "unknown". The printed expression evaluates to the printed result. */
  equation: string;
  /** Names the operands, or the inputs that are missing. */
  explanation: string;
  missingFields: ProblemNumberField[];
}

export type Workings = Record<'occurrences' | 'hours' | 'money' | 'priority', WorkingLine>;

interface WorkingContext {
  problem: ProblemInput;
  settings: CostSettings;
  figures: Figures;
  formatter: Formatter;
}

type LineContent = Omit<WorkingLine, 'label'>;

export const NUMBER_FIELD_NAMES = {
  freqCount: 'how often',
  minutesEach: 'minutes',
  people: 'people',
  hourlyCost: 'hourly cost',
  effort: 'effort',
  risk: 'risk',
  disruption: 'disruption',
} as const;

const HOURS_FIELDS = ['freqCount', 'minutesEach', 'people'] as const;

const OCCURRENCE_EXPLANATIONS: Record<FrequencyUnit, string> = {
  day: 'times a day × working days a week × working weeks',
  week: 'times a week × working weeks',
  month: 'times a month × months',
  year: 'as entered',
};

const EXACT_FORM_NOTE = 'Rounded hours would change the result.';

function createKnownLine(equation: string, explanation: string): LineContent {
  return { equation, explanation, missingFields: [] };
}

function createUnknownLine(
  { problem, figures }: WorkingContext,
  requiredFields: readonly ProblemNumberField[],
): LineContent {
  const values = { ...problem, freqCount: figures.occurrences, hourlyCost: figures.hourlyRate };
  const missingFields = requiredFields.filter((field) => values[field] === null);
  const missingNames = joinWithAnd(missingFields.map((field) => NUMBER_FIELD_NAMES[field]));
  return { equation: UNKNOWN, explanation: `${missingNames} not known`, missingFields };
}

function isEqualWhenRounded(a: Decimal, b: Decimal, decimals: number): boolean {
  return a.toFixed(decimals) === b.toFixed(decimals);
}

function getDisplayedHours(figures: Figures): Decimal | null {
  return getAnnualHours(figures)?.toDecimalPlaces(DISPLAY_DECIMALS) ?? null;
}

function buildOccurrencesLine(context: WorkingContext): LineContent {
  const { problem, settings, figures, formatter } = context;
  const { freqCount, freqUnit } = problem;
  if (freqCount === null || freqUnit === null) return createUnknownLine(context, ['freqCount']);

  const factors = getYearlyFactors(freqUnit, settings.weeksPerYear);
  const product = [freqCount, ...factors].map(formatter.formatExact).join(' × ');
  const result = formatter.formatExact(figures.occurrences);
  const equation = factors.length === 0 ? result : `${product} = ${result}`;
  return createKnownLine(equation, OCCURRENCE_EXPLANATIONS[freqUnit]);
}

function buildHoursLine(context: WorkingContext): LineContent {
  const { problem, figures, formatter } = context;
  const hours = getAnnualHours(figures);
  if (hours === null) return createUnknownLine(context, HOURS_FIELDS);

  const operands = [figures.occurrences, problem.minutesEach, problem.people];
  const product = operands.map(formatter.formatExact).join(' × ');
  return createKnownLine(
    `${product} ÷ ${MINUTES_PER_HOUR} = ${formatter.formatRounded(hours)}`,
    'times a year × minutes × people ÷ 60',
  );
}

export function describeRateSource(problem: ProblemInput): string {
  return problem.hourlyCost === null ? "the company's rate" : "this problem's own rate";
}

function buildMoneyLine(context: WorkingContext): LineContent {
  const { problem, figures, formatter } = context;
  const money = getAnnualMoney(figures);
  const hours = getDisplayedHours(figures);
  if (money === null || hours === null || figures.hourlyRate === null) {
    return createUnknownLine(context, [...HOURS_FIELDS, 'hourlyCost']);
  }

  const rate = formatter.formatExact(figures.hourlyRate);
  const result = formatter.formatMoney(money);
  if (isEqualWhenRounded(hours.times(figures.hourlyRate), money, formatter.getCurrencyDecimals())) {
    return createKnownLine(
      `${formatter.formatExact(hours)} × ${rate} = ${result}`,
      `annual hours × ${describeRateSource(problem)}`,
    );
  }
  // The division comes last: on a calculator, (230 ÷ 60) × 18.75 rounds to 71.87 instead of 71.88.
  return createKnownLine(
    `${formatter.formatExact(figures.personMinutes)} × ${rate} ÷ ${MINUTES_PER_HOUR} = ${result}`,
    `total minutes a year × ${describeRateSource(problem)} ÷ 60. ${EXACT_FORM_NOTE}`,
  );
}

function buildPriorityLine(context: WorkingContext): LineContent {
  const { problem, figures, formatter } = context;
  const priority = getPriority(figures);
  const hours = getDisplayedHours(figures);
  if (priority === null || hours === null || figures.scoreSum === null) {
    return createUnknownLine(context, [...HOURS_FIELDS, ...SCORE_NAMES]);
  }

  const divisor = `(${SCORE_NAMES.map((name) => problem[name]).join(' + ')})`;
  const result = formatter.formatRounded(priority);
  if (isEqualWhenRounded(hours.dividedBy(figures.scoreSum), priority, DISPLAY_DECIMALS)) {
    return createKnownLine(
      `${formatter.formatExact(hours)} ÷ ${divisor} = ${result}`,
      'annual hours ÷ (effort + risk + disruption)',
    );
  }
  const exactHours = `(${formatter.formatExact(figures.personMinutes)} ÷ ${MINUTES_PER_HOUR})`;
  return createKnownLine(
    `${exactHours} ÷ ${divisor} = ${result}`,
    `(total minutes a year ÷ 60) ÷ (effort + risk + disruption). ${EXACT_FORM_NOTE}`,
  );
}

/** The keys are in calculation order. */
export function buildWorkings(
  problem: ProblemInput,
  settings: CostSettings,
  formatter: Formatter,
): Workings {
  const context = { problem, settings, formatter, figures: getFigures(problem, settings) };
  return {
    occurrences: { label: 'Times a year', ...buildOccurrencesLine(context) },
    hours: { label: 'Annual hours', ...buildHoursLine(context) },
    money: { label: 'Annual money', ...buildMoneyLine(context) },
    priority: { label: 'Priority', ...buildPriorityLine(context) },
  };
}
