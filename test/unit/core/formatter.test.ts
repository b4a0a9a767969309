import { Decimal } from '../../../src/lib/decimal';
import { createFormatter } from '../../../src/lib/formatter';
import { BRITISH_LOCALE, formatter, GERMAN_LOCALE } from '../../support/builders';

test.each([
  ['GBP', '£1,234.57', BRITISH_LOCALE],
  ['JPY', 'JP¥1,235', BRITISH_LOCALE],
  ['KWD', 'KWD\u00A01,234.568', BRITISH_LOCALE],
  ['ZZZ', 'ZZZ\u00A01,234.57', BRITISH_LOCALE],
  ['EUR', '1.234,57\u00A0€', GERMAN_LOCALE],
])('%s is formatted as %s', (currency, expected, locale) => {
  expect(createFormatter(locale, currency).formatMoney(new Decimal('1234.5675'))).toBe(expected);
});

test('money keeps digits that a float would lose', () => {
  expect(formatter.formatMoney(new Decimal('12345678901234567890.125'))).toBe(
    '£12,345,678,901,234,567,890.13',
  );
});

test('a typed figure is not rounded', () => {
  expect(formatter.formatExact('1234.5678')).toBe('1,234.5678');
});

test('a typed rate is not rounded to the currency decimals', () => {
  expect(formatter.formatRate('18.7555')).toBe('£18.7555 an hour');
});

test('a calculated figure is rounded half up', () => {
  expect(formatter.formatRounded(new Decimal('0.25'))).toBe('0.3');
});

test.each([
  ['en-GB', '7 Jan 2027'],
  ['en-US', 'Jan 7, 2027'],
  ['de-DE', '7. Jan. 2027'],
  ['fi-FI', '7. tammikuuta 2027'],
])('a day in %s has its month in letters', (languageTag, expected) => {
  expect(createFormatter({ ...BRITISH_LOCALE, languageTag }).formatDay('2027-01-07')).toBe(
    expected,
  );
});
