import { getUnorderedPairKey } from '../../src/lib/duplicates/detection';
import { createQueuedReader, getRowKey, TABLE_NAMES } from '../../src/storage/storage';
import { createRecord } from '../../src/utils/collections';
import { createSerialQueue } from '../../src/utils/queue';

/** [table, column, referenced table], as in the SQL schema. */
const FOREIGN_KEYS = [
  ['conversations', 'auditId', 'audits'],
  ['conversations', 'kindCode', 'frictionKinds'],
  ['problems', 'auditId', 'audits'],
  ['problems', 'kindCode', 'frictionKinds'],
  ['duplicatePairs', 'problemAId', 'problems'],
  ['duplicatePairs', 'problemBId', 'problems'],
  ['improvements', 'problemId', 'problems'],
  ['improvementEntries', 'improvementId', 'improvements'],
];

function cloneValue(value) {
  return JSON.parse(JSON.stringify(value));
}

function assertConstraints(tables) {
  for (const [table, column, referencedTable] of FOREIGN_KEYS) {
    for (const row of tables[table].values()) {
      if (!tables[referencedTable].has(row[column])) {
        throw new Error(`Foreign key violation: ${table}.${column} is "${row[column]}"`);
      }
    }
  }
  const pairs = [...tables.duplicatePairs.values()];
  const pairKeys = new Set(
    pairs.map((pair) => getUnorderedPairKey(pair.problemAId, pair.problemBId)),
  );
  if (pairKeys.size !== pairs.length)
    throw new Error('Unique constraint violation: duplicatePairs');
}

function createReader(getTables) {
  const listRows = (table) => cloneValue([...getTables()[table].values()]);
  return {
    getRow: async (table, key) => cloneValue(getTables()[table].get(key) ?? null),
    listRows: async (table) => listRows(table),
    readSnapshot: async () => createRecord(TABLE_NAMES, listRows),
  };
}

/** An in-memory implementation of the Storage interface, with injectable write failures. */
export function createMemoryStorage() {
  let committedTables = createRecord(TABLE_NAMES, () => new Map());
  let writesUntilFailure = Infinity;
  let writeCount = 0;
  const enqueue = createSerialQueue();

  function createTransaction(tables) {
    function applyWrite(write) {
      writeCount++;
      if (writesUntilFailure-- === 0) throw new Error('Injected write failure');
      write();
      assertConstraints(tables);
    }
    return {
      ...createReader(() => tables),
      saveRows: async (table, rows) =>
        applyWrite(() =>
          rows.forEach((row) => tables[table].set(getRowKey(table, row), cloneValue(row))),
        ),
      deleteRows: async (table, keys) =>
        applyWrite(() => keys.forEach((key) => tables[table].delete(key))),
    };
  }

  return {
    ...createQueuedReader(
      createReader(() => committedTables),
      enqueue,
    ),
    runTransaction: (work) =>
      enqueue(async () => {
        const tables = createRecord(TABLE_NAMES, (table) => new Map(committedTables[table]));
        const result = await work(createTransaction(tables));
        committedTables = tables;
        return result;
      }),
    /** Makes one write throw, after `successfulWriteCount` more writes have succeeded. */
    failNextWrite(successfulWriteCount = 0) {
      writesUntilFailure = successfulWriteCount;
    },
    getWriteCount: () => writeCount,
  };
}
