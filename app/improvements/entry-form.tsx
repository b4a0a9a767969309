import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { AppText } from '../../src/components/AppText';
import { DateField } from '../../src/components/DateField';
import { type EntryFormValues, EntryNoteField } from '../../src/components/EntryNoteField';
import { FormPage } from '../../src/components/FormPage';
import { NumberField } from '../../src/components/NumberField';
import { useDialog } from '../../src/context/DialogContext';
import { useToast } from '../../src/context/ToastContext';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import { analyzeImprovements } from '../../src/lib/improvements/analysis';
import { applyCorrection, hasEditableDate } from '../../src/lib/improvements/history';
import {
  CLEARS_REGRESSION_MESSAGE,
  FIGURE_LABELS,
  getFigureHours,
  wouldClearRegression,
} from '../../src/lib/improvements/status';
import {
  BACKDATED_CHECK_MESSAGE,
  describeEntry,
  FIGURE_ACTION_LABELS,
  FIGURE_UNIT,
} from '../../src/lib/improvements/summaries';
import type { EntryInput, FigureName } from '../../src/lib/model';
import { correctEntry, recordEntry } from '../../src/services/history';
import type { Services } from '../../src/services/services';
import { figureColors } from '../../src/theme';
import { getRequiredValue } from '../../src/utils/collections';
import { useAppNavigation, useRouteParams } from '../routes';

const QUESTIONS: Record<FigureName, string> = {
  estimated: 'What do you hope it will save?',
  confirmed: 'What did it save, once in place?',
  current: 'What does it still save?',
};

export default function EntryFormScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { improvementId, figure, entryId } = useRouteParams<'EntryForm'>();
  const formatter = useFormatter();
  const today = useToday();
  const runAction = useAction();
  const showDialog = useDialog();
  const showToast = useToast();
  const { improvement, entries } = getRequiredValue(
    analyzeImprovements(useSnapshot(), today).byId,
    improvementId,
  );
  const entry = entries.find(({ id }) => id === entryId);
  const initialValues = entry
    ? { hours: formatter.formatInput(entry.hours), date: entry.date, note: entry.note ?? '' }
    : { hours: '', date: today, note: '' };
  const form = useValidatedForm<EntryFormValues, EntryInput>('entry', initialValues, [
    initialValues.date,
  ]);
  const { markSaved } = useUnsavedChangesGuard(form.formState.isDirty);
  const hoursInput = useWatch({ control: form.control, name: 'hours' });

  async function saveNewEntry(services: Services, input: EntryInput): Promise<void> {
    const { isBackdated } = await recordEntry(services, { improvementId, figure, ...input });
    if (isBackdated) showToast(BACKDATED_CHECK_MESSAGE, 'warning');
    else showToast(`${FIGURE_LABELS[figure]} figure saved`);
    markSaved();
    navigation.popTo('ImprovementDetail', {
      improvementId,
      isNextCheckOpen: figure !== 'estimated',
    });
  }

  async function saveCorrection(services: Services, id: string, input: EntryInput): Promise<void> {
    const correctedEntries = entries.map((item) =>
      item.id === id ? applyCorrection(item, input) : item,
    );
    if (wouldClearRegression(improvement, correctedEntries)) {
      const isConfirmed = await showDialog({
        title: 'Save this correction?',
        message: CLEARS_REGRESSION_MESSAGE,
        confirmLabel: 'Save correction',
      });
      if (!isConfirmed) return;
    }
    await correctEntry(services, id, input);
    showToast('Entry corrected');
    markSaved();
    navigation.goBack();
  }

  const handleSave = form.handleSubmit((input) =>
    runAction((services) =>
      entry ? saveCorrection(services, entry.id, input) : saveNewEntry(services, input),
    ),
  );

  function getHoursHelp(): string | undefined {
    if (entry) return 'A correction replaces this entry. Use it for a typing mistake.';
    const storedHours = getFigureHours(improvement, figure);
    if (storedHours === null) return undefined;
    return `${FIGURE_LABELS[figure]} is ${formatter.formatExactHours(storedHours)} now. That figure stays in the history.`;
  }

  return (
    <FormPage
      title={entry ? 'Correct entry' : FIGURE_ACTION_LABELS[figure]}
      subtitle={improvement.description}
      onBack={navigation.goBack}
      onSubmit={handleSave}
    >
      <AppText role="heading" variant="section" color={figureColors[figure].onPage}>
        {entry ? describeEntry(entry, formatter) : QUESTIONS[figure]}
      </AppText>
      <FormProvider {...form}>
        <NumberField name="hours" label={FIGURE_UNIT} help={getHoursHelp()} autoFocus />
        {hasEditableDate(figure, hoursInput) && (
          <DateField name="date" label="Date measured" maxDay={today} formatter={formatter} />
        )}
        <EntryNoteField
          confirmedHours={figure === 'current' ? improvement.confirmedHours : null}
          formatter={formatter}
        />
      </FormProvider>
    </FormPage>
  );
}
