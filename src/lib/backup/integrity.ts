import { groupByKey } from '../../utils/collections';
import { getUnorderedPairKey } from '../duplicates/detection';
import { UserFacingError } from '../errors';
import { deriveStoredFigures, type StoredFigures } from '../improvements/history';
import { type BackupLists, describeRowLocation } from './format';

type RowOf<ListName extends keyof BackupLists> = BackupLists[ListName][number];

const LISTS_WITH_IDS = [
  'audits',
  'problems',
  'duplicatePairs',
  'improvements',
  'improvementEntries',
] as const;

const STORED_FIGURE_LABELS: [keyof StoredFigures, string][] = [
  ['estimatedHours', 'estimated figure'],
  ['confirmedHours', 'confirmed figure'],
  ['confirmedAt', 'confirmed date'],
  ['currentHours', 'current figure'],
  ['currentAt', 'current date'],
];

/** Throws a UserFacingError with `cause` and the location of the first row that is not valid. */
function assertEveryRow<ListName extends keyof BackupLists>(
  backup: BackupLists,
  listName: ListName,
  cause: string,
  isValid: (row: RowOf<ListName>) => boolean,
): void {
  const rowIndex = backup[listName].findIndex((row) => !isValid(row));
  if (rowIndex !== -1) {
    throw new UserFacingError(`${describeRowLocation(listName, rowIndex)}: ${cause}`);
  }
}

function assertUniqueKeys<ListName extends keyof BackupLists>(
  backup: BackupLists,
  listName: ListName,
  cause: string,
  getKey: (row: RowOf<ListName>) => string,
): void {
  const seenKeys = new Set<string>();
  assertEveryRow(backup, listName, cause, (row) => {
    const key = getKey(row);
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}

function assertNoRepeatedRows(backup: BackupLists): void {
  for (const listName of LISTS_WITH_IDS) {
    assertUniqueKeys(backup, listName, 'its id is used more than once', (row) => row.id);
  }
  assertUniqueKeys(
    backup,
    'conversations',
    'its audit already has a conversation of this kind',
    (row) => `${row.kindCode}/${row.auditId}`,
  );
  assertUniqueKeys(backup, 'duplicatePairs', 'its two problems are already paired', (row) =>
    getUnorderedPairKey(row.problemAId, row.problemBId),
  );
}

function assertReferencesExist(backup: BackupLists): void {
  const auditIds = new Set(backup.audits.map(({ id }) => id));
  const problemIds = new Set(backup.problems.map(({ id }) => id));
  const improvementIds = new Set(backup.improvements.map(({ id }) => id));

  for (const listName of ['problems', 'conversations'] as const) {
    assertEveryRow(backup, listName, 'its audit is not in the file', (row) =>
      auditIds.has(row.auditId),
    );
  }
  assertEveryRow(
    backup,
    'duplicatePairs',
    'one of its problems is not in the file',
    (row) => problemIds.has(row.problemAId) && problemIds.has(row.problemBId),
  );
  assertEveryRow(backup, 'improvements', 'its problem is not in the file', (row) =>
    problemIds.has(row.problemId),
  );
  assertEveryRow(backup, 'improvementEntries', 'its improvement is not in the file', (row) =>
    improvementIds.has(row.improvementId),
  );
}

function assertValidPairs(backup: BackupLists): void {
  const auditIdsByProblemId = new Map(backup.problems.map(({ id, auditId }) => [id, auditId]));
  assertEveryRow(
    backup,
    'duplicatePairs',
    'its two problems must come from different audits',
    (row) => auditIdsByProblemId.get(row.problemAId) !== auditIdsByProblemId.get(row.problemBId),
  );
  assertEveryRow(backup, 'duplicatePairs', 'its held-back problem is not one of its two', (row) =>
    [row.problemAId, row.problemBId].includes(row.heldBackProblemId),
  );
}

function assertFiguresMatchHistory(backup: BackupLists): void {
  const entriesById = groupByKey(backup.improvementEntries, (entry) => entry.improvementId);
  const expectedFiguresById = new Map(
    backup.improvements.map(({ id }) => [id, deriveStoredFigures(entriesById.get(id) ?? [])]),
  );
  for (const [field, label] of STORED_FIGURE_LABELS) {
    assertEveryRow(
      backup,
      'improvements',
      `its ${label} does not match its history`,
      (row) => row[field] === expectedFiguresById.get(row.id)?.[field],
    );
  }
}

/** Checks the rules that span rows. Throws a UserFacingError for the first violation. */
export function assertBackupIntegrity(backup: BackupLists): void {
  assertNoRepeatedRows(backup);
  assertReferencesExist(backup);
  assertValidPairs(backup);
  assertFiguresMatchHistory(backup);
}
