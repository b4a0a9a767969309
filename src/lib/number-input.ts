import { MAX_FRACTION_DIGITS, MAX_INTEGER_DIGITS } from '../config';
import { UserFacingError } from './errors';
import type { DecimalString, NumberInput } from './model';

export type DecimalSeparator = '.' | ',';

interface ParseOptions {
  decimalSeparator: DecimalSeparator;
  isInteger: boolean;
}

/** Arabic-Indic, Persian, Devanagari, Bengali and full-width digits, as phone keypads type them. */
const NON_ASCII_DIGITS =
  '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९' + '০১২৩৪৫৬৭৮৯' + '０１２３４５６７８９';
const NON_ASCII_DIGIT = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');
const ARABIC_DECIMAL_SEPARATOR = /\u066B/g;

/** Whitespace, apostrophes and the Arabic thousands separator never mark a fraction. */
const GROUP_ONLY_SEPARATORS = /[\s'’\u066C]+/g;

/** One separator after a non-zero integer and before exactly three digits, such as "1,499". */
const POSSIBLY_GROUPED = /^0*[1-9]\d*[.,]\d{3}$/;

/** Groups of three digits, or the Indian pattern "12,34,567", with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ .,])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const MAX_QUOTED_LENGTH = 12;

function normalizeCharacters(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .trim()
    .replace(NON_ASCII_DIGIT, (digit) => String(NON_ASCII_DIGITS.indexOf(digit) % 10))
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
    .replace(GROUP_ONLY_SEPARATORS, ' ');
}

function assertNumericCharacters(text: string): void {
  if (/^[-−–] ?[\d.,]/.test(text)) throw new UserFacingError('The number cannot be negative');
  const unexpectedText = /[^\d., ]+/.exec(text)?.[0].slice(0, MAX_QUOTED_LENGTH);
  if (unexpectedText) {
    throw new UserFacingError(`Type the number in digits only, without “${unexpectedText}”`);
  }
  if (!/\d/.test(text)) throw new UserFacingError('Type a number');
}

/** Returns the index of the separator that starts the fraction, or `text.length` if there is none. */
function findFractionIndex(text: string, { decimalSeparator, isInteger }: ParseOptions): number {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) return text.length;

  const separator = text.charAt(lastIndex);
  const isRepeated = text.indexOf(separator) !== lastIndex;
  if (isRepeated) return text.length;
  if (!POSSIBLY_GROUPED.test(text)) return lastIndex;
  if (isInteger) return text.length;
  if (separator === decimalSeparator) return lastIndex;

  const asInteger = text.replace(separator, '');
  const asFraction = text.replace(separator, decimalSeparator);
  throw new UserFacingError(`${text} can be read two ways. Type ${asInteger} or ${asFraction}`);
}

/**
 * Parses typed text into a canonical decimal string, without converting it to a float.
 * Throws a UserFacingError that names the cause if `input` is invalid or ambiguous.
 */
export function parseNumberInput(input: string, options: ParseOptions): DecimalString {
  const text = normalizeCharacters(input, options.decimalSeparator);
  assertNumericCharacters(text);

  const fractionIndex = findFractionIndex(text, options);
  const integerPart = text.slice(0, fractionIndex);
  const fractionPart = text.slice(fractionIndex + 1);
  const isIntegerPartValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER.test(integerPart);
  if (!isIntegerPartValid || /\D/.test(fractionPart)) {
    throw new UserFacingError('A space, comma or point is in the wrong place');
  }

  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fractionPart.replace(/0+$/, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    throw new UserFacingError(`Use at most ${MAX_INTEGER_DIGITS} digits before the decimal mark`);
  }
  if (fractionDigits.length > MAX_FRACTION_DIGITS) {
    throw new UserFacingError(`Use at most ${MAX_FRACTION_DIGITS} digits after the decimal mark`);
  }
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

/** Returns `null` instead of throwing. For feedback while the user is still typing. */
export function tryParseDecimalInput(
  input: NumberInput,
  decimalSeparator: DecimalSeparator,
): DecimalString | null {
  try {
    return input === null ? null : parseNumberInput(input, { decimalSeparator, isInteger: false });
  } catch (error) {
    if (error instanceof UserFacingError) return null;
    throw error;
  }
}
