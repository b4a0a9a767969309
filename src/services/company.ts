import type { CompanyInput } from '../lib/model';
import { deleteInDependencyOrder, type Transaction } from '../storage/storage';
import { refreshDuplicatePairs } from './duplicates';
import type { Services } from './services';

/** Creates the single company row, or updates it. */
export function saveCompany(services: Services, input: CompanyInput): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const [existingCompany] = await transaction.listRows('companies');
    const baseFields = existingCompany ?? {
      id: services.createId(),
      lastBackupAt: null,
      createdAt: services.getNow().toISOString(),
    };
    await transaction.saveRows('companies', [{ ...baseFields, ...input }]);
    if (existingCompany && existingCompany.weeksPerYear !== input.weeksPerYear) {
      await refreshDuplicatePairs(services, transaction);
    }
  });
}

/** Deletes every row except the friction kinds. */
export async function deleteUserRows(transaction: Transaction): Promise<void> {
  const snapshot = await transaction.readSnapshot();
  await deleteInDependencyOrder(transaction, { ...snapshot, frictionKinds: [] });
}

export async function eraseAllData(services: Services): Promise<void> {
  // Files go first. If the app is killed after the commit, no export is left behind.
  services.files.deleteCachedFiles();
  await services.storage.runTransaction(deleteUserRows);
}
