import * as fc from 'fast-check';

import { resolveHoldBack } from '../../../src/lib/duplicates/hold-back';
import { sortByPriority } from '../../../src/lib/ranking';
import { buildCompany, buildHoursFields, buildProblem } from '../../support/builders';

/** Problem ids are single letters. The edge "ab" means that a pair keeps a and holds b back. */
function listCountedIds(hoursById, edges, state = 'open') {
  const problems = Object.entries(hoursById).map(([id, hours]) =>
    buildProblem({ id, ...buildHoursFields(hours) }),
  );
  const pairs = edges.map(([keptId, heldBackId]) => ({
    problemAId: keptId,
    problemBId: heldBackId,
    heldBackProblemId: heldBackId,
    state,
  }));
  const { heldBackIds } = resolveHoldBack(sortByPriority(problems, buildCompany()), pairs);
  return Object.keys(hoursById).filter((id) => !heldBackIds.has(id));
}

test.each([
  ['open', ['a']],
  ['same', ['a']],
  ['different', ['a', 'b']],
])('a pair in state "%s" counts %j', (state, expected) => {
  expect(listCountedIds({ a: '100', b: '90' }, ['ab'], state)).toEqual(expected);
});

test('a held-back problem still holds back a smaller one', () => {
  expect(listCountedIds({ a: '100', b: '85', c: '70' }, ['ab', 'bc'])).toEqual(['a']);
});

test('the largest known figure in a cycle counts', () => {
  expect(listCountedIds({ a: '90', b: null, c: '100' }, ['ab', 'bc', 'ca'])).toEqual(['c']);
});

test('the earliest problem counts when a cycle has equal figures', () => {
  expect(listCountedIds({ a: '100', b: null, c: '100' }, ['ab', 'bc', 'ca'])).toEqual(['a']);
});

test('no member of a cycle counts when an outside problem holds one of them back', () => {
  expect(listCountedIds({ a: '90', b: null, c: '100', d: '95' }, ['ab', 'bc', 'ca', 'da'])).toEqual(
    ['d'],
  );
});

test('property: the result equals the rule applied by exhaustive search', () => {
  const hoursById = { a: '60', b: '50', c: '40', d: '30', e: '20', f: '10' };
  const ids = Object.keys(hoursById);
  const allEdges = ids.flatMap((source) =>
    ids.filter((id) => id !== source).map((target) => source + target),
  );

  function listAncestors(edges, id, visitedIds = new Set([id])) {
    for (const [source, target] of edges) {
      if (target === id && !visitedIds.has(source))
        listAncestors(edges, source, visitedIds.add(source));
    }
    return [...visitedIds];
  }

  fc.assert(
    fc.property(fc.subarray(allEdges, { maxLength: 10 }), (edges) => {
      // The ids are in descending order of hours, so the smallest id has the largest figure.
      const expectedIds = ids.filter((id) =>
        listAncestors(edges, id).every(
          (ancestor) => id <= ancestor && listAncestors(edges, ancestor).includes(id),
        ),
      );
      expect(listCountedIds(hoursById, edges)).toEqual(expectedIds);
    }),
    { numRuns: 1000 },
  );
});
