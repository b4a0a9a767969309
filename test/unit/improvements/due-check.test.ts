import { recordEntry } from '../../../src/services/history';
import { scheduleNextCheck } from '../../../src/services/improvements';
import { TODAY } from '../../support/builders';
import { createImprovementDriver } from '../../support/improvement-driver';

const FUTURE_DAY = '2027-03-01';

let driver;
let improvementId;

async function readNextCheck() {
  return (await driver.readImprovement()).nextCheckAt;
}

beforeEach(async () => {
  driver = await createImprovementDriver();
  improvementId = (await driver.readImprovement()).id;
  await driver.recordFigure('current', '30', '2026-12-01');
  await scheduleNextCheck(driver.services, improvementId, TODAY);
});

test('a new current figure clears a due check', async () => {
  await driver.recordFigure('current', '20');
  expect(await readNextCheck()).toBeNull();
});

test.each([
  ['a back-dated check', 'current', '2026-11-01'],
  ['a confirmed figure', 'confirmed', TODAY],
])('%s leaves the check due', async (_, figure, date) => {
  await driver.recordFigure(figure, '20', date);
  expect(await readNextCheck()).toBe(TODAY);
});

test('an early check keeps the scheduled date', async () => {
  await scheduleNextCheck(driver.services, improvementId, FUTURE_DAY);
  await driver.recordFigure('current', '20');
  expect(await readNextCheck()).toBe(FUTURE_DAY);
});

test.each([TODAY, FUTURE_DAY])('a due check can schedule the next one for %s', async (day) => {
  const check = { improvementId, figure: 'current', hours: '20', date: TODAY, note: null };
  await recordEntry(driver.services, check, day);
  expect(await readNextCheck()).toBe(day);
});
