import type { Day } from '../utils/dates';

/** 40 code points of up to 4 bytes each keep a name within the usual limit of 255 bytes. */
const MAX_COMPANY_SLUG_LENGTH = 40;

/** Keeps only the letters and digits of `companyName`, so the result cannot contain a path. */
export function buildFileName(
  contentName: 'report' | 'backup',
  companyName: string,
  day: Day,
  extension: string,
): string {
  const words = companyName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const companySlug = Array.from(words.join('-')).slice(0, MAX_COMPANY_SLUG_LENGTH).join('');
  return `Hourmend-${contentName}-${companySlug}-${day}.${extension}`.replace(/-+/g, '-');
}
