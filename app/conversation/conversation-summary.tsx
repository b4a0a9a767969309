import type { ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { KIND_PRESENTATION } from '../../src/components/kind-presentation';
import { Page } from '../../src/components/Page';
import { QuestionPrompt } from '../../src/components/QuestionPrompt';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import type { Audit, FrictionKind, Problem } from '../../src/lib/model';
import { completeConversation, skipConversation } from '../../src/services/conversations';
import { useAppNavigation } from '../routes';
import { SavedProblemList } from './saved-problem-list';

interface ConversationSummaryProps {
  audit: Audit;
  kind: FrictionKind;
  problems: readonly Problem[];
  nextKind: FrictionKind | null;
  onAddProblem: () => void;
  onMoveOn: () => void;
}

export function ConversationSummary({
  audit,
  kind,
  problems,
  nextKind,
  onAddProblem,
  onMoveOn,
}: ConversationSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const runAction = useAction();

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
        <SavedProblemList problems={problems} />
      </ScrollBody>
    </Page>
  );
}
