import {
  applyCorrection,
  deriveStoredFigures,
  findEffectiveEntry,
  hasEditableDate,
} from '../lib/improvements/history';
import { isCheckDue } from '../lib/improvements/status';
import type { EntryInput, FigureName, ImprovementEntry } from '../lib/model';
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

/** Every change to an improvement's history calls this in the same transaction. */
async function syncStoredFigures(transaction: Transaction, improvementId: string): Promise<void> {
  const figures = deriveStoredFigures(await listEntries(transaction, improvementId));
  await updateRow(transaction, 'improvements', improvementId, figures);
}

async function clearDueCheck(
  transaction: Transaction,
  improvementId: string,
  today: Day,
): Promise<void> {
  const improvement = await getRequiredRow(transaction, 'improvements', improvementId);
  if (isCheckDue(improvement, today)) {
    await transaction.saveRows('improvements', [{ ...improvement, nextCheckAt: null }]);
  }
}

/** Adds a history entry inside `transaction`. A check that becomes current clears a due check. */
export async function appendEntry(
  services: Services,
  transaction: Transaction,
  { improvementId, figure, hours, date, note }: NewEntry,
): Promise<RecordResult> {
  const now = services.getNow();
  const today = toLocalDay(now);
  const allEntries = await transaction.listRows('improvementEntries');
  const existingInstants = allEntries.map(({ recordedAt }) => recordedAt);
  const entry: ImprovementEntry = {
    id: services.createId(),
    improvementId,
    figure,
    hours,
    date: hasEditableDate(figure, hours) ? date : today,
    note,
    recordedAt: getNextInstant(now, existingInstants),
  };
  await transaction.saveRows('improvementEntries', [entry]);
  await syncStoredFigures(transaction, improvementId);

  const effectiveEntry = findEffectiveEntry(await listEntries(transaction, improvementId), figure);
  const isBackdated = effectiveEntry?.id !== entry.id;
  if (figure === 'current' && !isBackdated) await clearDueCheck(transaction, improvementId, today);
  return { isBackdated };
}

/** If `nextCheckAt` is given, it is scheduled in the same transaction. */
export function recordEntry(
  services: Services,
  newEntry: NewEntry,
  nextCheckAt?: Day,
): Promise<RecordResult> {
  return services.storage.runTransaction(async (transaction) => {
    const result = await appendEntry(services, transaction, newEntry);
    if (nextCheckAt) {
      await updateRow(transaction, 'improvements', newEntry.improvementId, { nextCheckAt });
    }
    return result;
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
