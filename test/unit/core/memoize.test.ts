import { memoizeUntilRejected } from '../../../src/utils/memoize';

test('callers share one successful call', async () => {
  const openResource = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const getResource = memoizeUntilRejected(openResource);
  expect([await getResource(), await getResource()]).toEqual(['first', 'first']);
});

test('a rejected call is retried', async () => {
  const openResource = jest
    .fn()
    .mockRejectedValueOnce(new Error('Locked'))
    .mockResolvedValue('opened');
  const getResource = memoizeUntilRejected(openResource);
  await expect(getResource()).rejects.toThrow('Locked');
  expect(await getResource()).toBe('opened');
});
