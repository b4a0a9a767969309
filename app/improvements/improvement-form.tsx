import { type ReactElement, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';

import type { Choice } from '../../src/components/ChoiceDialog';
import { ChoiceField } from '../../src/components/ChoiceField';
import { FigureFields, type FigureFormValues } from '../../src/components/FigureFields';
import { FormPage } from '../../src/components/FormPage';
import { Column } from '../../src/components/Layout';
import { TextField } from '../../src/components/TextField';
import { useToast } from '../../src/context/ToastContext';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { Formatter } from '../../src/lib/formatter';
import { analyzeImprovements, type TrackedImprovement } from '../../src/lib/improvements/analysis';
import { findEffectiveEntry } from '../../src/lib/improvements/history';
import { BACKDATED_CHECK_MESSAGE } from '../../src/lib/improvements/summaries';
import { type Audit, FIGURE_NAMES, type ImprovementInput } from '../../src/lib/model';
import { analyzeProblems } from '../../src/lib/problem-analysis';
import type { RankedProblem } from '../../src/lib/ranking';
import { createImprovement, updateImprovement } from '../../src/services/improvements';
import { createRecord } from '../../src/utils/collections';
import type { Day } from '../../src/utils/dates';
import { useAppNavigation, useRouteParams } from '../routes';

interface ImprovementFormValues extends FigureFormValues {
  problemId: string;
  description: string;
  notes: string;
}

function getInitialFigures(
  entries: TrackedImprovement['entries'],
  today: Day,
  formatter: Formatter,
): FigureFormValues {
  return createRecord(FIGURE_NAMES, (figure) => {
    const entry = findEffectiveEntry(entries, figure);
    if (entry === null) return { hours: '', date: today };
    return {
      hours: formatter.formatInput(entry.hours),
      date: entry.hours === null ? today : entry.date,
    };
  });
}

function listProblemChoices(
  ranked: readonly RankedProblem[],
  audits: readonly Audit[],
): Choice<string>[] {
  const auditTitlesById = new Map(audits.map(({ id, title }) => [id, title]));
  return ranked.map(({ problem }) => ({
    value: problem.id,
    label: problem.title,
    detail: auditTitlesById.get(problem.auditId),
  }));
}

export default function ImprovementFormScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { improvementId, problemId = '' } = useRouteParams<'ImprovementForm'>();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const today = useToday();
  const runAction = useAction();
  const showToast = useToast();
  const tracked = improvementId
    ? analyzeImprovements(snapshot, today).byId.get(improvementId)
    : undefined;
  const entries = tracked?.entries ?? [];
  const { ranked } = analyzeProblems(snapshot);
  const problemChoices = useMemo(
    () => listProblemChoices(ranked, snapshot.audits),
    [ranked, snapshot.audits],
  );

  const form = useValidatedForm<ImprovementFormValues, ImprovementInput>(
    'improvement',
    {
      problemId: tracked?.improvement.problemId ?? problemId,
      description: tracked?.improvement.description ?? '',
      notes: tracked?.improvement.notes ?? '',
      ...getInitialFigures(entries, today, formatter),
    },
    entries.map(({ date }) => date),
  );
  const { markSaved } = useUnsavedChangesGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit((input) =>
    runAction(async (services) => {
      const result = improvementId
        ? await updateImprovement(services, improvementId, input)
        : await createImprovement(services, input);
      if (result.isBackdated) showToast(BACKDATED_CHECK_MESSAGE, 'warning');
      else showToast('Improvement saved');
      markSaved();
      if (improvementId) navigation.goBack();
      else navigation.replace('ImprovementDetail', { improvementId: result.improvementId });
    }),
  );

  return (
    <FormPage
      title={improvementId ? 'Edit improvement' : 'Add improvement'}
      onBack={navigation.goBack}
      onSubmit={handleSave}
    >
      <FormProvider {...form}>
        <Column gap="section">
          <ChoiceField
            name="problemId"
            label="Problem"
            prompt="Choose a problem"
            choices={problemChoices}
            isSearchable
          />
          <TextField
            name="description"
            label="Description"
            inputProps={{ multiline: true, placeholder: 'What is the change?' }}
          />
          {FIGURE_NAMES.map((figure) => (
            <FigureFields
              key={figure}
              figure={figure}
              effectiveEntry={findEffectiveEntry(entries, figure)}
              today={today}
              formatter={formatter}
            />
          ))}
          <TextField
            name="notes"
            label="Notes"
            inputProps={{ multiline: true, placeholder: 'Optional' }}
          />
        </Column>
      </FormProvider>
    </FormPage>
  );
}
