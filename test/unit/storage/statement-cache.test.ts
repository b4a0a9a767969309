import {
  createCachingExecutor,
  MAX_CACHED_PARAMETER_LENGTH,
} from '../../../src/storage/sqlite/statement-cache';

let statement;
let prepareAsync;
let executeSql;

beforeEach(() => {
  statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
  prepareAsync = jest.fn(async () => statement);
  executeSql = createCachingExecutor({ prepareAsync });
});

test('prepares each distinct statement once', async () => {
  for (const sql of ['first', 'second', 'first']) await executeSql(sql, '[]');
  expect(prepareAsync.mock.calls).toEqual([['first'], ['second']]);
});

test('finalizes a statement after a large parameter', async () => {
  await executeSql('first', 'x'.repeat(MAX_CACHED_PARAMETER_LENGTH + 1));
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

describe('a statement that fails', () => {
  beforeEach(async () => {
    statement.executeAsync.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(executeSql('first', '[]')).rejects.toThrow('SQLITE_FULL');
  });

  test('is finalized', () => {
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test('is prepared again on its next use', async () => {
    await executeSql('first', '[]');
    expect(prepareAsync).toHaveBeenCalledTimes(2);
  });
});
