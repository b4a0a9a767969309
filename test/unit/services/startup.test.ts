import kinds from '../../../assets/friction-kinds.json';
import { eraseAllData } from '../../../src/services/company';
import { buildSnapshot } from '../../support/builders';
import { createEmptyServices, createRestoredServices } from '../../support/test-services';

test('the first launch seeds the friction kinds', async () => {
  const { database } = await createEmptyServices();
  expect(await database.listRows('frictionKinds')).toEqual(kinds);
});

test('a later launch writes nothing', async () => {
  const { database } = await createEmptyServices();
  const writeCountBefore = database.getWriteCount();
  await createEmptyServices(database);
  expect(database.getWriteCount()).toBe(writeCountBefore);
});

test('a launch refreshes kinds that differ from the bundled file', async () => {
  const { database } = await createRestoredServices();
  await database.runTransaction((transaction) =>
    transaction.saveRows('frictionKinds', [{ ...kinds[0], questions: [] }]),
  );
  await createEmptyServices(database);
  expect(await database.listRows('frictionKinds')).toEqual(kinds);
});

test('an erase keeps only the friction kinds', async () => {
  const services = await createRestoredServices();
  await eraseAllData(services);
  expect(await services.database.readSnapshot()).toEqual(
    buildSnapshot({ frictionKinds: kinds, companies: [], audits: [] }),
  );
});

test('an erase deletes the cached files', async () => {
  const services = await createRestoredServices();
  await eraseAllData(services);
  expect(services.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});
