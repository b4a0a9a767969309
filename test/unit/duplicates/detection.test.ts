import * as fc from 'fast-check';

import { detectDuplicates } from '../../../src/lib/duplicates/detection';
import { buildPairReview, listPairsForReview } from '../../../src/lib/duplicates/review';
import { getAnnualHours } from '../../../src/lib/figures';
import { analyzeProblems } from '../../../src/lib/problem-analysis';
import { saveCompany } from '../../../src/services/company';
import { setPairState } from '../../../src/services/duplicates';
import { createProblem, deleteProblem, updateProblem } from '../../../src/services/problems';
import {
  buildCompanyInput,
  buildHoursFields,
  buildProblemInput,
  formatter,
} from '../../support/builders';
import { addAudit, addProblemInNewAudit, createCompanyServices } from '../../support/test-services';

const UNRELATED_FIELDS = { title: 'Something else', ...buildHoursFields('5') };

let services;

beforeEach(async () => {
  services = await createCompanyServices();
});

function listPairs() {
  return services.storage.getSnapshot().duplicatePairs;
}

function getTotalHours() {
  return getAnnualHours(analyzeProblems(services.storage.getSnapshot()).totals).toFixed();
}

function editProblem(problemId, fields) {
  return updateProblem(
    services,
    problemId,
    buildProblemInput({ kindCode: 'duplicated_work', ...fields }),
  );
}

describe('with problems of 100 and 90 hours in two audits', () => {
  let larger;
  let smaller;

  beforeEach(async () => {
    larger = await addProblemInNewAudit(services, buildHoursFields('100'));
    smaller = await addProblemInNewAudit(services, buildHoursFields('90'));
  });

  test('the second save reports a new pair', () => {
    expect([larger.newPairCount, smaller.newPairCount]).toEqual([0, 1]);
  });

  test.each([
    ['open', '100'],
    ['same', '100'],
    ['different', '190'],
  ])('in state "%s" the total is %s', async (state, expected) => {
    await setPairState(services, listPairs()[0].id, state);
    expect(getTotalHours()).toBe(expected);
  });

  test('a decision changes neither problem', async () => {
    const problemsBefore = await services.database.listRows('problems');
    await setPairState(services, listPairs()[0].id, 'same');
    expect(await services.database.listRows('problems')).toEqual(problemsBefore);
  });

  test('an edit refreshes the held-back side of the same row', async () => {
    const [{ id }] = listPairs();
    await editProblem(smaller.problemId, buildHoursFields('110'));
    expect(listPairs()).toMatchObject([{ id, heldBackProblemId: larger.problemId }]);
  });

  test('an open pair that no longer matches is withdrawn', async () => {
    await editProblem(smaller.problemId, UNRELATED_FIELDS);
    expect(listPairs()).toEqual([]);
  });

  test('a decided pair that no longer matches keeps its decision', async () => {
    await setPairState(services, listPairs()[0].id, 'same');
    await editProblem(smaller.problemId, UNRELATED_FIELDS);
    expect(listPairs()).toMatchObject([{ state: 'same', reasons: ['Same kind'] }]);
  });

  test('reopening a pair that no longer matches withdraws it', async () => {
    await setPairState(services, listPairs()[0].id, 'same');
    await editProblem(smaller.problemId, UNRELATED_FIELDS);
    await setPairState(services, listPairs()[0].id, 'open');
    expect(listPairs()).toEqual([]);
  });

  test('deleting the larger problem releases the smaller', async () => {
    await deleteProblem(services, larger.problemId);
    expect(getTotalHours()).toBe('90');
  });
});

describe('with 90, unknown and 100 hours created in that order', () => {
  beforeEach(async () => {
    for (const hours of ['90', null, '100'])
      await addProblemInNewAudit(services, buildHoursFields(hours));
  });

  test('the total is 100', () => {
    expect(getTotalHours()).toBe('100');
  });

  test('the stored pairs still hold back all three', () => {
    expect(new Set(listPairs().map((pair) => pair.heldBackProblemId)).size).toBe(3);
  });

  test('the review explains why the largest counts', () => {
    const { outcome } = buildPairReview(listPairs()[2], services.storage.getSnapshot(), formatter);
    expect(outcome).toContain(
      '(100.0 hours a year) counts: several problems hold one another back',
    );
  });
});

test('a change of working weeks reruns detection', async () => {
  await addProblemInNewAudit(services, { title: 'Weekly hour' });
  await addProblemInNewAudit(services, { title: 'Fixed total', ...buildHoursFields('60') });
  await saveCompany(services, buildCompanyInput({ weeksPerYear: 48 }));
  expect(listPairs()).toMatchObject([{ reasons: ['Same kind', 'Annual hours within 20%'] }]);
});

test('a change of working weeks does not rewrite a pair that still matches', async () => {
  await addProblemInNewAudit(services, { title: 'Filing' });
  await addProblemInNewAudit(services, { title: 'Sorting' });
  const pairsBefore = listPairs();
  await saveCompany(services, buildCompanyInput({ weeksPerYear: 48 }));
  expect(pairsBefore).toHaveLength(1);
  expect(listPairs()).toBe(pairsBefore);
});

test('the review lists matching titles before matching hours', async () => {
  await addProblemInNewAudit(services, { title: 'Filing' });
  await addProblemInNewAudit(services, { title: 'Sorting' });
  await addProblemInNewAudit(services, { title: 'Filing', ...buildHoursFields('5') });
  const { open } = listPairsForReview(services.storage.getSnapshot());
  expect(open.map(({ reasons }) => reasons[1])).toEqual([
    'Shared title words: filing',
    'Annual hours within 20%',
  ]);
});

const actionArbitrary = fc.record({
  type: fc.constantFrom('create', 'create', 'create', 'edit', 'delete', 'changeWeeks'),
  index: fc.nat(),
  kindCode: fc.constantFrom('waiting', 'rework'),
  fields: fc.record({
    title: fc.constantFrom('Late orders', 'Late invoices', 'Lost orders', 'Filing'),
    freqCount: fc.constantFrom(null, '1', '4', '5', '50'),
    freqUnit: fc.constantFrom('week', 'month', 'year'),
  }),
});

async function applyAction({ type, index, kindCode, fields }) {
  const { audits, problems } = services.storage.getSnapshot();
  const problem = problems[index % problems.length];
  if (type === 'changeWeeks') {
    await saveCompany(services, buildCompanyInput({ weeksPerYear: 1 + (index % 52) }));
  } else if (type === 'create' || !problem) {
    await createProblem(
      services,
      { auditId: audits[index % audits.length].id, kindCode },
      buildProblemInput(fields),
    );
  } else if (type === 'edit') {
    await editProblem(problem.id, { ...fields, kindCode });
  } else {
    await deleteProblem(services, problem.id);
  }
}

test('property: detection save by save equals detection over everything', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 5, maxLength: 25 }),
      async (actions) => {
        services = await createCompanyServices();
        await Promise.all([addAudit(services), addAudit(services), addAudit(services)]);
        for (const action of actions) await applyAction(action);

        const { problems, companies } = services.storage.getSnapshot();
        const { created } = detectDuplicates({
          problems,
          pairs: [],
          settings: companies[0],
          changedProblemIds: new Set(problems.map(({ id }) => id)),
          createId: () => 'ignored',
        });
        expect(new Set(listPairs().map((pair) => ({ ...pair, id: 'ignored' })))).toEqual(
          new Set(created),
        );
      },
    ),
  );
});
