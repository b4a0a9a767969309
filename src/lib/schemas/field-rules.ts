import Joi from 'joi';

import { MAX_COMPANY_NAME_LENGTH, MAX_FREE_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../config';
import { isValidDay } from '../../utils/dates';
import { countCodePoints, sanitizeText } from '../../utils/text';
import { Decimal } from '../decimal';
import { UserFacingError } from '../errors';
import type { Formatter } from '../formatter';
import type { DecimalString } from '../model';

// The forms and the backup reader share these rules. Each message starts in lower case, so that the
// backup reader can prefix it with a location.

export interface NumberRule {
  label: string;
  isInteger: boolean;
  allowsZero: boolean;
  max?: number;
}

interface TextRule {
  label: string;
  maxLength: number;
  /** The value stored for blank text. Blank text is rejected if this is undefined. */
  blankValue?: '' | null;
}

const MAX_SCORE = 5;

export const NUMBER_RULES = {
  freqCount: { label: 'how often', isInteger: false, allowsZero: false },
  minutesEach: { label: 'minutes', isInteger: false, allowsZero: false, max: 1440 },
  people: { label: 'people', isInteger: true, allowsZero: false, max: 10_000 },
  hourlyCost: { label: 'hourly cost', isInteger: false, allowsZero: false },
  effort: { label: 'effort', isInteger: true, allowsZero: false, max: MAX_SCORE },
  risk: { label: 'risk', isInteger: true, allowsZero: false, max: MAX_SCORE },
  disruption: { label: 'disruption', isInteger: true, allowsZero: false, max: MAX_SCORE },
  weeksPerYear: { label: 'working weeks', isInteger: true, allowsZero: false, max: 52 },
  savedHours: { label: 'hours saved', isInteger: false, allowsZero: true },
  stepIndex: { label: 'step', isInteger: true, allowsZero: true, max: 1000 },
} satisfies Record<string, NumberRule>;

/** Every `validate` call passes `{ formatter }` as its context. */
export function getFormatter(helpers: Joi.CustomHelpers): Formatter {
  return helpers.prefs.context?.formatter;
}

/** Returns `value` in its stored type. Throws a UserFacingError if it violates `rule`. */
export function applyNumberRule(
  value: Decimal.Value,
  { label, isInteger, allowsZero, max }: NumberRule,
  formatter: Formatter,
): DecimalString | number {
  const number = new Decimal(value);
  if (number.isNegative()) throw new UserFacingError(`${label} cannot be negative`);
  if (isInteger && !number.isInteger())
    throw new UserFacingError(`${label} must be a whole number`);
  if (number.isZero() && !allowsZero) {
    throw new UserFacingError(`${label} must be ${isInteger ? 'at least 1' : 'more than 0'}`);
  }
  if (max !== undefined && number.greaterThan(max)) {
    throw new UserFacingError(`${label} must be at most ${formatter.formatExact(max)}`);
  }
  return isInteger ? number.toNumber() : number.toFixed();
}

function createTextSchema({ label, maxLength, blankValue }: TextRule): Joi.Schema {
  return Joi.any().custom((value: unknown, helpers) => {
    if (value === null && blankValue === null) return null;
    if (typeof value !== 'string') throw new UserFacingError(`${label} must be text`);

    const text = sanitizeText(value);
    if (text === '' && blankValue === undefined) {
      throw new UserFacingError(`${label} cannot be blank`);
    }
    // A code point is at most two code units, so the slice bounds the work on oversized input.
    if (countCodePoints(text.slice(0, 2 * maxLength + 1)) > maxLength) {
      const limit = getFormatter(helpers).formatExact(maxLength);
      throw new UserFacingError(`${label} must be at most ${limit} characters`);
    }
    return text || blankValue;
  });
}

export const TEXT_SCHEMAS = {
  companyName: createTextSchema({ label: 'company name', maxLength: MAX_COMPANY_NAME_LENGTH }),
  title: createTextSchema({ label: 'title', maxLength: MAX_TITLE_LENGTH }),
  role: createTextSchema({ label: 'role', maxLength: MAX_TITLE_LENGTH, blankValue: null }),
  question: createTextSchema({ label: 'the question', maxLength: MAX_FREE_TEXT_LENGTH }),
  answer: createTextSchema({
    label: 'the answer',
    maxLength: MAX_FREE_TEXT_LENGTH,
    blankValue: '',
  }),
  description: createTextSchema({ label: 'description', maxLength: MAX_FREE_TEXT_LENGTH }),
  note: createTextSchema({ label: 'the note', maxLength: MAX_FREE_TEXT_LENGTH, blankValue: null }),
};

export const currencySchema = Joi.any().custom((value: unknown) => {
  if (typeof value === 'string' && /^[a-z]{3}$/i.test(value.trim())) {
    return value.trim().toUpperCase();
  }
  throw new UserFacingError('currency code must be three letters, such as GBP');
});

// Joi's isoDate() converts 30 February to 2 March instead of rejecting it.
export const daySchema = Joi.any().custom((value: unknown, helpers) => {
  if (typeof value === 'string' && isValidDay(value)) return value;
  throw new UserFacingError(`${helpers.state.path?.at(-1)} must be a real day, as YYYY-MM-DD`);
});
