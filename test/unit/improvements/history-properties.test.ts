import * as fc from 'fast-check';

import { FIGURE_NAMES } from '../../../src/lib/model';
import { correctEntry, deleteEntry } from '../../../src/services/history';
import { pastDayArbitrary } from '../../support/arbitraries';
import { createImprovementDriver } from '../../support/improvement-driver';

const actionArbitrary = fc.record({
  type: fc.constantFrom('record', 'record', 'form', 'correct', 'delete'),
  figure: fc.constantFrom(...FIGURE_NAMES),
  hours: fc.constantFrom(null, '0', '9', '39.96', '40', '100'),
  date: pastDayArbitrary,
  today: pastDayArbitrary,
  entryIndex: fc.nat(),
});
const actionsArbitrary = fc.array(actionArbitrary, { minLength: 3, maxLength: 20 });

async function applyAction(driver, { type, figure, hours, date, today, entryIndex }) {
  const entries = (await driver.readEntries()).filter((entry) => entry.figure === figure);
  const entry = entries[entryIndex % entries.length];
  driver.services.setToday(today);
  if (type === 'form') await driver.submitForm({ [figure]: { hours, date } });
  else if (type === 'record' || !entry) await driver.recordFigure(figure, hours, date);
  else if (type === 'correct')
    await correctEntry(driver.services, entry.id, { hours, date, note: null });
  else await deleteEntry(driver.services, entry.id);
}

async function readFigureState(driver, figure) {
  const improvement = await driver.readImprovement();
  return {
    hours: improvement[`${figure}Hours`],
    date: improvement[`${figure}At`],
    entries: (await driver.readEntries()).filter((entry) => entry.figure === figure),
  };
}

/** Restates the rule with insertion order in place of `recordedAt`. */
function findExpectedEntry(entries, figure) {
  if (figure !== 'current') return entries.at(-1);
  const latestDate = entries
    .map(({ date }) => date)
    .sort()
    .at(-1);
  return entries.filter(({ date }) => date === latestDate).at(-1);
}

test('property: an action on one figure does not change another', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => {
      const driver = await createImprovementDriver();
      for (const action of actions) {
        const otherFigures = FIGURE_NAMES.filter((figure) => figure !== action.figure);
        const readOtherStates = () =>
          Promise.all(otherFigures.map((figure) => readFigureState(driver, figure)));
        const statesBefore = await readOtherStates();
        await applyAction(driver, action);
        expect(await readOtherStates()).toEqual(statesBefore);
      }
    }),
  );
});

test('property: the stored figures always agree with the history', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => {
      const driver = await createImprovementDriver();
      for (const action of actions) {
        await applyAction(driver, action);
        const { hours, date, entries } = await readFigureState(driver, action.figure);
        const expectedEntry = findExpectedEntry(entries, action.figure);
        expect(hours).toBe(expectedEntry?.hours ?? null);
        if (action.figure !== 'estimated')
          expect(date).toBe(hours === null ? null : expectedEntry.date);
      }
    }),
  );
});

test('property: a failed write changes nothing', async () => {
  // Each of these action types makes two writes: the entry, and then the stored figure.
  const failingActionArbitrary = actionArbitrary.filter(({ type }) => type !== 'form');
  await fc.assert(
    fc.asyncProperty(
      actionsArbitrary,
      failingActionArbitrary,
      fc.nat(1),
      async (actions, failingAction, writeIndex) => {
        const driver = await createImprovementDriver();
        const { database, storage } = driver.services;
        for (const action of actions) await applyAction(driver, action);
        const snapshotBefore = await database.readSnapshot();

        database.failNextWrite(writeIndex);
        await expect(applyAction(driver, failingAction)).rejects.toThrow('Injected write failure');

        expect(await database.readSnapshot()).toEqual(snapshotBefore);
        expect(storage.getSnapshot()).toEqual(snapshotBefore);
      },
    ),
    { numRuns: 100 },
  );
});
