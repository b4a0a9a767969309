import type { Snapshot, TableRows } from '../lib/model';
import { createSerialQueue } from '../utils/queue';
import {
  createQueuedReader,
  getRowKey,
  type Reader,
  type Storage,
  type TableName,
  type Transaction,
} from './storage';

export interface CachedStorage extends Storage {
  /** Returns the last committed state. Unchanged tables and rows keep their object identity. */
  getSnapshot(): Snapshot;
  /** Calls `listener` after each commit. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

function createSnapshotReader(getSnapshot: () => Snapshot): Reader {
  return {
    getRow: async (table, key) =>
      getSnapshot()[table].find((row) => getRowKey(table, row) === key) ?? null,
    listRows: async (table) => getSnapshot()[table],
    readSnapshot: async () => getSnapshot(),
  };
}

function mergeRows<Table extends TableName>(
  table: Table,
  existingRows: readonly TableRows[Table][],
  savedRows: readonly TableRows[Table][],
): TableRows[Table][] {
  const unmergedRows = new Map(savedRows.map((row) => [getRowKey(table, row), row]));
  const updatedRows = existingRows.map((existingRow) => {
    const key = getRowKey(table, existingRow);
    const savedRow = unmergedRows.get(key);
    if (!savedRow) return existingRow;
    unmergedRows.delete(key);
    return savedRow;
  });
  return [...updatedRows, ...unmergedRows.values()];
}

/** Applies each write to `transaction` first, and then to `pending.snapshot`. */
function createWriteThroughTransaction(
  transaction: Transaction,
  pending: { snapshot: Snapshot },
): Transaction {
  return {
    ...createSnapshotReader(() => pending.snapshot),
    async saveRows(table, rows) {
      if (rows.length === 0) return;
      await transaction.saveRows(table, rows);
      const mergedRows = mergeRows(table, pending.snapshot[table], rows);
      pending.snapshot = { ...pending.snapshot, [table]: mergedRows };
    },
    async deleteRows(table, keys) {
      if (keys.length === 0) return;
      await transaction.deleteRows(table, keys);
      const deletedKeys = new Set(keys);
      const remainingRows = pending.snapshot[table].filter(
        (row) => !deletedKeys.has(getRowKey(table, row)),
      );
      pending.snapshot = { ...pending.snapshot, [table]: remainingRows };
    },
  };
}

/**
 * Wraps `storage` in a write-through cache of every table. The cache changes only after a commit, so
 * it always equals the database, provided that nothing else writes to `storage`.
 */
export async function createCachedStorage(storage: Storage): Promise<CachedStorage> {
  let committedSnapshot = await storage.readSnapshot();
  const reader = createSnapshotReader(() => committedSnapshot);
  const listeners = new Set<() => void>();
  const enqueue = createSerialQueue();

  return {
    ...createQueuedReader(reader, enqueue),
    runTransaction: (work) =>
      enqueue(async () => {
        const pending = { snapshot: committedSnapshot };
        const result = await storage.runTransaction((transaction) =>
          work(createWriteThroughTransaction(transaction, pending)),
        );
        committedSnapshot = pending.snapshot;
        listeners.forEach((listener) => listener());
        return result;
      }),
    getSnapshot: () => committedSnapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
