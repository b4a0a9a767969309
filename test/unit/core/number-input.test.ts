import * as fc from 'fast-check';

import { createFormatter } from '../../../src/lib/formatter';
import { parseNumberInput, tryParseDecimalInput } from '../../../src/lib/number-input';
import { createDecimalArbitrary } from '../../support/arbitraries';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../support/builders';

function parseDecimal(input, decimalSeparator = '.') {
  return parseNumberInput(input, { decimalSeparator, isInteger: false });
}

describe.each([BRITISH_LOCALE, GERMAN_LOCALE])('in $languageTag', (locale) => {
  const { decimalSeparator } = locale;

  test.each([
    ['4.5', '4.5'],
    ['4,5', '4.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['  7 ', '7'],
    ['1 200', '1200'],
    ['1\u202F200,5', '1200.5'],
    ['1’200.5', '1200.5'],
    ['1,234.5', '1234.5'],
    ['1.234,5', '1234.5'],
    ['1,234,567', '1234567'],
    ['12,34,567', '1234567'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['007.50', '7.5'],
    ['٤٫٥', '4.5'],
    ['４５', '45'],
    ['999999999.9999', '999999999.9999'],
  ])('"%s" is read as %s', (input, expected) => {
    expect(parseDecimal(input, decimalSeparator)).toBe(expected);
  });

  test.each(['1,499', '1.499'])('"%s" groups thousands in an integer field', (input) => {
    expect(parseNumberInput(input, { decimalSeparator, isInteger: true })).toBe('1499');
  });

  test('property: a saved value is unchanged after being reopened and saved again', () => {
    const { formatInput } = createFormatter(locale);
    fc.assert(
      fc.property(createDecimalArbitrary(), (value) => {
        expect(parseDecimal(formatInput(value), decimalSeparator)).toBe(value);
      }),
      { examples: [['1.499'], ['1499']] },
    );
  });
});

test.each([
  ['1.499', '.'],
  ['1,499', ','],
])('"%s" is a fraction where "%s" is the decimal separator', (input, decimalSeparator) => {
  expect(parseDecimal(input, decimalSeparator)).toBe('1.499');
});

test.each([
  ['1,499', '.', 'Type 1499 or 1.499'],
  ['1.499', ',', 'Type 1499 or 1,499'],
])('"%s" is ambiguous where "%s" is the decimal separator', (input, decimalSeparator, message) => {
  expect(() => parseDecimal(input, decimalSeparator)).toThrow(message);
});

test.each([
  ['1e3', 'without “e”'],
  ['0x10', 'without “x”'],
  ['NaN', 'without “NaN”'],
  ['5 min', 'without “min”'],
  ['£18', 'without “£”'],
  ['5²', 'without “²”'],
  ['-5', 'cannot be negative'],
  ['.', 'Type a number'],
  ['1 2', 'in the wrong place'],
  ['1.2.3', 'in the wrong place'],
  ['1,23.4', 'in the wrong place'],
  ['1234567890', 'at most 9 digits before'],
  ['1.23456', 'at most 4 digits after'],
])('"%s" is rejected with "%s"', (input, message) => {
  expect(() => parseDecimal(input)).toThrow(message);
});

test('property: any text is either rejected or converted to a canonical decimal', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0019., -e') }), (input) => {
      expect(tryParseDecimalInput(input, '.') ?? 'rejected').toMatch(
        /^(rejected|(0|[1-9]\d{0,8})(\.\d{0,3}[1-9])?)$/,
      );
    }),
    { numRuns: 2000 },
  );
});
