import * as fc from 'fast-check';

import { Decimal, toSortKey } from '../../../src/lib/decimal';
import { getFigures } from '../../../src/lib/figures';
import { compareStrings } from '../../../src/utils/text';
import { completeProblemArbitrary, settingsArbitrary } from '../../support/arbitraries';

function compareSortKeys(a, b) {
  return compareStrings(toSortKey(new Decimal(a)), toSortKey(new Decimal(b)));
}

test.each([
  ['0', '0.00000001'],
  ['0.09', '0.1'],
  ['0.9999', '1'],
  ['1', '1.0001'],
  ['9', '10'],
  ['99.9', '100'],
  ['9007199254740992', '9007199254740993'],
  ['999999999999999999999', '1e21'],
])('the key of %s is lower than the key of %s', (smaller, larger) => {
  expect(compareSortKeys(smaller, larger)).toBe(-1);
});

test('equal values have equal keys', () => {
  expect(compareSortKeys('80.50', '080.5')).toBe(0);
});

test('the key of null is lower than the key of zero', () => {
  expect(compareStrings(toSortKey(null), toSortKey(new Decimal(0)))).toBe(-1);
});

test('the keys of any two priorities compare as the priorities do', () => {
  const priorityArbitrary = fc
    .tuple(completeProblemArbitrary, settingsArbitrary)
    .map(([problem, settings]) => getFigures(problem, settings).scaledPriority);
  fc.assert(
    fc.property(priorityArbitrary, priorityArbitrary, (a, b) => {
      expect(compareSortKeys(a, b)).toBe(a.comparedTo(b));
    }),
  );
});
