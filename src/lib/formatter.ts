import memoizeOne from 'memoize-one';

import { type Day, type Instant, toLocalDay } from '../utils/dates';
import { Decimal } from './decimal';
import type { DecimalString, NumberInput } from './model';
import type { DecimalSeparator } from './number-input';

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  groupSeparator: string;
  currencyCode: string;
}

/** A method that accepts `null` formats it as "unknown". */
export interface Formatter {
  decimalSeparator: DecimalSeparator;
  /** Unrounded, with no trailing zeros: "1,234.5". */
  formatExact(value: Decimal.Value | null): string;
  /** Rounded half up to one decimal: "46.0". */
  formatRounded(value: Decimal | null): string;
  /** Unrounded, with its unit: "162.5 h". */
  formatExactHours(value: Decimal.Value | null): string;
  /** Rounded half up to the currency's decimals: "£71.88". */
  formatMoney(value: Decimal | null): string;
  /** Unrounded, with at least the currency's decimals: "£18.755 an hour". */
  formatRate(value: Decimal.Value): string;
  /** "1 problem", "2,000 problems". */
  formatCount(count: number, singular: string, plural?: string): string;
  /** The text for a number field, which parseNumberInput reads back unchanged. */
  formatInput(value: DecimalString | number | null): NumberInput;
  formatDay(day: Day): string;
  /** The local day on which `instant` falls. */
  formatInstant(instant: Instant): string;
  getCurrencyDecimals(): number;
}

interface CurrencyPattern {
  prefix: string;
  suffix: string;
  decimals: number;
}

export const UNKNOWN = 'unknown';
export const DISPLAY_DECIMALS = 1;

// Hermes converts the argument of Intl.NumberFormat.format to a float, and has no formatToParts on
// iOS. Intl therefore supplies only the currency pattern, and digits are formatted from Decimal.
function getCurrencyPattern(languageTag: string, currency: string): CurrencyPattern {
  const numberFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  const sample = numberFormat.format(1);
  const affixes = sample.split(/\p{Nd}+/u);
  const digitCount = sample.length - affixes.join('').length;
  return { prefix: affixes[0] ?? '', suffix: affixes.at(-1) ?? '', decimals: digitCount - 1 };
}

function createDayFormat(languageTag: string): Intl.DateTimeFormat {
  const options = { day: 'numeric', year: 'numeric', timeZone: 'UTC' } as const;
  const shortFormat = new Intl.DateTimeFormat(languageTag, { ...options, month: 'short' });
  // Some locales, such as fi and pt-PT, print a "short" month as a number.
  const hasMonthName = /\p{L}/u.test(shortFormat.format(0));
  return hasMonthName
    ? shortFormat
    : new Intl.DateTimeFormat(languageTag, { ...options, month: 'long' });
}

export function createFormatter(locale: DeviceLocale, currency = locale.currencyCode): Formatter {
  const { languageTag, decimalSeparator, groupSeparator } = locale;
  // Intl constructors are slow, so each runs on first use.
  const getPattern = memoizeOne(() => getCurrencyPattern(languageTag, currency));
  const getDayFormat = memoizeOne(() => createDayFormat(languageTag));

  function formatDecimal(value: Decimal.Value | null, decimals?: number): string {
    if (value === null) return UNKNOWN;
    const [integerDigits = '', fractionDigits] = new Decimal(value).toFixed(decimals).split('.');
    const grouped = integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return fractionDigits ? grouped + decimalSeparator + fractionDigits : grouped;
  }

  function formatCurrency(value: Decimal.Value, minDecimals: number): string {
    const { prefix, suffix, decimals } = getPattern();
    return prefix + formatDecimal(value, Math.max(decimals, minDecimals)) + suffix;
  }

  function formatDay(day: Day): string {
    return getDayFormat().format(Date.parse(day));
  }

  return {
    decimalSeparator,
    formatExact: (value) => formatDecimal(value),
    formatRounded: (value) => formatDecimal(value, DISPLAY_DECIMALS),
    formatExactHours: (value) => (value === null ? UNKNOWN : `${formatDecimal(value)} h`),
    formatMoney: (value) => (value === null ? UNKNOWN : formatCurrency(value, 0)),
    formatRate: (value) => `${formatCurrency(value, new Decimal(value).decimalPlaces())} an hour`,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatDecimal(count)} ${count === 1 ? singular : plural}`,
    formatInput: (value) => (value === null ? null : String(value).replace('.', decimalSeparator)),
    formatDay,
    formatInstant: (instant) => formatDay(toLocalDay(new Date(instant))),
    getCurrencyDecimals: () => getPattern().decimals,
  };
}
