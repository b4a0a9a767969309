import type { Day } from '../../utils/dates';
import { compareStrings } from '../../utils/text';
import type { EntryInput, FigureInput, FigureName, Improvement, ImprovementEntry } from '../model';

export type StoredFigures = Pick<
  Improvement,
  'estimatedHours' | 'confirmedHours' | 'confirmedAt' | 'currentHours' | 'currentAt'
>;

type Entries = readonly ImprovementEntry[];

function compareByRecordedAt(a: ImprovementEntry, b: ImprovementEntry): number {
  return compareStrings(a.recordedAt, b.recordedAt) || compareStrings(a.id, b.id);
}

export function compareByDate(a: ImprovementEntry, b: ImprovementEntry): number {
  return compareStrings(a.date, b.date) || compareByRecordedAt(a, b);
}

/** Returns the entries for `figure` in ascending precedence: the last one sets the stored figure. */
export function listFigureEntries(entries: Entries, figure: FigureName): ImprovementEntry[] {
  return entries
    .filter((entry) => entry.figure === figure)
    .sort(figure === 'current' ? compareByDate : compareByRecordedAt);
}

/** Returns the entry that sets the stored value of `figure`. */
export function findEffectiveEntry(entries: Entries, figure: FigureName): ImprovementEntry | null {
  return listFigureEntries(entries, figure).at(-1) ?? null;
}

function getStoredDate(entry: ImprovementEntry | null): Day | null {
  return entry === null || entry.hours === null ? null : entry.date;
}

/** `entries` is the complete history of one improvement. */
export function deriveStoredFigures(entries: Entries): StoredFigures {
  const confirmed = findEffectiveEntry(entries, 'confirmed');
  const current = findEffectiveEntry(entries, 'current');
  return {
    estimatedHours: findEffectiveEntry(entries, 'estimated')?.hours ?? null,
    confirmedHours: confirmed?.hours ?? null,
    confirmedAt: getStoredDate(confirmed),
    currentHours: current?.hours ?? null,
    currentAt: getStoredDate(current),
  };
}

/** Estimates and "I don't know" entries are dated automatically, on the day they are entered. */
export function hasEditableDate(figure: FigureName, hours: string | null): boolean {
  return figure !== 'estimated' && hours !== null;
}

/**
 * Returns `entry` with `input` applied. `recordedAt` is kept, because it breaks ties. A correction to
 * "I don't know" also keeps `date`, so that an old check cannot displace a newer one.
 */
export function applyCorrection(entry: ImprovementEntry, input: EntryInput): ImprovementEntry {
  const date = hasEditableDate(entry.figure, input.hours) ? input.date : entry.date;
  return { ...entry, ...input, date };
}

/** False for a blank `input`, and for one that equals the effective entry of `figure`. */
export function isFigureChanged(entries: Entries, figure: FigureName, input: FigureInput): boolean {
  if (input.hours === undefined) return false;
  const effectiveEntry = findEffectiveEntry(entries, figure);
  if (effectiveEntry === null || effectiveEntry.hours !== input.hours) return true;
  return hasEditableDate(figure, input.hours) && effectiveEntry.date !== input.date;
}
