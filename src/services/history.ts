import {
  applyCorrection,
  deriveStoredFigures,
  findEffectiveEntry,
  hasEditableDate,
} from '../lib/improvements/history';
import { isCheckDue } from '../lib/improvements/status';
import type { EntryInput, FigureName, Improvement, ImprovementEntry } from '../lib/model';
import { getRequiredRow, type Reader, type Transaction, updateRow } from '../storage/storage';
import { type Day, getNextInstant, toLocalDay } from '../utils/dates';
import type { Services } from './services';

export interface NewEntry extends EntryInput {
  improvementId: string;
  figure: FigureName;
}

export interface RecordResult {
  /** True if a check joined the history without becoming the current figure. */
  isBackdated: boolean;
}

export async function listEntries(
  reader: Reader,
  improvementId: string,
): Promise<ImprovementEntry[]> {
  const allEntries = await reader.listRows('improvementEntries');
  return allEntries.filter((entry) => entry.improvementId === improvementId);
}

/** Call this in the same transaction as a correction or a deletion of an entry. */
async function syncStoredFigures(transaction: Transaction, improvementId: string): Promise<void> {
  const figures = deriveStoredFigures(await listEntries(transaction, improvementId));
  await updateRow(transaction, 'improvements', improvementId, figures);
}

async function createEntries(
  services: Services,
  reader: Reader,
  newEntries: readonly NewEntry[],
): Promise<ImprovementEntry[]> {
  const now = services.getNow();
  const instants = (await reader.listRows('improvementEntries')).map(
    ({ recordedAt }) => recordedAt,
  );
  const entries: ImprovementEntry[] = [];
  for (const { improvementId, figure, hours, date, note } of newEntries) {
    const recordedAt = getNextInstant(now, instants);
    instants.push(recordedAt);
    entries.push({
      id: services.createId(),
      improvementId,
      figure,
      hours,
      date: hasEditableDate(figure, hours) ? date : toLocalDay(now),
      note,
      recordedAt,
    });
  }
  return entries;
}

/**
 * Saves `improvement` with `newEntries` added to its history, inside `transaction`.
 * A check that becomes the current figure clears a due check. `nextCheckAt` schedules a new one.
 */
export async function saveWithNewEntries(
  services: Services,
  transaction: Transaction,
  improvement: Improvement,
  newEntries: readonly NewEntry[],
  nextCheckAt?: Day,
): Promise<RecordResult> {
  const addedEntries = await createEntries(services, transaction, newEntries);
  const history = [...(await listEntries(transaction, improvement.id)), ...addedEntries];
  const currentEntry = findEffectiveEntry(history, 'current');
  const hasNewCheck = addedEntries.some(({ figure }) => figure === 'current');
  const isCheckCurrent = addedEntries.some((entry) => entry === currentEntry);
  const clearsDueCheck = isCheckCurrent && isCheckDue(improvement, toLocalDay(services.getNow()));

  await transaction.saveRows('improvements', [
    {
      ...improvement,
      ...deriveStoredFigures(history),
      nextCheckAt: nextCheckAt ?? (clearsDueCheck ? null : improvement.nextCheckAt),
    },
  ]);
  await transaction.saveRows('improvementEntries', addedEntries);
  return { isBackdated: hasNewCheck && !isCheckCurrent };
}

/** If `nextCheckAt` is given, it is scheduled in the same transaction. */
export function recordEntry(
  services: Services,
  newEntry: NewEntry,
  nextCheckAt?: Day,
): Promise<RecordResult> {
  return services.storage.runTransaction(async (transaction) => {
    const improvement = await getRequiredRow(transaction, 'improvements', newEntry.improvementId);
    return saveWithNewEntries(services, transaction, improvement, [newEntry], nextCheckAt);
  });
}

export function correctEntry(
  services: Services,
  entryId: string,
  input: EntryInput,
): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const entry = await getRequiredRow(transaction, 'improvementEntries', entryId);
    await transaction.saveRows('improvementEntries', [applyCorrection(entry, input)]);
    await syncStoredFigures(transaction, entry.improvementId);
  });
}

export function deleteEntry(services: Services, entryId: string): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const entry = await getRequiredRow(transaction, 'improvementEntries', entryId);
    await transaction.deleteRows('improvementEntries', [entryId]);
    await syncStoredFigures(transaction, entry.improvementId);
  });
}
