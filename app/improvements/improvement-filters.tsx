import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../src/components/Chip';
import { Row } from '../../src/components/Layout';
import {
  filterImprovements,
  type ImprovementFilter,
  type TrackedImprovement,
} from '../../src/lib/improvements/analysis';
import { IMPROVEMENT_STATUSES, STATUS_LABELS } from '../../src/lib/improvements/status';
import { setImprovementFilter } from '../../src/store/filters';
import { spacing } from '../../src/theme';

interface ImprovementFiltersProps {
  improvements: readonly TrackedImprovement[];
  selectedFilter: ImprovementFilter;
}

const FILTERS: readonly ImprovementFilter[] = ['all', 'due', ...IMPROVEMENT_STATUSES];
const FILTER_LABELS: Record<ImprovementFilter, string> = {
  all: 'All',
  due: 'Due',
  ...STATUS_LABELS,
};

export function ImprovementFilters({
  improvements,
  selectedFilter,
}: ImprovementFiltersProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label="Filter" style={styles.chips}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={`${FILTER_LABELS[filter]} ${filterImprovements(improvements, filter).length}`}
            isActive={filter === selectedFilter}
            onPress={() => setImprovementFilter(filter)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
