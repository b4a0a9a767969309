import kinds from '../../../assets/friction-kinds.json';
import { createCachedStorage } from '../../../src/storage/cached-storage';
import { openSqliteStorage } from '../../../src/storage/sqlite/sqlite-storage';
import { getConversationKey } from '../../../src/storage/storage';
import { buildAudit, buildProblem } from '../../support/builders';
import { createMemoryStorage } from '../../support/memory-storage';
import { openSqlJsConnection } from '../../support/sqlite-connection';

async function openSqlite() {
  return openSqliteStorage(await openSqlJsConnection());
}

describe.each([
  ['in-memory storage', createMemoryStorage],
  ['SQLite storage', openSqlite],
  ['cached SQLite storage', async () => createCachedStorage(await openSqlite())],
])('%s', (_, openStorage) => {
  let storage;

  function saveRows(table, rows) {
    return storage.runTransaction((transaction) => transaction.saveRows(table, rows));
  }

  function deleteRows(table, keys) {
    return storage.runTransaction((transaction) => transaction.deleteRows(table, keys));
  }

  async function listAuditIds() {
    return (await storage.listRows('audits')).map(({ id }) => id);
  }

  function runFailingTransaction() {
    return storage.runTransaction(async (transaction) => {
      await transaction.saveRows('audits', [buildAudit({ id: 'uncommitted' })]);
      await transaction.deleteRows('audits', ['audit']);
      throw new Error('Expected failure');
    });
  }

  beforeEach(async () => {
    storage = await openStorage();
    await saveRows('frictionKinds', kinds);
    await saveRows('audits', [buildAudit()]);
  });

  test.each([
    ['nulls', { freqCount: null, freqUnit: null, people: null }],
    ['decimals, as text', { freqCount: '999999999.9999', minutesEach: '5' }],
    ['nested lists', { answers: [{ question: 'Why?', answer: 'Line one\nLine "two"' }] }],
    ['SQL syntax', { title: `'); DROP TABLE Problem; -- ? $1 \\` }],
    ['text that looks like JSON', { title: '{"a":1}', why: 'null' }],
    ['emoji and right-to-left text', { title: '👩‍👩‍👧 فاتورة' }],
  ])('returns a row with %s unchanged', async (_, fields) => {
    const problem = buildProblem(fields);
    await saveRows('problems', [problem]);
    expect(await storage.getRow('problems', problem.id)).toEqual(problem);
  });

  test('reads every table at once', async () => {
    expect(await storage.readSnapshot()).toMatchObject({
      frictionKinds: kinds,
      audits: [{ id: 'audit' }],
      problems: [],
    });
  });

  test('returns null for a missing key', async () => {
    expect(await storage.getRow('audits', 'missing')).toBeNull();
  });

  test('finds a row by a composite key', async () => {
    const rows = ['waiting', 'rework'].map((kindCode) => ({
      auditId: 'audit',
      kindCode,
      status: 'done',
      stepIndex: 0,
      draft: null,
    }));
    await saveRows('conversations', rows);
    expect(await storage.getRow('conversations', getConversationKey(rows[1]))).toEqual(rows[1]);
  });

  test('replaces a row that other rows reference', async () => {
    await saveRows('problems', [buildProblem()]);
    await saveRows('audits', [buildAudit({ title: 'Renamed' })]);
    expect(await storage.listRows('audits')).toMatchObject([{ title: 'Renamed' }]);
  });

  test('keeps insertion order when a row is replaced', async () => {
    await saveRows('audits', [buildAudit({ id: 'z' }), buildAudit({ id: 'a' }), buildAudit()]);
    expect(await listAuditIds()).toEqual(['audit', 'z', 'a']);
  });

  test('deletes only the given keys', async () => {
    await saveRows('audits', [buildAudit({ id: 'other' })]);
    await deleteRows('audits', ['audit', 'missing']);
    expect(await listAuditIds()).toEqual(['other']);
  });

  test('saves more values in one call than SQLite allows parameters', async () => {
    await saveRows(
      'problems',
      Array.from({ length: 3000 }, () => buildProblem()),
    );
    expect(await storage.listRows('problems')).toHaveLength(3000);
  });

  test('rejects a row whose parent is missing', async () => {
    await expect(saveRows('problems', [buildProblem({ auditId: 'missing' })])).rejects.toThrow(
      /foreign key/i,
    );
  });

  test('rejects deleting a referenced row', async () => {
    await saveRows('problems', [buildProblem()]);
    await expect(deleteRows('audits', ['audit'])).rejects.toThrow(/foreign key/i);
  });

  test('rejects a second row for the same unordered pair', async () => {
    await saveRows('problems', [buildProblem({ id: 'a' }), buildProblem({ id: 'b' })]);
    const fields = { reasons: [], state: 'open', heldBackProblemId: 'a', decidedAt: null };
    const pairs = [
      { id: 'first', problemAId: 'a', problemBId: 'b', ...fields },
      { id: 'second', problemAId: 'b', problemBId: 'a', ...fields },
    ];
    await expect(saveRows('duplicatePairs', pairs)).rejects.toThrow(/unique/i);
  });

  test('shows a transaction its own writes', async () => {
    const rows = await storage.runTransaction(async (transaction) => {
      await transaction.deleteRows('audits', ['audit']);
      return transaction.listRows('audits');
    });
    expect(rows).toEqual([]);
  });

  test('rolls back every write of a failed transaction', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('Expected failure');
    expect(await listAuditIds()).toEqual(['audit']);
  });

  test('hides uncommitted writes from a concurrent read', async () => {
    const [, read] = await Promise.allSettled([runFailingTransaction(), listAuditIds()]);
    expect(read.value).toEqual(['audit']);
  });

  test('commits a transaction that overlaps a failing one', async () => {
    await Promise.allSettled([
      runFailingTransaction(),
      saveRows('audits', [buildAudit({ id: 'committed' })]),
    ]);
    expect(await listAuditIds()).toEqual(['audit', 'committed']);
  });
});
