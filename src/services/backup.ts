import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../config';
import { type Backup, serializeBackup } from '../lib/backup/format';
import { UserFacingError } from '../lib/errors';
import { buildFileName } from '../lib/file-names';
import { createFormatter } from '../lib/formatter';
import { getCompany } from '../lib/snapshot';
import { getNextInstant, type Instant, toLocalDay } from '../utils/dates';
import { deleteUserRows } from './company';
import { refreshDuplicatePairs } from './duplicates';
import { loadValidation } from './load-validation';
import type { PickedFile, Services, ShareResult } from './services';

export interface ExportResult {
  shareResult: ShareResult;
  exportedAt: Instant;
}

/** Does not set `lastBackupAt`. Call recordBackupTime once the user confirms that the file is safe. */
export async function exportBackup(services: Services): Promise<ExportResult> {
  const now = services.getNow();
  const snapshot = await services.storage.readSnapshot();
  // A problem's createdAt can be ahead of the clock. It must not appear newer than its own backup.
  const exportedAt = getNextInstant(
    now,
    snapshot.problems.map(({ createdAt }) => createdAt),
  );
  const shareResult = await services.files.shareFile({
    name: buildFileName('backup', getCompany(snapshot).name, toLocalDay(now), 'json'),
    type: 'json',
    content: serializeBackup(snapshot, exportedAt),
  });
  return { shareResult, exportedAt };
}

export function recordBackupTime(services: Services, lastBackupAt: Instant): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const company = getCompany(await transaction.readSnapshot());
    await transaction.saveRows('companies', [{ ...company, lastBackupAt }]);
  });
}

/** Validates `file` without writing anything. Throws a UserFacingError if it is not a valid backup. */
export async function readBackupFile(services: Services, file: PickedFile): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) {
    throw new UserFacingError(
      `This file is over ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup`,
    );
  }
  const { parseBackup } = await loadValidation();
  return parseBackup(await file.arrayBuffer(), createFormatter(services.locale));
}

/** Replaces all user data with `backup`, in one transaction. */
export function restoreBackup(services: Services, backup: Backup): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    await deleteUserRows(transaction);
    await transaction.saveRows('companies', [
      { ...backup.company, lastBackupAt: backup.exportedAt },
    ]);
    await transaction.saveRows('audits', backup.audits);
    await transaction.saveRows('conversations', backup.conversations);
    await transaction.saveRows('problems', backup.problems);
    await transaction.saveRows('duplicatePairs', backup.duplicatePairs);
    await transaction.saveRows('improvements', backup.improvements);
    await transaction.saveRows('improvementEntries', backup.improvementEntries);
    await refreshDuplicatePairs(services, transaction);
  });
}
