import { BACKUP_APP_ID, BACKUP_SCHEMA_VERSION } from '../../config';
import type { Instant } from '../../utils/dates';
import type { Company, Snapshot } from '../model';
import { getCompany } from '../snapshot';

export type BackupLists = Omit<Snapshot, 'frictionKinds' | 'companies'>;

export interface Backup extends BackupLists {
  app: typeof BACKUP_APP_ID;
  schemaVersion: typeof BACKUP_SCHEMA_VERSION;
  exportedAt: Instant;
  company: Company;
}

const ROW_LABELS: Record<keyof BackupLists, string> = {
  audits: 'Audit',
  conversations: 'Conversation',
  problems: 'Problem',
  duplicatePairs: 'Duplicate pair',
  improvements: 'Improvement',
  improvementEntries: 'History entry',
};

/** Returns a row's location for a message, such as "Problem 4". `rowIndex` starts at 0. */
export function describeRowLocation(listName: keyof BackupLists, rowIndex: number): string {
  return `${ROW_LABELS[listName]} ${rowIndex + 1}`;
}

export function serializeBackup(snapshot: Snapshot, exportedAt: Instant): string {
  const backup: Backup = {
    app: BACKUP_APP_ID,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    company: getCompany(snapshot),
    audits: snapshot.audits,
    conversations: snapshot.conversations,
    problems: snapshot.problems,
    duplicatePairs: snapshot.duplicatePairs,
    improvements: snapshot.improvements,
    improvementEntries: snapshot.improvementEntries,
  };
  return JSON.stringify(backup, null, 1);
}
