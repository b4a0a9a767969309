import { analyzeImprovements } from '../../../src/lib/improvements/analysis';
import { buildEntry, buildImprovement, buildSnapshot, TODAY } from '../../support/builders';

const TOMORROW = '2027-01-08';
const entry = buildEntry('current', '10');
const improvement = buildImprovement([entry], { nextCheckAt: TOMORROW });

function trackImprovement(improvementEntries, today = TODAY) {
  const snapshot = buildSnapshot({ improvements: [improvement], improvementEntries });
  return analyzeImprovements(snapshot, today).ordered[0];
}

let firstResult;

beforeEach(() => {
  firstResult = trackImprovement([entry]);
});

test('unchanged rows give the same object in a new snapshot', () => {
  expect(trackImprovement([entry])).toBe(firstResult);
});

test('a changed entry invalidates the result', () => {
  expect(trackImprovement([{ ...entry, note: 'Corrected' }]).entries).toMatchObject([
    { note: 'Corrected' },
  ]);
});

test('a new day invalidates the result', () => {
  expect([firstResult.isDue, trackImprovement([entry], TOMORROW).isDue]).toEqual([false, true]);
});
