import type { ReactElement } from 'react';

import { Card } from '../../src/components/Card';
import { LinkRow } from '../../src/components/LinkRow';
import { TotalsCard } from '../../src/components/TotalsCard';
import { useFormatter } from '../../src/hooks/useFormatter';
import type { Snapshot } from '../../src/lib/model';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import { resetFilters } from '../../src/store/filters';
import { joinWithDot } from '../../src/utils/text';
import { useAppNavigation } from '../routes';

export function ProblemsOverview({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { ranked, totals, openPairCount } = analyzeProblems(snapshot);
  const auditCount = snapshot.audits.length;
  const draftCount = snapshot.audits.filter(({ status }) => status === 'draft').length;

  function handleOpenProblems(): void {
    resetFilters();
    navigation.navigate('ProblemList');
  }

  return (
    <>
      {auditCount > 0 && (
        <TotalsCard title="Lost to friction each year" totals={totals} formatter={formatter} />
      )}
      <Card isDense>
        <LinkRow
          icon="podium-outline"
          title="Problems"
          detail={
            ranked.length > 0
              ? `${formatter.formatExact(ranked.length)}, ranked by priority`
              : 'None found yet'
          }
          onPress={handleOpenProblems}
        />
        {auditCount > 0 && (
          <>
            <LinkRow
              icon="chatbubbles-outline"
              title="Audits"
              detail={joinWithDot([
                formatter.formatCount(auditCount, 'audit'),
                draftCount > 0 ? `${draftCount} not finished` : null,
              ])}
              onPress={() => navigation.navigate('AuditList')}
            />
            <LinkRow
              icon="copy-outline"
              tone={openPairCount > 0 ? 'warning' : 'accent'}
              title="Duplicate review"
              detail={formatter.formatCount(openPairCount, 'open pair')}
              onPress={() => navigation.navigate('DuplicateReview', {})}
            />
          </>
        )}
      </Card>
    </>
  );
}
