import {
  addDays,
  countDaysBetween,
  getNextInstant,
  isValidDay,
  toLocalDay,
} from '../../../src/utils/dates';

test.each(['2026-02-30', '2027-02-29', '2026-13-01', '2026-1-5', '01/02/2026', ''])(
  '"%s" is not a valid day',
  (text) => {
    expect(isValidDay(text)).toBe(false);
  },
);

test('29 February is valid in a leap year', () => {
  expect(isValidDay('2028-02-29')).toBe(true);
});

test.each([
  [new Date(2027, 0, 7, 23, 59), '2027-01-07'],
  [new Date(2027, 0, 8, 0, 1), '2027-01-08'],
])('the local day changes at local midnight (%#)', (date, expected) => {
  expect(toLocalDay(date)).toBe(expected);
});

test('addDays crosses a year end', () => {
  expect(addDays('2026-12-15', 90)).toBe('2027-03-15');
});

test('countDaysBetween is whole across a daylight-saving change', () => {
  expect(countDaysBetween('2026-10-02', '2027-01-07')).toBe(97);
});

test.each([
  ['advances', '2027-01-07T10:00:00.000Z', '2027-01-07T10:00:00.000Z'],
  ['stands still', '2027-01-07T09:00:00.000Z', '2027-01-07T09:00:00.001Z'],
  ['goes back', '2020-01-01T00:00:00.000Z', '2027-01-07T09:00:00.001Z'],
])('getNextInstant increases when the clock %s', (_, now, expected) => {
  expect(getNextInstant(new Date(now), ['2027-01-07T09:00:00.000Z'])).toBe(expected);
});
