import { detectDuplicates } from '../lib/duplicates/detection';
import type { PairState } from '../lib/model';
import { getCompany } from '../lib/snapshot';
import { getRequiredRow, type Transaction } from '../storage/storage';
import type { Services } from './services';

/**
 * Runs duplicate detection inside `transaction`, and returns the number of new pairs.
 * If `changedProblemId` is omitted, it examines every problem.
 */
export async function refreshDuplicatePairs(
  services: Services,
  transaction: Transaction,
  changedProblemId?: string,
): Promise<number> {
  const snapshot = await transaction.readSnapshot();
  const changedIds = changedProblemId ? [changedProblemId] : snapshot.problems.map(({ id }) => id);
  const { created, updated, withdrawn } = detectDuplicates({
    problems: snapshot.problems,
    pairs: snapshot.duplicatePairs,
    settings: getCompany(snapshot),
    changedProblemIds: new Set(changedIds),
    createId: services.createId,
  });
  const withdrawnIds = withdrawn.map(({ id }) => id);
  await transaction.deleteRows('duplicatePairs', withdrawnIds);
  await transaction.saveRows('duplicatePairs', [...updated, ...created]);
  return created.length;
}

/** A `state` of "open" reopens the pair, which is then withdrawn if it no longer matches. */
export function setPairState(services: Services, pairId: string, state: PairState): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const pair = await getRequiredRow(transaction, 'duplicatePairs', pairId);
    const decidedAt = state === 'open' ? null : services.getNow().toISOString();
    await transaction.saveRows('duplicatePairs', [{ ...pair, state, decidedAt }]);
    if (state === 'open') await refreshDuplicatePairs(services, transaction, pair.problemAId);
  });
}
