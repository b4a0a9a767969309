import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { EditableRow } from '../../src/components/EditableRow';
import { KIND_PRESENTATION } from '../../src/components/kind-presentation';
import { Page } from '../../src/components/Page';
import { PagedItems } from '../../src/components/PagedItems';
import { QuestionPrompt } from '../../src/components/QuestionPrompt';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useProblemActions } from '../../src/hooks/useProblemActions';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { getFigures } from '../../src/lib/figures';
import type { Audit, FrictionKind, Problem } from '../../src/lib/model';
import { describeAnnualHours } from '../../src/lib/problem-summaries';
import { getCompany } from '../../src/lib/snapshot';
import { completeConversation, skipConversation } from '../../src/services/conversations';
import { useAppNavigation } from '../routes';

interface SavedProblemsProps {
  audit: Audit;
  kind: FrictionKind;
  problems: readonly Problem[];
  nextKind: FrictionKind | null;
  onAddProblem: () => void;
  onMoveOn: () => void;
}

export function SavedProblems({
  audit,
  kind,
  problems,
  nextKind,
  onAddProblem,
  onMoveOn,
}: SavedProblemsProps): ReactElement {
  const navigation = useAppNavigation();
  const company = getCompany(useSnapshot());
  const formatter = useFormatter();
  const runAction = useAction();
  const { requestDeletion } = useProblemActions();

  function handleMoveOn(saveStatus: typeof completeConversation): Promise<void> {
    return runAction(async (services) => {
      await saveStatus(services, { auditId: audit.id, kindCode: kind.code });
      onMoveOn();
    });
  }

  return (
    <Page
      header={{
        title: kind.name,
        subtitle: `${formatter.formatCount(problems.length, 'problem')} saved`,
        onBack: navigation.goBack,
        action: { label: 'Skip', onPress: () => handleMoveOn(skipConversation) },
      }}
      footer={
        <Button
          label={nextKind ? `Move on to ${nextKind.name}` : 'Done'}
          onPress={() => handleMoveOn(completeConversation)}
        />
      }
    >
      <ScrollBody>
        <QuestionPrompt
          icon={KIND_PRESENTATION[kind.code].icon}
          prompt="Is there anything else like this?"
          hint="Each separate problem gets its own figures."
        />
        <Button label="Add another problem" icon="add" variant="outlined" onPress={onAddProblem} />
        <PagedItems
          items={problems}
          renderItem={(problem) => (
            <Card key={problem.id}>
              <EditableRow
                editLabel={`Edit ${problem.title}`}
                deleteLabel={`Delete ${problem.title}`}
                onEdit={() => navigation.navigate('ProblemEdit', { problemId: problem.id })}
                onDelete={() => requestDeletion(problem)}
              >
                <AppText variant="strong">{problem.title}</AppText>
                <AppText variant="detail">
                  {describeAnnualHours(getFigures(problem, company), formatter)}
                </AppText>
              </EditableRow>
            </Card>
          )}
        />
      </ScrollBody>
    </Page>
  );
}
