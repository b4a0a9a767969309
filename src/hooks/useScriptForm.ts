import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath } from 'react-hook-form';

import type { DraftState, FrictionKind, ProblemDraft, ProblemInput } from '../lib/model';
import { createInitialDraft } from '../lib/problem-draft';
import { buildScriptSteps, listStepFields, type ScriptStep } from '../lib/script';
import type { DraftAutosave } from './useDraftAutosave';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

interface ScriptForm {
  form: ValidatedForm<ProblemDraft, ProblemInput>;
  steps: ScriptStep[];
  /** Equals `steps.length` on the review step. */
  stepIndex: number;
  /** The validated answers. `null` until the review step is first reached. */
  reviewInput: ProblemInput | null;
  openStep(stepIndex: number): void;
  /** Advances if the current step is valid, and otherwise shows its errors. */
  submitStep(): Promise<void>;
}

/** Drives the problem form one step at a time, and reports every change to `autosave`. */
export function useScriptForm(
  kind: FrictionKind,
  savedState: DraftState | undefined,
  autosave: DraftAutosave,
): ScriptForm {
  const [initialDraft] = useState(() => createInitialDraft(kind, savedState?.draft));
  const form = useValidatedForm<ProblemDraft, ProblemInput>('newProblem', initialDraft);
  const steps = buildScriptSteps(kind, initialDraft.answers);
  const reviewIndex = steps.length;
  const [stepIndex, setStepIndex] = useState(Math.min(savedState?.stepIndex ?? 0, reviewIndex));
  const [reviewInput, setReviewInput] = useState<ProblemInput | null>(null);

  function openStep(nextIndex: number): void {
    setStepIndex(nextIndex);
    autosave.saveImmediately({ draft: structuredClone(form.getValues()), stepIndex: nextIndex });
  }

  function openFirstInvalidStep(): void {
    const hasError = (step: ScriptStep): boolean =>
      listStepFields(step).some((field) => form.getFieldState(field).invalid);
    openStep(Math.max(steps.findIndex(hasError), 0));
  }

  const openReview = form.handleSubmit((input) => {
    setReviewInput(input);
    if (stepIndex !== reviewIndex) openStep(reviewIndex);
  }, openFirstInvalidStep);

  async function submitStep(): Promise<void> {
    const step = steps[stepIndex];
    if (!step || !(await form.trigger(listStepFields(step), { shouldFocus: true }))) return;
    if (stepIndex + 1 === reviewIndex) await openReview();
    else openStep(stepIndex + 1);
  }

  const handleFieldChange = useEffectEvent((field: FieldPath<ProblemDraft>) => {
    if (form.getFieldState(field).invalid) form.clearErrors(field);
    autosave.scheduleSave({ draft: structuredClone(form.getValues()), stepIndex });
  });

  const resumeReview = useEffectEvent(() => {
    if (stepIndex === reviewIndex) void openReview();
  });

  const { subscribe } = form;
  useEffect(() => {
    resumeReview();
    return subscribe({
      formState: { values: true },
      callback: ({ name, type }) => {
        if (type === 'change') handleFieldChange(name as FieldPath<ProblemDraft>);
      },
    });
  }, [subscribe]);

  return { form, steps, stepIndex, reviewInput, openStep, submitStep };
}
