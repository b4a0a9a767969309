import type { ReactElement } from 'react';

import { AnswerRow } from '../../src/components/AnswerRow';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Deferred } from '../../src/components/Deferred';
import { Column } from '../../src/components/Layout';
import { Page } from '../../src/components/Page';
import { ProblemBadges } from '../../src/components/ProblemBadges';
import { ScrollBody } from '../../src/components/ScrollBody';
import { Section } from '../../src/components/Section';
import { ValueRow } from '../../src/components/ValueRow';
import { WorkingRow } from '../../src/components/WorkingRow';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useProblemActions } from '../../src/hooks/useProblemActions';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { describeRoleAndDate } from '../../src/lib/audits';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import { summarizeProblem } from '../../src/lib/problem-summaries';
import { listAnswers } from '../../src/lib/script';
import { getAudit, getCompany, getKind } from '../../src/lib/snapshot';
import { buildWorkings, type ProblemNumberField } from '../../src/lib/workings';
import { DeletedRecord } from '../deleted-record';
import { useAppNavigation, useRouteParams } from '../routes';
import { DuplicateLinks } from './duplicate-links';
import { ProblemImprovements } from './problem-improvements';

export default function ProblemDetailScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { problemId } = useRouteParams<'ProblemDetail'>();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const { requestDeletion } = useProblemActions();

  const ranked = analyzeProblems(snapshot).byId.get(problemId);
  if (!ranked) return <DeletedRecord />;

  const { problem, figures } = ranked;
  const kind = getKind(snapshot, problem.kindCode);
  const audit = getAudit(snapshot, problem.auditId);
  const workings = buildWorkings(problem, getCompany(snapshot), formatter);

  function handleEdit(focusedField?: ProblemNumberField): void {
    navigation.navigate('ProblemEdit', { problemId, focusedField });
  }

  return (
    <Page
      header={{
        title: 'Problem',
        subtitle: kind.name,
        onBack: navigation.goBack,
        action: { label: 'Edit', onPress: handleEdit },
      }}
      footer={
        <Button
          label="Start improvement"
          onPress={() => navigation.navigate('ImprovementForm', { problemId })}
        />
      }
    >
      <ScrollBody>
        <Card>
          <Column gap="xs">
            <AppText role="heading" variant="title">
              {problem.title}
            </AppText>
            <Column>
              <AppText variant="detail">{audit.title}</AppText>
              <AppText variant="label">{describeRoleAndDate(audit, formatter)}</AppText>
            </Column>
          </Column>
          <ValueRow values={summarizeProblem(figures, formatter)} variant="title" />
          <ProblemBadges ranked={ranked} />
        </Card>
        <Section title="Working">
          <Card>
            {Object.values(workings).map((line) => (
              <WorkingRow key={line.label} line={line} onEditField={handleEdit} />
            ))}
          </Card>
        </Section>
        <Deferred>
          <ProblemImprovements snapshot={snapshot} ranked={ranked} />
          <DuplicateLinks snapshot={snapshot} problemId={problemId} />
          <Section title="Answers">
            <Card isDense>
              {listAnswers(problem, kind, formatter).map((answer, index) => (
                <AnswerRow key={index} {...answer} />
              ))}
            </Card>
          </Section>
          <Button
            label="Delete problem"
            icon="trash-outline"
            variant="dangerText"
            onPress={() => requestDeletion(problem)}
          />
        </Deferred>
      </ScrollBody>
    </Page>
  );
}
