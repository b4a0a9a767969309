import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Bar } from '../../src/components/Bar';
import { Button, ButtonRow } from '../../src/components/Button';
import { KIND_PRESENTATION } from '../../src/components/kind-presentation';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { QuestionFields } from '../../src/components/QuestionFields';
import { QuestionPrompt } from '../../src/components/QuestionPrompt';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useConversationActions } from '../../src/hooks/useConversationActions';
import { useDraftAutosave } from '../../src/hooks/useDraftAutosave';
import { useScriptForm } from '../../src/hooks/useScriptForm';
import type { Audit, DraftState, FrictionKind, Problem } from '../../src/lib/model';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../routes';
import { AnswerReview } from './answer-review';
import { SavedProblemList } from './saved-problem-list';

interface ScriptStepsProps {
  audit: Audit;
  kind: FrictionKind;
  /** Read once, on mount. */
  draftState: DraftState | undefined;
  problems: readonly Problem[];
  onDraftEnded: () => void;
  onMoveOn: () => void;
}

export function ScriptSteps({
  audit,
  kind,
  draftState,
  problems,
  onDraftEnded,
  onMoveOn,
}: ScriptStepsProps): ReactElement {
  const navigation = useAppNavigation();
  const conversationId = { auditId: audit.id, kindCode: kind.code };
  const autosave = useDraftAutosave(conversationId);
  const { form, steps, stepIndex, reviewInput, openStep, submitStep } = useScriptForm(
    kind,
    draftState,
    autosave,
  );
  const actions = useConversationActions({ conversationId, autosave, onDraftEnded, onMoveOn });
  const step = steps[stepIndex];
  const hasSavedProblems = problems.length > 0;
  const isFirstStep = stepIndex === 0;

  const secondaryButton = isFirstStep
    ? {
        label: hasSavedProblems ? 'Nothing more' : 'Nothing here',
        onPress: () => actions.requestCompletion(form.getValues()),
      }
    : { label: 'Back', onPress: () => openStep(stepIndex - 1) };
  const primaryButton = step
    ? { label: 'Next', onPress: submitStep }
    : { label: 'Save problem', onPress: () => reviewInput && actions.saveProblem(reviewInput) };

  return (
    <Page
      header={{
        title: kind.name,
        subtitle: step ? `Question ${stepIndex + 1} of ${steps.length}` : 'Ready to save',
        onBack: navigation.goBack,
        action: { label: 'Skip', onPress: () => actions.requestSkip(form.getValues()) },
      }}
      footer={
        <ButtonRow>
          <Button {...secondaryButton} variant="outlined" flexGrow={1} />
          <Button {...primaryButton} flexGrow={2} />
        </ButtonRow>
      }
    >
      <View style={styles.progress}>
        <Bar ratio={(stepIndex + 1) / (steps.length + 1)} />
      </View>
      <ScrollBody key={stepIndex}>
        {step && (
          <FormProvider {...form}>
            <QuestionPrompt
              icon={KIND_PRESENTATION[kind.code].icon}
              prompt={step.prompt}
              hint={step.hint}
            />
            <QuestionFields step={step} layout="conversation" onNext={submitStep} />
          </FormProvider>
        )}
        {!step && reviewInput && (
          <AnswerReview input={reviewInput} steps={steps} onEditStep={openStep} />
        )}
        {isFirstStep && audit.status === 'complete' && (
          <Notice message="This audit is finished. Adding a problem reopens it." />
        )}
        {isFirstStep && hasSavedProblems && <SavedProblemList problems={problems} />}
        {!isFirstStep && (
          <Button label="Discard draft" variant="text" onPress={actions.requestDiscard} />
        )}
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.xl, marginTop: spacing.md },
});
