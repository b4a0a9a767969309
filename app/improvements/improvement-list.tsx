import { type ReactElement, useCallback } from 'react';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { FigureDefinitions } from '../../src/components/FigureDefinitions';
import { FigureTiles } from '../../src/components/FigureTiles';
import { ImprovementRow } from '../../src/components/ImprovementRow';
import { Column } from '../../src/components/Layout';
import { ListBody } from '../../src/components/ListBody';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { analyzeImprovements, filterImprovements } from '../../src/lib/improvements/analysis';
import { describeLikeForLike, summarizeTotals } from '../../src/lib/improvements/summaries';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import { setImprovementFilter, useFilterStore } from '../../src/store/filters';
import { preventFigureBreaks } from '../../src/utils/text';
import { useAppNavigation } from '../routes';
import { ImprovementFilters } from './improvement-filters';

export default function ImprovementListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const today = useToday();
  const filter = useFilterStore((state) => state.improvementFilter);
  const handleOpen = useCallback(
    (improvementId: string) => navigation.navigate('ImprovementDetail', { improvementId }),
    [navigation],
  );

  const analysis = analyzeImprovements(snapshot, today);
  const problemsById = analyzeProblems(snapshot).byId;
  const dueCount = filterImprovements(analysis.ordered, 'due').length;
  const hasProblems = snapshot.problems.length > 0;
  const header = { title: 'Improvements', onBack: navigation.goBack };
  const footer = hasProblems ? (
    <Button
      label="Add improvement"
      icon="add"
      onPress={() => navigation.navigate('ImprovementForm', {})}
    />
  ) : (
    <Button label="Go to audits" onPress={() => navigation.navigate('AuditList')} />
  );

  if (analysis.ordered.length === 0) {
    return (
      <Page header={header} footer={footer}>
        <ScrollBody>
          <EmptyState
            icon="trending-up-outline"
            title="No improvements yet"
            message="Track each fix with three separate numbers, all in hours saved a year."
          >
            <FigureDefinitions />
          </EmptyState>
          {!hasProblems && (
            <Notice message="An improvement fixes a problem, so find one in an audit first." />
          )}
        </ScrollBody>
      </Page>
    );
  }

  return (
    <Page header={header} footer={footer}>
      <ListBody
        items={filterImprovements(analysis.ordered, filter)}
        getKey={({ improvement }) => improvement.id}
        initialRowCount={2}
        filter={filter}
        header={
          <Column gap="md">
            <ImprovementFilters improvements={analysis.ordered} selectedFilter={filter} />
            {filter === 'all' && (
              <>
                <FigureTiles summaries={summarizeTotals(analysis, formatter)} />
                <AppText variant="detail">
                  {preventFigureBreaks(describeLikeForLike(analysis, formatter))}
                </AppText>
              </>
            )}
            {dueCount > 0 && (
              <Notice
                tone="warning"
                icon="time-outline"
                message={`Go through ${formatter.formatCount(dueCount, 'check')} due`}
                onPress={() => navigation.navigate('ChecksDue')}
              />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="funnel-outline"
            title="None at the moment"
            message="No improvement matches this filter."
          >
            <Button
              label="Show all"
              variant="outlined"
              onPress={() => setImprovementFilter('all')}
            />
          </EmptyState>
        }
        renderItem={(tracked) => (
          <ImprovementRow
            tracked={tracked}
            linkedProblem={problemsById.get(tracked.improvement.problemId)}
            today={today}
            formatter={formatter}
            onOpen={handleOpen}
          />
        )}
      />
    </Page>
  );
}
