import {
  getMatchCandidate,
  hasMatchingHours,
  hasMatchingTitles,
} from '../../../src/lib/duplicates/matching';
import { getAnnualHours, getAnnualMoney, getPriority } from '../../../src/lib/figures';
import { analyzeImprovements, filterImprovements } from '../../../src/lib/improvements/analysis';
import { FIGURE_NAMES } from '../../../src/lib/model';
import { analyzeProblems } from '../../../src/lib/problem-analysis';
import { getCompany, getProblem } from '../../../src/lib/snapshot';
import { createRecord } from '../../../src/utils/collections';
import expected from '../../fixtures/wholesaler.expected.json';
import { TODAY } from '../../support/builders';
import { createRestoredServices } from '../../support/test-services';

let snapshot;

beforeAll(async () => {
  snapshot = (await createRestoredServices()).storage.getSnapshot();
});

function serializeTotals(totals) {
  return createRecord(FIGURE_NAMES, (figure) => ({
    hours: totals[figure].hours.toFixed(),
    covers: totals[figure].improvementCount,
  }));
}

test('the problems have the expected figures and order', () => {
  const ranked = analyzeProblems(snapshot).ranked.map(({ problem, figures, isHeldBack }) => ({
    id: problem.id,
    title: problem.title,
    hours: getAnnualHours(figures)?.toFixed(1) ?? null,
    money: getAnnualMoney(figures)?.toFixed(2) ?? null,
    priority: getPriority(figures)?.toFixed(1) ?? null,
    heldBack: isHeldBack,
  }));
  expect(ranked).toEqual(expected.ranked);
});

test('a held-back problem keeps its position without a rank', () => {
  const ranks = analyzeProblems(snapshot).ranked.map(({ rank }) => rank);
  expect(ranks.slice(0, 6)).toEqual([1, 2, 3, 4, null, 5]);
});

test('the problem totals are as expected', () => {
  const { totals, openPairCount } = analyzeProblems(snapshot);
  expect(getAnnualHours(totals).toFixed(1)).toBe(expected.totalHours);
  expect(getAnnualMoney(totals).toFixed(2)).toBe(expected.totalMoney);
  expect(totals.incompleteCount).toBe(expected.incomplete);
  expect(totals.heldBackCount).toBe(expected.heldBack);
  expect(openPairCount).toBe(expected.openPairs);
});

test('the pairs are as expected, including the open pair that the file omits', () => {
  const pairs = snapshot.duplicatePairs.map((pair) => {
    const problems = [pair.problemAId, pair.problemBId];
    const [a, b] = problems.map((id) =>
      getMatchCandidate(getProblem(snapshot, id), getCompany(snapshot)),
    );
    return {
      problems,
      state: pair.state,
      titlesMatch: hasMatchingTitles(a, b),
      hoursMatch: hasMatchingHours(a, b),
      smaller: pair.heldBackProblemId,
    };
  });
  expect(new Set(pairs)).toEqual(new Set(expected.pairs));
});

test('the improvement totals are as expected', () => {
  expect(serializeTotals(analyzeImprovements(snapshot, TODAY).totals)).toEqual(
    expected.improvementTotals,
  );
});

test('the like-for-like totals are as expected', () => {
  expect(serializeTotals(analyzeImprovements(snapshot, TODAY).likeForLike)).toEqual(
    expected.likeForLike,
  );
});

test('the regressed improvements are as expected', () => {
  const regressed = filterImprovements(analyzeImprovements(snapshot, TODAY).ordered, 'regressed');
  expect(regressed.map(({ improvement }) => improvement.id)).toEqual(expected.regressed);
});
