import Joi from 'joi';

import type { Day } from '../../utils/dates';
import { UserFacingError } from '../errors';
import type { Formatter } from '../formatter';
import type { FrequencyUnit, NumberInput, ProblemDraft } from '../model';
import { parseNumberInput } from '../number-input';
import { DONT_KNOW } from '../script';
import {
  applyNumberRule,
  currencySchema,
  daySchema,
  getFormatter,
  NUMBER_RULES,
  type NumberRule,
  TEXT_SCHEMAS,
} from './field-rules';

export interface FormContext {
  formatter: Formatter;
  today: Day;
  /** Dates that are already saved. They stay valid if a time zone change puts them after `today`. */
  savedDays: readonly (Day | null)[];
}

export type FormName = keyof typeof FORM_SCHEMAS;

/** Blank input is either rejected with `message` or converted to `value`. */
type BlankPolicy = { message: string } | { value: null | undefined };

const REQUIRE_NUMBER: BlankPolicy = { message: `Type a number, or choose “${DONT_KNOW}”` };
const REQUIRE_SCORE: BlankPolicy = { message: `Choose 1 to 5, or “${DONT_KNOW}”` };
const BLANK_AS_NULL: BlankPolicy = { value: null };

function createNumberSchema(rule: NumberRule, blankPolicy: BlankPolicy): Joi.Schema {
  return Joi.any().custom((input: NumberInput, helpers) => {
    if (input === null) return null;
    if (input.trim() === '') {
      if ('message' in blankPolicy) throw new UserFacingError(blankPolicy.message);
      return blankPolicy.value;
    }
    const formatter = getFormatter(helpers);
    const options = { decimalSeparator: formatter.decimalSeparator, isInteger: rule.isInteger };
    return applyNumberRule(parseNumberInput(input, options), rule, formatter);
  });
}

function createFormSchema(fields: Joi.SchemaMap): Joi.ObjectSchema {
  return Joi.object(fields).messages({ 'any.custom': '{#error.message}' });
}

const frequencyUnitSchema = Joi.any().custom((unit: FrequencyUnit | null, helpers) => {
  const draft: ProblemDraft = helpers.state.ancestors[0];
  if (draft.freqCount === null) return null;
  if (unit === null) throw new UserFacingError('Choose a day, a week, a month or a year');
  return unit;
});

const measurementDaySchema = daySchema.custom((day: Day, helpers) => {
  const { today, savedDays } = helpers.prefs.context as FormContext;
  if (day <= today || savedDays.includes(day)) return day;
  throw new UserFacingError('The date cannot be in the future');
});

const optionalFigureSchema = Joi.object({
  hours: createNumberSchema(NUMBER_RULES.savedHours, { value: undefined }),
  date: measurementDaySchema,
});

const problemSchema = createFormSchema({
  title: TEXT_SCHEMAS.title,
  why: TEXT_SCHEMAS.answer,
  answers: Joi.array().items(
    Joi.object({ question: TEXT_SCHEMAS.question, answer: TEXT_SCHEMAS.answer }),
  ),
  freqCount: createNumberSchema(NUMBER_RULES.freqCount, REQUIRE_NUMBER),
  freqUnit: frequencyUnitSchema,
  minutesEach: createNumberSchema(NUMBER_RULES.minutesEach, REQUIRE_NUMBER),
  people: createNumberSchema(NUMBER_RULES.people, REQUIRE_NUMBER),
  hourlyCost: createNumberSchema(NUMBER_RULES.hourlyCost, BLANK_AS_NULL),
  effort: createNumberSchema(NUMBER_RULES.effort, REQUIRE_SCORE),
  risk: createNumberSchema(NUMBER_RULES.risk, REQUIRE_SCORE),
  disruption: createNumberSchema(NUMBER_RULES.disruption, REQUIRE_SCORE),
});

/** Each schema converts raw form values into stored values, given a FormContext. */
export const FORM_SCHEMAS = {
  company: createFormSchema({
    name: TEXT_SCHEMAS.companyName,
    currency: currencySchema,
    defaultHourlyCost: createNumberSchema(NUMBER_RULES.hourlyCost, BLANK_AS_NULL),
    weeksPerYear: createNumberSchema(NUMBER_RULES.weeksPerYear, {
      message: 'Type a number from 1 to 52',
    }),
  }),
  audit: createFormSchema({
    title: TEXT_SCHEMAS.title,
    respondentRole: TEXT_SCHEMAS.role,
    date: daySchema,
  }),
  newProblem: problemSchema,
  editedProblem: problemSchema.keys({ kindCode: Joi.string() }),
  improvement: createFormSchema({
    problemId: Joi.string().messages({ 'string.empty': 'Choose the problem that this fixes' }),
    description: TEXT_SCHEMAS.description,
    estimated: optionalFigureSchema,
    confirmed: optionalFigureSchema,
    current: optionalFigureSchema,
    notes: TEXT_SCHEMAS.note,
  }),
  entry: createFormSchema({
    hours: createNumberSchema(NUMBER_RULES.savedHours, REQUIRE_NUMBER),
    date: measurementDaySchema,
    note: TEXT_SCHEMAS.note,
  }),
};
