import { deriveStoredFigures, isFigureChanged } from '../lib/improvements/history';
import { FIGURE_NAMES, type Improvement, type ImprovementInput } from '../lib/model';
import {
  deleteInDependencyOrder,
  getRequiredRow,
  type Transaction,
  updateRow,
} from '../storage/storage';
import type { Day } from '../utils/dates';
import { listEntries, type RecordResult, saveWithNewEntries } from './history';
import type { Services } from './services';

export interface ImprovementSaveResult extends RecordResult {
  improvementId: string;
}

/** Adds a history entry for each figure that changed, and none for a blank or unchanged figure. */
async function saveWithChangedFigures(
  services: Services,
  transaction: Transaction,
  improvement: Improvement,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const improvementId = improvement.id;
  const entries = await listEntries(transaction, improvementId);
  const newEntries = FIGURE_NAMES.flatMap((figure) => {
    const { hours, date } = input[figure];
    if (hours === undefined || !isFigureChanged(entries, figure, { hours, date })) return [];
    return [{ improvementId, figure, hours, date, note: null }];
  });
  const result = await saveWithNewEntries(services, transaction, improvement, newEntries);
  return { improvementId, ...result };
}

export function createImprovement(
  services: Services,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const { problemId, description, notes } = input;
  const improvement = {
    id: services.createId(),
    problemId,
    description,
    ...deriveStoredFigures([]),
    notes,
    nextCheckAt: null,
    createdAt: services.getNow().toISOString(),
  };
  return services.storage.runTransaction((transaction) =>
    saveWithChangedFigures(services, transaction, improvement, input),
  );
}

export function updateImprovement(
  services: Services,
  improvementId: string,
  input: ImprovementInput,
): Promise<ImprovementSaveResult> {
  const { problemId, description, notes } = input;
  return services.storage.runTransaction(async (transaction) => {
    const stored = await getRequiredRow(transaction, 'improvements', improvementId);
    return saveWithChangedFigures(
      services,
      transaction,
      { ...stored, problemId, description, notes },
      input,
    );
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
