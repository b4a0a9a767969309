import { getAnnualHours } from '../../../src/lib/figures';
import { analyzeProblems } from '../../../src/lib/problem-analysis';
import { filterProblems, NO_PROBLEM_FILTER } from '../../../src/lib/problem-filter';
import { listTotalsNotes } from '../../../src/lib/totals';
import { buildHoursFields, buildProblem, buildSnapshot, formatter } from '../../support/builders';

function analyzeFields(...problemFields) {
  return analyzeProblems(
    buildSnapshot({ problems: problemFields.map((fields) => buildProblem(fields)) }),
  );
}

function listRankedIds(...problemFields) {
  return analyzeFields(...problemFields).ranked.map(({ problem }) => problem.id);
}

function formatTotalHours({ totals }) {
  return formatter.formatRounded(getAnnualHours(totals));
}

describe('order', () => {
  test('uses the exact priority, not the displayed one', () => {
    const lower = { id: 'lower', ...buildHoursFields('180') };
    const higher = { id: 'higher', ...buildHoursFields('90.0001'), effort: 1, disruption: 1 };
    expect(listRankedIds(lower, higher)).toEqual(['higher', 'lower']);
  });

  test('breaks a priority tie by more hours', () => {
    const fewer = { id: 'fewer', ...buildHoursFields('90'), effort: 1, disruption: 1 };
    const more = { id: 'more', ...buildHoursFields('180') };
    expect(listRankedIds(fewer, more)).toEqual(['more', 'fewer']);
  });

  test('breaks an hours tie by earlier creation', () => {
    expect(listRankedIds({ id: 'z-earlier' }, { id: 'a-later' })).toEqual(['z-earlier', 'a-later']);
  });

  test('breaks a creation tie by id', () => {
    const createdAt = '2026-01-01T00:00:00.000Z';
    expect(listRankedIds({ id: 'b', createdAt }, { id: 'a', createdAt })).toEqual(['a', 'b']);
  });

  test('puts incomplete problems last, with known hours before unknown', () => {
    const noHours = { id: 'no-hours', minutesEach: null };
    const noScore = { id: 'no-score', ...buildHoursFields('9000'), risk: null };
    expect(listRankedIds(noHours, noScore, { id: 'complete' })).toEqual([
      'complete',
      'no-score',
      'no-hours',
    ]);
  });
});

describe('totals', () => {
  test('are summed before dividing by 60', () => {
    const daily = { freqUnit: 'day', minutesEach: '10' };
    expect(
      formatTotalHours(analyzeFields({ freqUnit: 'year', minutesEach: '5' }, daily, daily)),
    ).toBe('76.8');
  });

  test('are unknown, not 0, when no value is known', () => {
    expect(formatTotalHours(analyzeFields({ minutesEach: null }))).toBe('unknown');
  });

  test('include the known hours of an incomplete problem', () => {
    expect(formatTotalHours(analyzeFields({ risk: null }))).toBe('46.0');
  });

  test('report incomplete problems', () => {
    const { totals } = analyzeFields({ minutesEach: null });
    expect(listTotalsNotes(totals, formatter)).toEqual(['1 problem incomplete']);
  });

  test('report problems that have hours but no rate', () => {
    const { totals } = analyzeFields({}, {}, { hourlyCost: '10' });
    expect(listTotalsNotes(totals, formatter)).toEqual([
      '2 problems have hours but no hourly cost',
    ]);
  });

  test('cover only the filtered problems', () => {
    const analysis = analyzeFields({ kindCode: 'waiting', ...buildHoursFields('7') }, {});
    expect(
      formatTotalHours(filterProblems(analysis, { ...NO_PROBLEM_FILTER, kindCode: 'waiting' })),
    ).toBe('7.0');
  });
});
