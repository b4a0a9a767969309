import { FORM_SCHEMAS } from '../../../src/lib/schemas/forms';
import { buildProblemInput, formatter, TODAY } from '../../support/builders';

const BLANK_FIGURE = { hours: '', date: TODAY };

const VALID_VALUES = {
  company: { name: 'Test', currency: 'GBP', defaultHourlyCost: '', weeksPerYear: '46' },
  audit: { title: 'Accounts', respondentRole: '', date: TODAY },
  newProblem: buildProblemInput({ people: '1', effort: '3', risk: '1', disruption: '2' }),
  entry: { hours: '40', date: TODAY, note: '' },
  improvement: {
    problemId: 'problem',
    description: 'Fix',
    notes: '',
    estimated: BLANK_FIGURE,
    confirmed: BLANK_FIGURE,
    current: BLANK_FIGURE,
  },
};

function validateForm(formName, overrides, savedDays = []) {
  const context = { formatter, today: TODAY, savedDays };
  return FORM_SCHEMAS[formName].validate({ ...VALID_VALUES[formName], ...overrides }, { context });
}

test.each([
  ['company', 'name', '  Alder Lane ', 'Alder Lane'],
  ['company', 'name', 'Al\0der\uD800', 'Alder'],
  ['company', 'currency', ' eur ', 'EUR'],
  ['company', 'defaultHourlyCost', '', null],
  ['company', 'defaultHourlyCost', '18,75', '18.75'],
  ['company', 'weeksPerYear', '52', 52],
  ['audit', 'respondentRole', ' ', null],
  ['newProblem', 'why', '', ''],
  ['newProblem', 'minutesEach', '0.5', '0.5'],
  ['newProblem', 'minutesEach', '1440', '1440'],
  ['newProblem', 'minutesEach', null, null],
  ['newProblem', 'people', '10,000', 10_000],
  ['newProblem', 'hourlyCost', '', null],
  ['newProblem', 'risk', null, null],
  ['entry', 'hours', '0', '0'],
  ['entry', 'hours', null, null],
  ['improvement', 'current', { hours: ' ', date: TODAY }, { date: TODAY }],
])('%s.%s converts %j to %j', (formName, field, input, expected) => {
  const { value, error } = validateForm(formName, { [field]: input });
  expect(error).toBeUndefined();
  expect(value[field]).toEqual(expected);
});

test.each([
  ['company', 'name', '   ', 'company name cannot be blank'],
  ['company', 'currency', '£', 'currency code must be three letters, such as GBP'],
  ['company', 'defaultHourlyCost', '0', 'hourly cost must be more than 0'],
  ['company', 'weeksPerYear', '0', 'working weeks must be at least 1'],
  ['company', 'weeksPerYear', '53', 'working weeks must be at most 52'],
  ['company', 'weeksPerYear', '46.5', 'working weeks must be a whole number'],
  ['audit', 'date', '2027-02-30', 'date must be a real day, as YYYY-MM-DD'],
  ['newProblem', 'title', '', 'title cannot be blank'],
  ['newProblem', 'freqCount', '0', 'how often must be more than 0'],
  ['newProblem', 'freqUnit', null, 'Choose a day, a week, a month or a year'],
  ['newProblem', 'minutesEach', '', "Type a number, or choose “I don't know”"],
  ['newProblem', 'minutesEach', '1440.0001', 'minutes must be at most 1,440'],
  ['newProblem', 'people', '10001', 'people must be at most 10,000'],
  ['newProblem', 'people', '1.5', 'people must be a whole number'],
  ['newProblem', 'effort', '', "Choose 1 to 5, or “I don't know”"],
  ['newProblem', 'effort', '6', 'effort must be at most 5'],
  ['entry', 'hours', '-1', 'The number cannot be negative'],
  ['entry', 'date', '2027-01-08', 'The date cannot be in the future'],
  ['improvement', 'problemId', '', 'Choose the problem that this fixes'],
  [
    'improvement',
    'confirmed',
    { hours: '4', date: '2027-01-08' },
    'The date cannot be in the future',
  ],
])('%s.%s rejects %j', (formName, field, input, expectedMessage) => {
  expect(validateForm(formName, { [field]: input }).error.message).toBe(expectedMessage);
});

describe.each([
  ['company', 'name', 80],
  ['newProblem', 'title', 120],
  ['newProblem', 'why', 2000],
])('%s.%s, limited to %i characters,', (formName, field, maxLength) => {
  test('counts an emoji as one character', () => {
    expect(validateForm(formName, { [field]: '📦'.repeat(maxLength) }).error).toBeUndefined();
  });

  test.each(['a', '📦'])('rejects one "%s" too many', (character) => {
    const { error } = validateForm(formName, { [field]: character.repeat(maxLength + 1) });
    expect(error.message).toContain(`at most ${formatter.formatExact(maxLength)} characters`);
  });
});

test('an unknown frequency drops its unit', () => {
  expect(
    validateForm('newProblem', { freqCount: null, freqUnit: 'day' }).value.freqUnit,
  ).toBeNull();
});

test('a saved date stays valid when it is after today', () => {
  expect(validateForm('entry', { date: '2027-01-08' }, ['2027-01-08']).error).toBeUndefined();
});
