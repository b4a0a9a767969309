import { create } from 'zustand';

import type { ImprovementFilter } from '../lib/improvements/analysis';
import { NO_PROBLEM_FILTER, type ProblemFilter } from '../lib/problem-filter';

interface FilterState {
  problemFilter: ProblemFilter;
  improvementFilter: ImprovementFilter;
}

export const useFilterStore = create<FilterState>(() => ({
  problemFilter: NO_PROBLEM_FILTER,
  improvementFilter: 'all',
}));

export function updateProblemFilter(changes: Partial<ProblemFilter>): void {
  useFilterStore.setState(({ problemFilter }) => ({
    problemFilter: { ...problemFilter, ...changes },
  }));
}

export function setImprovementFilter(improvementFilter: ImprovementFilter): void {
  useFilterStore.setState({ improvementFilter });
}

export function resetFilters(): void {
  useFilterStore.setState(useFilterStore.getInitialState());
}
