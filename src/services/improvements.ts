import { deriveStoredFigures, isFigureChanged } from '../lib/improvements/history';
import { FIGURE_NAMES, type ImprovementInput } from '../lib/model';
import {
  deleteInDependencyOrder,
  getRequiredRow,
  type Transaction,
  updateRow,
} from '../storage/storage';
import type { Day } from '../utils/dates';
import { appendEntry, listEntries, type RecordResult } from './history';
import type { Services } from './services';

export interface ImprovementSaveResult extends RecordResult {
  improvementId: string;
}

async function appendChangedFigures(
  services: Services,
  transaction: Transaction,
  improvementId: string,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const entries = await listEntries(transaction, improvementId);
  let isBackdated = false;
  for (const figure of FIGURE_NAMES) {
    const { hours, date } = input[figure];
    if (hours === undefined || !isFigureChanged(entries, figure, { hours, date })) continue;
    const newEntry = { improvementId, figure, hours, date, note: null };
    const result = await appendEntry(services, transaction, newEntry);
    isBackdated ||= result.isBackdated;
  }
  return { improvementId, isBackdated };
}

export function createImprovement(
  services: Services,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const { problemId, description, notes } = input;
  return services.storage.runTransaction(async (transaction) => {
    const id = services.createId();
    const createdAt = services.getNow().toISOString();
    await transaction.saveRows('improvements', [
      {
        id,
        problemId,
        description,
        ...deriveStoredFigures([]),
        notes,
        nextCheckAt: null,
        createdAt,
      },
    ]);
    return appendChangedFigures(services, transaction, id, input);
  });
}

/** Adds a history entry for each figure that changed, and none for a blank or unchanged figure. */
export function updateImprovement(
  services: Services,
  improvementId: string,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const { problemId, description, notes } = input;
  return services.storage.runTransaction(async (transaction) => {
    await updateRow(transaction, 'improvements', improvementId, { problemId, description, notes });
    return appendChangedFigures(services, transaction, improvementId, input);
  });
}

export function scheduleNextCheck(
  services: Services,
  improvementId: string,
  nextCheckAt: Day | null,
): Promise<void> {
  return services.storage.runTransaction((transaction) =>
    updateRow(transaction, 'improvements', improvementId, { nextCheckAt }),
  );
}

export function deleteImprovement(services: Services, improvementId: string): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    await deleteInDependencyOrder(transaction, {
      improvements: [await getRequiredRow(transaction, 'improvements', improvementId)],
      improvementEntries: await listEntries(transaction, improvementId),
    });
  });
}
