import type { ReactElement } from 'react';

import { ImprovementRow } from '../../src/components/ImprovementRow';
import { Notice } from '../../src/components/Notice';
import { PagedItems } from '../../src/components/PagedItems';
import { Section } from '../../src/components/Section';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useToday } from '../../src/hooks/useToday';
import { analyzeImprovements } from '../../src/lib/improvements/analysis';
import { listProblemWarnings } from '../../src/lib/improvements/comparisons';
import type { Snapshot } from '../../src/lib/model';
import type { RankedProblem } from '../../src/lib/ranking';
import { useAppNavigation } from '../routes';

interface ProblemImprovementsProps {
  snapshot: Snapshot;
  ranked: RankedProblem;
}

export function ProblemImprovements({
  snapshot,
  ranked,
}: ProblemImprovementsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const analysis = analyzeImprovements(snapshot, today);
  const improvements = analysis.byProblemId.get(ranked.problem.id);
  if (!improvements) return null;

  return (
    <Section title="Improvements" subtitle="Savings are not taken off this problem's hours.">
      {listProblemWarnings(ranked, analysis, formatter).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <PagedItems
        items={improvements}
        renderItem={(tracked) => (
          <ImprovementRow
            key={tracked.improvement.id}
            tracked={tracked}
            today={today}
            formatter={formatter}
            onOpen={(improvementId) => navigation.navigate('ImprovementDetail', { improvementId })}
          />
        )}
      />
    </Section>
  );
}
