import type { ReactElement } from 'react';

import { Card } from '../../src/components/Card';
import { FigureTiles } from '../../src/components/FigureTiles';
import { LinkRow } from '../../src/components/LinkRow';
import { useFormatter } from '../../src/hooks/useFormatter';
import {
  analyzeImprovements,
  filterImprovements,
  type ImprovementFilter,
} from '../../src/lib/improvements/analysis';
import { summarizeTotals } from '../../src/lib/improvements/summaries';
import type { Snapshot } from '../../src/lib/model';
import { setImprovementFilter } from '../../src/store/filters';
import type { Day } from '../../src/utils/dates';
import { useAppNavigation } from '../routes';

interface ImprovementsOverviewProps {
  snapshot: Snapshot;
  today: Day;
}

export function ImprovementsOverview({ snapshot, today }: ImprovementsOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const analysis = analyzeImprovements(snapshot, today);
  const totalCount = analysis.ordered.length;
  const regressedCount = filterImprovements(analysis.ordered, 'regressed').length;
  const dueCount = filterImprovements(analysis.ordered, 'due').length;

  function handleOpenList(filter: ImprovementFilter): void {
    setImprovementFilter(filter);
    navigation.navigate('ImprovementList');
  }

  return (
    <>
      {totalCount > 0 && <FigureTiles summaries={summarizeTotals(analysis, formatter)} />}
      <Card isDense>
        <LinkRow
          icon="trending-up-outline"
          title="Improvements"
          detail={
            totalCount > 0 ? `${formatter.formatExact(totalCount)} tracked` : 'None started yet'
          }
          onPress={() => handleOpenList('all')}
        />
        {regressedCount > 0 && (
          <LinkRow
            icon="trending-down-outline"
            tone="danger"
            title={`${formatter.formatExact(regressedCount)} regressed`}
            onPress={() => handleOpenList('regressed')}
          />
        )}
        {dueCount > 0 && (
          <LinkRow
            icon="time-outline"
            tone="warning"
            title={`${formatter.formatCount(dueCount, 'check')} due`}
            onPress={() => handleOpenList('due')}
          />
        )}
      </Card>
    </>
  );
}
