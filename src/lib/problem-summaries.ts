import { type Figures, getAnnualHours, getAnnualMoney, getPriority } from './figures';
import type { Formatter } from './formatter';

export interface LabeledValue {
  label: string;
  value: string;
}

/** Accepts the figures of one problem, or totals. */
export function summarizeCost(
  cost: Pick<Figures, 'personMinutes' | 'scaledCost'>,
  formatter: Formatter,
): LabeledValue[] {
  return [
    { label: 'Annual hours', value: formatter.formatRounded(getAnnualHours(cost)) },
    { label: 'Annual money', value: formatter.formatMoney(getAnnualMoney(cost)) },
  ];
}

export function summarizeProblem(figures: Figures, formatter: Formatter): LabeledValue[] {
  return [
    ...summarizeCost(figures, formatter),
    { label: 'Priority', value: formatter.formatRounded(getPriority(figures)) },
  ];
}

export function describeAnnualHours(figures: Figures, formatter: Formatter): string {
  const hours = getAnnualHours(figures);
  return hours === null ? 'hours unknown' : `${formatter.formatRounded(hours)} hours a year`;
}
