import type { ConversationId, Snapshot, TableRows } from '../lib/model';
import type { Enqueue } from '../utils/queue';

export type TableName = keyof TableRows;

export interface Reader {
  getRow<Table extends TableName>(table: Table, key: string): Promise<TableRows[Table] | null>;
  /** Returns rows in insertion order. */
  listRows<Table extends TableName>(table: Table): Promise<readonly TableRows[Table][]>;
  /** Lists the rows of every table in one read. */
  readSnapshot(): Promise<Snapshot>;
}

/** A write that would violate a foreign key rejects. Deletes do not cascade. */
export interface Transaction extends Reader {
  /** Inserts each row, or replaces the row that has the same key. */
  saveRows<Table extends TableName>(table: Table, rows: readonly TableRows[Table][]): Promise<void>;
  deleteRows(table: TableName, keys: readonly string[]): Promise<void>;
}

/** Reads and transactions run one at a time, in call order. */
export interface Storage extends Reader {
  /** Commits if `work` resolves and rolls back if it rejects. `work` must use only its argument. */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** In dependency order: a table references only the tables before it. */
export const KEY_COLUMNS: { [Table in TableName]: readonly (keyof TableRows[Table] & string)[] } = {
  frictionKinds: ['code'],
  companies: ['id'],
  audits: ['id'],
  conversations: ['auditId', 'kindCode'],
  problems: ['id'],
  duplicatePairs: ['id'],
  improvements: ['id'],
  improvementEntries: ['id'],
};

export const TABLE_NAMES = Object.keys(KEY_COLUMNS) as TableName[];

/** Joins the columns of a composite key. */
export const KEY_SEPARATOR = '/';

export function getRowKey<Table extends TableName>(
  table: Table,
  row: Partial<TableRows[Table]>,
): string {
  if ('id' in row) return String(row.id);
  return KEY_COLUMNS[table].map((column) => row[column]).join(KEY_SEPARATOR);
}

export function getConversationKey({ auditId, kindCode }: ConversationId): string {
  return getRowKey('conversations', { auditId, kindCode });
}

export function createQueuedReader(reader: Reader, enqueue: Enqueue): Reader {
  return {
    getRow: (table, key) => enqueue(() => reader.getRow(table, key)),
    listRows: (table) => enqueue(() => reader.listRows(table)),
    readSnapshot: () => enqueue(() => reader.readSnapshot()),
  };
}

export async function getRequiredRow<Table extends TableName>(
  reader: Reader,
  table: Table,
  key: string,
): Promise<TableRows[Table]> {
  const row = await reader.getRow(table, key);
  if (row === null) throw new Error(`Table "${table}" has no row with key "${key}"`);
  return row;
}

export async function updateRow<Table extends TableName>(
  transaction: Transaction,
  table: Table,
  key: string,
  changes: Partial<TableRows[Table]>,
): Promise<void> {
  const row = await getRequiredRow(transaction, table, key);
  await transaction.saveRows(table, [{ ...row, ...changes }]);
}

/** Deletes the given rows of each table, referencing rows before the rows that they reference. */
export async function deleteInDependencyOrder(
  transaction: Transaction,
  rowsByTable: Partial<Snapshot>,
): Promise<void> {
  for (const table of [...TABLE_NAMES].reverse()) {
    const keys = (rowsByTable[table] ?? []).map((row) => getRowKey(table, row));
    await transaction.deleteRows(table, keys);
  }
}
