import { BACKUP_WARNING_AGE_IN_DAYS } from '../../config';
import { countDaysBetween, type Day, toLocalDay } from '../../utils/dates';
import { formatEntryCount } from '../dependents';
import type { Formatter } from '../formatter';
import type { Company, Snapshot } from '../model';
import { getCompany } from '../snapshot';
import type { BackupLists } from './format';

export function describeLastBackup({ lastBackupAt }: Company, formatter: Formatter): string {
  return `Last backup: ${lastBackupAt === null ? 'never' : formatter.formatInstant(lastBackupAt)}`;
}

export function getBackupWarning(
  snapshot: Snapshot,
  today: Day,
  formatter: Formatter,
): string | null {
  const { lastBackupAt, createdAt } = getCompany(snapshot);
  if (lastBackupAt === null && snapshot.problems.length > 0) {
    return 'Not backed up yet. This phone holds the only copy.';
  }
  const ageInDays = countDaysBetween(toLocalDay(new Date(lastBackupAt ?? createdAt)), today);
  if (ageInDays < BACKUP_WARNING_AGE_IN_DAYS) return null;
  return `No backup for ${formatter.formatCount(ageInDays, 'day')}. Anything newer is only on this phone.`;
}

/** Lists the row counts that an import or an erase affects. */
export function describeContents(lists: BackupLists, formatter: Formatter): string[] {
  const items = [
    formatter.formatCount(lists.audits.length, 'audit'),
    formatter.formatCount(lists.problems.length, 'problem'),
    formatter.formatCount(lists.improvements.length, 'improvement'),
    formatEntryCount(lists.improvementEntries.length, formatter),
  ];
  const draftCount = lists.conversations.filter(({ draft }) => draft !== null).length;
  if (draftCount > 0) items.push(formatter.formatCount(draftCount, 'draft'));
  return items;
}
