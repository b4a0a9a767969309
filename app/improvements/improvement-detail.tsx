import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ComparisonCard } from '../../src/components/ComparisonCard';
import { Deferred } from '../../src/components/Deferred';
import { FigureActions } from '../../src/components/FigureActions';
import { FigureTiles } from '../../src/components/FigureTiles';
import { HistoryChart } from '../../src/components/HistoryChart';
import { ImprovementStatusRow } from '../../src/components/ImprovementStatusRow';
import { Column } from '../../src/components/Layout';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { Section } from '../../src/components/Section';
import { MAX_TITLE_LENGTH } from '../../src/config';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useImprovementActions } from '../../src/hooks/useImprovementActions';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { analyzeImprovements } from '../../src/lib/improvements/analysis';
import { buildChart } from '../../src/lib/improvements/chart';
import { listProblemWarnings } from '../../src/lib/improvements/comparisons';
import { FIGURE_UNIT, summarizeFigures } from '../../src/lib/improvements/summaries';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import { getRequiredValue } from '../../src/utils/collections';
import { DeletedRecord } from '../deleted-record';
import { useAppNavigation, useRouteParams } from '../routes';
import { ImprovementHistory } from './improvement-history';
import { LinkedProblem } from './linked-problem';
import { NextCheck } from './next-check';

export default function ImprovementDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { improvementId } = useRouteParams<'ImprovementDetail'>();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const today = useToday();
  const { requestDeletion } = useImprovementActions();

  const analysis = analyzeImprovements(snapshot, today);
  const tracked = analysis.byId.get(improvementId);
  if (!tracked) return <DeletedRecord />;

  const { improvement } = tracked;
  const ranked = getRequiredValue(analyzeProblems(snapshot).byId, improvement.problemId);
  // A long description is cut short in the heading and given in full in its own section.
  const isDescriptionLong = improvement.description.length > MAX_TITLE_LENGTH;

  return (
    <Page
      header={{
        title: 'Improvement',
        onBack: navigation.goBack,
        action: {
          label: 'Edit',
          onPress: () => navigation.navigate('ImprovementForm', { improvementId }),
        },
      }}
      footer={
        <FigureActions
          improvement={improvement}
          onSelect={(figure) => navigation.navigate('EntryForm', { improvementId, figure })}
        />
      }
    >
      <ScrollBody>
        <Column gap="sm">
          <AppText
            role="heading"
            variant="section"
            numberOfLines={isDescriptionLong ? 3 : undefined}
          >
            {improvement.description}
          </AppText>
          <ImprovementStatusRow tracked={tracked} today={today} formatter={formatter} />
        </Column>
        <FigureTiles summaries={summarizeFigures(tracked, formatter)} />
        <ComparisonCard tracked={tracked} formatter={formatter} />
        {listProblemWarnings(ranked, analysis, formatter).map((warning) => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
        <NextCheck tracked={tracked} today={today} />
        <Deferred>
          <Section title="Checks over time" subtitle={FIGURE_UNIT}>
            <HistoryChart chart={buildChart(tracked)} formatter={formatter} />
          </Section>
          <ImprovementHistory tracked={tracked} />
          <LinkedProblem ranked={ranked} improvement={improvement} />
          {isDescriptionLong && (
            <Section title="Description">
              <AppText>{improvement.description}</AppText>
            </Section>
          )}
          {improvement.notes !== null && (
            <Section title="Notes">
              <AppText>{improvement.notes}</AppText>
            </Section>
          )}
          <Button
            label="Delete improvement"
            icon="trash-outline"
            variant="dangerText"
            onPress={() => requestDeletion(tracked)}
          />
        </Deferred>
      </ScrollBody>
    </Page>
  );
}
