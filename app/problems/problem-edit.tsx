import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { AppText } from '../../src/components/AppText';
import { ChoiceField } from '../../src/components/ChoiceField';
import { Deferred } from '../../src/components/Deferred';
import { FormPage } from '../../src/components/FormPage';
import { Column } from '../../src/components/Layout';
import { QuestionFields } from '../../src/components/QuestionFields';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useProblemActions } from '../../src/hooks/useProblemActions';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { KindCode, ProblemDraft, ProblemInput } from '../../src/lib/model';
import { convertProblemToDraft } from '../../src/lib/problem-draft';
import { buildScriptSteps, isFreeTextStep } from '../../src/lib/script';
import { getKind, getProblem, listKindsInOrder } from '../../src/lib/snapshot';
import { updateProblem } from '../../src/services/problems';
import { colors } from '../../src/theme';
import { useAppNavigation, useRouteParams } from '../routes';

type WithKind<Values> = Values & { kindCode: KindCode };

export default function ProblemEditScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { problemId, focusedField } = useRouteParams<'ProblemEdit'>();
  const snapshot = useSnapshot();
  const runAction = useAction();
  const { showSavedToast } = useProblemActions();
  const problem = getProblem(snapshot, problemId);
  const kind = getKind(snapshot, problem.kindCode);
  const draft = convertProblemToDraft(problem, kind, useFormatter());
  const steps = buildScriptSteps(kind, draft.answers);
  const form = useValidatedForm<WithKind<ProblemDraft>, WithKind<ProblemInput>>('editedProblem', {
    ...draft,
    kindCode: problem.kindCode,
  });
  const { markSaved } = useUnsavedChangesGuard(form.formState.isDirty);

  const { setFocus } = form;
  useEffect(() => {
    if (!focusedField) return;
    setFocus(focusedField);
    // A native screen that is not attached yet can ignore the first request.
    return navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) setFocus(focusedField);
    });
  }, [navigation, setFocus, focusedField]);

  const handleSave = form.handleSubmit((input) =>
    runAction(async (services) => {
      showSavedToast(await updateProblem(services, problemId, input));
      markSaved();
      navigation.goBack();
    }),
  );

  const numberFields = steps
    .filter((step) => !isFreeTextStep(step))
    .map((step) => (
      <Column key={step.type} gap="sm">
        <AppText variant="detail" color={colors.violetLight}>
          {step.prompt} {step.hint}
        </AppText>
        <QuestionFields step={step} layout="form" />
      </Column>
    ));

  return (
    <FormPage title="Edit problem" onBack={navigation.goBack} onSubmit={handleSave}>
      <FormProvider {...form}>
        <Column gap="section">
          <ChoiceField
            name="kindCode"
            label="Friction kind"
            prompt="Choose a kind"
            choices={listKindsInOrder(snapshot).map(({ code, name }) => ({
              value: code,
              label: name,
            }))}
          />
          {steps.filter(isFreeTextStep).map((step, index) => (
            <QuestionFields key={index} step={step} layout="form" />
          ))}
          {/* A field must be mounted before it can take focus. */}
          {focusedField ? numberFields : <Deferred>{numberFields}</Deferred>}
        </Column>
      </FormProvider>
    </FormPage>
  );
}
