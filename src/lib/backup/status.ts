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
  const ageInDays = countDaysBetween(toLocalDay(new Date(lastBackupAt ?? createdAt)), today);
  const newProblemCount = snapshot.problems.filter(
    (problem) => lastBackupAt === null || problem.createdAt > lastBackupAt,
  ).length;

  const sentences: string[] = [];
  if (ageInDays >= BACKUP_WARNING_AGE_IN_DAYS) {
    sentences.push(`No backup for ${formatter.formatCount(ageInDays, 'day')}.`);
  }
  if (newProblemCount > 0) {
    const subject = formatter.formatCount(newProblemCount, 'problem has', 'problems have');
    sentences.push(`${subject} never been backed up.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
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
