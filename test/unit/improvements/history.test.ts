import { correctEntry, deleteEntry } from '../../../src/services/history';
import { deleteImprovement, scheduleNextCheck } from '../../../src/services/improvements';
import { TODAY } from '../../support/builders';
import { createImprovementDriver } from '../../support/improvement-driver';

let services, readImprovement, readEntries, recordFigure, submitForm;

beforeEach(async () => {
  ({ services, readImprovement, readEntries, recordFigure, submitForm } =
    await createImprovementDriver());
});

describe('current', () => {
  test('is the check with the latest date', async () => {
    await recordFigure('current', '30', '2026-12-01');
    await recordFigure('current', '20', '2026-11-01');
    expect(await readImprovement()).toMatchObject({ currentHours: '30', currentAt: '2026-12-01' });
  });

  test('is the check entered last on one day, even if the clock goes back', async () => {
    await recordFigure('current', '30', '2026-12-01');
    services.setToday('2026-12-25');
    await recordFigure('current', '20', '2026-12-01');
    expect(await readImprovement()).toMatchObject({ currentHours: '20' });
  });

  test('reports a back-dated check', async () => {
    await recordFigure('current', '30', '2026-12-01');
    expect(await recordFigure('current', '20', '2026-11-01')).toEqual({ isBackdated: true });
  });
});

test('confirmed is the entry made last, whatever its date', async () => {
  await recordFigure('confirmed', '40', '2026-12-01');
  await recordFigure('confirmed', '35', '2026-11-01');
  expect(await readImprovement()).toMatchObject({
    confirmedHours: '35',
    confirmedAt: '2026-11-01',
  });
});

describe('"I don\'t know"', () => {
  beforeEach(async () => {
    await recordFigure('current', '30', '2026-12-01');
    await recordFigure('current', null, '2020-01-01');
  });

  test('makes the figure and its date unknown', async () => {
    expect(await readImprovement()).toMatchObject({ currentHours: null, currentAt: null });
  });

  test('joins the history, dated on the day it was entered', async () => {
    expect(await readEntries()).toMatchObject([{ hours: '30' }, { hours: null, date: TODAY }]);
  });
});

describe('with two checks', () => {
  let earlier, later;

  beforeEach(async () => {
    await recordFigure('current', '30', '2026-11-01');
    await recordFigure('current', '20', '2026-12-01');
    [earlier, later] = await readEntries();
  });

  test('correcting the hours of the latest changes the stored figure', async () => {
    await correctEntry(services, later.id, { hours: '200', date: later.date, note: null });
    expect(await readImprovement()).toMatchObject({ currentHours: '200' });
  });

  test('correcting a date can change which check is current', async () => {
    await correctEntry(services, earlier.id, { hours: '30', date: '2026-12-02', note: null });
    expect(await readImprovement()).toMatchObject({ currentHours: '30' });
  });

  test('a correction does not count as being entered last', async () => {
    await correctEntry(services, earlier.id, { hours: '30', date: later.date, note: null });
    expect(await readImprovement()).toMatchObject({ currentHours: '20' });
  });

  test('correcting the earlier to "I don\'t know" leaves the later one current', async () => {
    await correctEntry(services, earlier.id, { hours: null, date: TODAY, note: null });
    expect(await readImprovement()).toMatchObject({ currentHours: '20' });
  });

  test('deleting the latest restores the earlier figure', async () => {
    await deleteEntry(services, later.id);
    expect(await readImprovement()).toMatchObject({ currentHours: '30', currentAt: '2026-11-01' });
  });

  test('deleting the improvement deletes its history', async () => {
    await deleteImprovement(services, 'improvement');
    expect(await readEntries()).toEqual([]);
  });
});

test.each([
  ['a new check clears a due check', '2027-01-01', ['current', '20', TODAY], null],
  ['an "I don\'t know" check clears a due check', '2027-01-01', ['current', null], null],
  [
    'a back-dated check leaves a due check',
    '2027-01-01',
    ['current', '20', '2026-01-01'],
    '2027-01-01',
  ],
  ['a confirmation leaves a due check', '2027-01-01', ['confirmed', '20'], '2027-01-01'],
  ['a new check leaves a future check', '2027-02-01', ['current', '20'], '2027-02-01'],
])('%s', async (_, scheduledDay, entryArguments, expectedDay) => {
  await recordFigure('current', '30', '2026-12-01');
  await scheduleNextCheck(services, 'improvement', scheduledDay);
  await recordFigure(...entryArguments);
  expect(await readImprovement()).toMatchObject({ nextCheckAt: expectedDay });
});

test.each([
  ['no entry for a blank figure', { date: TODAY }, ['40']],
  ['no entry for an unchanged figure', { hours: '40', date: '2026-12-01' }, ['40']],
  ['an entry for changed hours', { hours: '35', date: '2026-12-01' }, ['40', '35']],
  ['an entry for a changed date', { hours: '40', date: TODAY }, ['40', '40']],
  ['an entry for "I don\'t know"', { hours: null, date: TODAY }, ['40', null]],
])('the edit form adds %s', async (_, confirmed, expectedHours) => {
  await recordFigure('confirmed', '40', '2026-12-01');
  await submitForm({ confirmed });
  expect((await readEntries()).map(({ hours }) => hours)).toEqual(expectedHours);
});

test('the edit form adds no entry for an unchanged "I don\'t know"', async () => {
  await recordFigure('current', null);
  services.setToday('2027-02-01');
  await submitForm({ current: { hours: null, date: '2027-02-01' } });
  expect(await readEntries()).toHaveLength(1);
});

test('entries that are saved together have distinct recordedAt values', async () => {
  const figure = { hours: '5', date: TODAY };
  await submitForm({ estimated: figure, confirmed: figure, current: figure });
  const instants = (await readEntries()).map(({ recordedAt }) => recordedAt);
  expect(new Set(instants).size).toBe(3);
});
