import Joi from 'joi';

import { MAX_FRACTION_DIGITS, MAX_INTEGER_DIGITS } from '../../config';
import { isValidDay } from '../../utils/dates';
import { sanitizeText } from '../../utils/text';
import type { Backup } from '../backup/format';
import { UserFacingError } from '../errors';
import {
  AUDIT_STATUSES,
  CONVERSATION_STATUSES,
  FIGURE_NAMES,
  FREQUENCY_UNITS,
  KIND_CODES,
  PAIR_STATES,
} from '../model';
import {
  applyNumberRule,
  currencySchema,
  daySchema,
  getFormatter,
  NUMBER_RULES,
  type NumberRule,
  TEXT_SCHEMAS,
} from './field-rules';

const MAX_ID_LENGTH = 200;
const STORED_DECIMAL = new RegExp(
  `^-?\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${MAX_FRACTION_DIGITS}})?$`,
);
/** Captures the day, the time and the UTC offset. A time with no offset is ambiguous. */
const INSTANT = /^(\d{4}-\d{2}-\d{2})[T ](\d{2}:\d{2}:\d{2}(?:\.\d+)?)(Z|[+-]\d{2}:\d{2})$/;

function createDecimalSchema(rule: NumberRule): Joi.Schema {
  return Joi.any()
    .allow(null)
    .custom((value: unknown, helpers) => {
      if (typeof value === 'string' && STORED_DECIMAL.test(value)) {
        return applyNumberRule(value, rule, getFormatter(helpers));
      }
      throw new UserFacingError(
        `${rule.label} must be a number in quotes, such as "4.5", with at most ${MAX_INTEGER_DIGITS} digits before the point and ${MAX_FRACTION_DIGITS} after`,
      );
    });
}

function createIntegerSchema(rule: NumberRule): Joi.Schema {
  return Joi.any().custom((value: unknown, helpers) => {
    if (typeof value === 'number') return applyNumberRule(value, rule, getFormatter(helpers));
    throw new UserFacingError(`${rule.label} must be a whole number, without quotes`);
  });
}

function createListSchema(fields: Joi.SchemaMap): Joi.Schema {
  return Joi.array().items(Joi.object(fields).optional());
}

const idSchema = Joi.string()
  .max(MAX_ID_LENGTH)
  .custom((id: string, helpers) => (sanitizeText(id) === id ? id : helpers.error('any.invalid')));

const instantSchema = Joi.any().custom((value: unknown, helpers) => {
  const [, day = '', time, offset] = (typeof value === 'string' && INSTANT.exec(value)) || [];
  const epochMs = Date.parse(`${day}T${time}${offset}`);
  if (isValidDay(day) && !Number.isNaN(epochMs)) return new Date(epochMs).toISOString();
  throw new UserFacingError(
    `${helpers.state.path?.at(-1)} must be a time in UTC, such as 2026-01-31T09:00:00.000Z`,
  );
});

const kindCodeSchema = Joi.valid(...KIND_CODES);
const frequencyUnitSchema = Joi.valid(...FREQUENCY_UNITS, null);
const savedHoursSchema = createDecimalSchema(NUMBER_RULES.savedHours);

// A draft holds text exactly as typed, so only its types are checked.
const rawTextSchema = Joi.string().allow('');
const numberInputSchema = rawTextSchema.allow(null);
const draftSchema = Joi.object({
  title: rawTextSchema,
  why: rawTextSchema,
  answers: createListSchema({ question: TEXT_SCHEMAS.question, answer: rawTextSchema }),
  freqCount: numberInputSchema,
  freqUnit: frequencyUnitSchema,
  minutesEach: numberInputSchema,
  people: numberInputSchema,
  hourlyCost: numberInputSchema,
  effort: numberInputSchema,
  risk: numberInputSchema,
  disruption: numberInputSchema,
});

export const backupSchema = Joi.object<Backup>({
  // The reader checks these two values first, to report a more specific cause.
  app: Joi.any(),
  schemaVersion: Joi.any(),
  exportedAt: instantSchema,
  company: Joi.object({
    id: idSchema,
    name: TEXT_SCHEMAS.companyName,
    currency: currencySchema,
    defaultHourlyCost: createDecimalSchema(NUMBER_RULES.hourlyCost),
    weeksPerYear: createIntegerSchema(NUMBER_RULES.weeksPerYear),
    lastBackupAt: instantSchema.allow(null),
    createdAt: instantSchema,
  }),
  audits: createListSchema({
    id: idSchema,
    title: TEXT_SCHEMAS.title,
    respondentRole: TEXT_SCHEMAS.role,
    date: daySchema,
    status: Joi.valid(...AUDIT_STATUSES),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  conversations: createListSchema({
    auditId: idSchema,
    kindCode: kindCodeSchema,
    status: Joi.valid(...CONVERSATION_STATUSES),
    stepIndex: createIntegerSchema(NUMBER_RULES.stepIndex),
    draft: draftSchema.allow(null),
  }),
  problems: createListSchema({
    id: idSchema,
    auditId: idSchema,
    kindCode: kindCodeSchema,
    title: TEXT_SCHEMAS.title,
    why: TEXT_SCHEMAS.answer,
    answers: createListSchema({ question: TEXT_SCHEMAS.question, answer: TEXT_SCHEMAS.answer }),
    freqCount: createDecimalSchema(NUMBER_RULES.freqCount),
    freqUnit: frequencyUnitSchema,
    minutesEach: createDecimalSchema(NUMBER_RULES.minutesEach),
    people: createIntegerSchema(NUMBER_RULES.people).allow(null),
    hourlyCost: createDecimalSchema(NUMBER_RULES.hourlyCost),
    effort: createIntegerSchema(NUMBER_RULES.effort).allow(null),
    risk: createIntegerSchema(NUMBER_RULES.risk).allow(null),
    disruption: createIntegerSchema(NUMBER_RULES.disruption).allow(null),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  duplicatePairs: createListSchema({
    id: idSchema,
    problemAId: idSchema,
    problemBId: idSchema,
    reasons: Joi.array().items(rawTextSchema.optional()),
    state: Joi.valid(...PAIR_STATES),
    heldBackProblemId: idSchema,
    decidedAt: instantSchema.allow(null),
  }),
  improvements: createListSchema({
    id: idSchema,
    problemId: idSchema,
    description: TEXT_SCHEMAS.description,
    estimatedHours: savedHoursSchema,
    confirmedHours: savedHoursSchema,
    confirmedAt: daySchema.allow(null),
    currentHours: savedHoursSchema,
    currentAt: daySchema.allow(null),
    notes: TEXT_SCHEMAS.note,
    nextCheckAt: daySchema.allow(null),
    createdAt: instantSchema,
  }),
  improvementEntries: createListSchema({
    id: idSchema,
    improvementId: idSchema,
    figure: Joi.valid(...FIGURE_NAMES),
    hours: savedHoursSchema,
    date: daySchema,
    note: TEXT_SCHEMAS.note,
    recordedAt: instantSchema,
  }),
}).prefs({
  presence: 'required',
  // A later release may add optional fields to version 1.
  stripUnknown: { objects: true },
  errors: { label: 'key', wrap: { label: false, array: false } },
  messages: {
    'any.custom': '{#error.message}',
    'any.required': '{#label} is missing',
    'array.base': '{#label} must be a list',
    'object.base': 'expected a set of fields in braces',
    'string.base': '{#label} must be text',
  },
});
