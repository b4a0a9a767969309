import { type ReactElement, useCallback } from 'react';

import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Column } from '../../src/components/Layout';
import { ListBody } from '../../src/components/ListBody';
import { Page } from '../../src/components/Page';
import { ProblemRow } from '../../src/components/ProblemRow';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TotalsCard } from '../../src/components/TotalsCard';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { analyzeImprovements } from '../../src/lib/improvements/analysis';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import { filterProblems, isFilterActive } from '../../src/lib/problem-filter';
import { getKind } from '../../src/lib/snapshot';
import { resetFilters, useFilterStore } from '../../src/store/filters';
import { useAppNavigation } from '../routes';
import { ProblemFilters } from './problem-filters';

/** A named export, because Metro evaluates a default import at launch instead of on first use. */
export function ProblemListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const { byProblemId: improvementsByProblemId } = analyzeImprovements(snapshot, useToday());
  const filter = useFilterStore((state) => state.problemFilter);
  const handleOpen = useCallback(
    (problemId: string) => navigation.navigate('ProblemDetail', { problemId }),
    [navigation],
  );
  const header = {
    title: 'Problems',
    subtitle: 'Highest priority first',
    onBack: navigation.goBack,
  };

  if (snapshot.problems.length === 0) {
    return (
      <Page header={header}>
        <ScrollBody>
          <EmptyState
            icon="podium-outline"
            title="No problems yet"
            message="Each problem that you save in an audit is worked out and ranked here."
          >
            <Button label="Go to audits" onPress={() => navigation.navigate('AuditList')} />
          </EmptyState>
        </ScrollBody>
      </Page>
    );
  }

  const analysis = analyzeProblems(snapshot);
  const { ranked, totals } = filterProblems(analysis, filter);
  const topPriority = analysis.ranked[0]?.figures.scaledPriority ?? null;
  const problemCount = formatter.formatCount(analysis.ranked.length, 'problem');
  const totalsTitle = isFilterActive(filter)
    ? `${formatter.formatExact(ranked.length)} of ${problemCount}`
    : problemCount;

  return (
    <Page header={header}>
      <ListBody
        items={ranked}
        getKey={({ problem }) => problem.id}
        initialRowCount={3}
        filter={filter}
        header={
          <Column gap="md">
            <ProblemFilters snapshot={snapshot} filter={filter} />
            {ranked.length > 0 && (
              <TotalsCard title={totalsTitle} totals={totals} formatter={formatter} />
            )}
          </Column>
        }
        emptyState={
          <EmptyState icon="funnel-outline" title="No problems match" message="Try fewer filters.">
            <Button label="Clear filters" variant="outlined" onPress={resetFilters} />
          </EmptyState>
        }
        renderItem={(item) => (
          <ProblemRow
            ranked={item}
            kindName={getKind(snapshot, item.problem.kindCode).name}
            topPriority={topPriority}
            improvements={improvementsByProblemId.get(item.problem.id)}
            formatter={formatter}
            onOpen={handleOpen}
          />
        )}
      />
    </Page>
  );
}
