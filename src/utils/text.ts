/** NUL truncates a string in SQLite, and an unpaired surrogate has no UTF-8 encoding. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Trims `text` and removes the characters that SQLite cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes differences of case, spacing, apostrophe style and Unicode form before a comparison. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[‘’ʼ]/g, "'").replace(/\s+/g, ' ').trim();
}

/** Compares by code unit, so the order is the same in every locale. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `items` as "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Wraps right-to-left `text` in Unicode isolates, so that it cannot reorder adjacent numbers. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Uses no-break spaces in "30 h" and "40 − 10", so that a line does not wrap inside either. */
export function preventFigureBreaks(sentence: string): string {
  return sentence.replace(/(\d) h\b/g, '$1\u00A0h').replaceAll(' − ', '\u00A0−\u00A0');
}

export function quoteText(text: string): string {
  return `“${isolateText(text)}”`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinWithDot(parts: readonly (string | null)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}
