import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { AppText } from '../../src/components/AppText';
import { Button, ButtonRow } from '../../src/components/Button';
import { type EntryFormValues, EntryNoteField } from '../../src/components/EntryNoteField';
import { FigureTiles } from '../../src/components/FigureTiles';
import { Column } from '../../src/components/Layout';
import { NumberField } from '../../src/components/NumberField';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { NEXT_CHECK_INTERVALS_IN_DAYS } from '../../src/config';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { TrackedImprovement } from '../../src/lib/improvements/analysis';
import { summarizeFigures } from '../../src/lib/improvements/summaries';
import type { EntryInput } from '../../src/lib/model';
import { recordEntry } from '../../src/services/history';
import { addDays, type Day } from '../../src/utils/dates';
import { useAppNavigation } from '../routes';

interface DueCheckFormProps {
  tracked: TrackedImprovement;
  progressLabel: string;
  today: Day;
  onNext: () => void;
}

const NO_INTERVAL = 0;
const INTERVAL_OPTIONS = [
  { value: NO_INTERVAL, label: 'Not set' },
  ...NEXT_CHECK_INTERVALS_IN_DAYS.map((dayCount) => ({
    value: dayCount,
    label: `${dayCount} days`,
  })),
];

export function DueCheckForm({
  tracked,
  progressLabel,
  today,
  onNext,
}: DueCheckFormProps): ReactElement {
  const { improvement } = tracked;
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const runAction = useAction();
  const [intervalInDays, setIntervalInDays] = useState(NO_INTERVAL);
  const form = useValidatedForm<EntryFormValues, EntryInput>('entry', {
    hours: '',
    date: today,
    note: '',
  });
  const { confirmLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit((input) =>
    runAction(async (services) => {
      const nextCheckAt =
        intervalInDays === NO_INTERVAL ? undefined : addDays(today, intervalInDays);
      await recordEntry(
        services,
        { ...input, improvementId: improvement.id, figure: 'current', date: today },
        nextCheckAt,
      );
      onNext();
    }),
  );

  async function handleSkip(): Promise<void> {
    if (await confirmLeave()) onNext();
  }

  return (
    <Page
      header={{ title: 'Checks due', subtitle: progressLabel, onBack: navigation.goBack }}
      footer={
        <ButtonRow>
          <Button label="Skip" variant="outlined" flexGrow={1} onPress={handleSkip} />
          <Button label="Save check" flexGrow={2} onPress={handleSave} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {improvement.description}
        </AppText>
        <FormProvider {...form}>
          <NumberField
            name="hours"
            label="Hours it saves a year now"
            autoFocus
            onNext={handleSave}
          />
          <FigureTiles summaries={summarizeFigures(tracked, formatter)} />
          <Column gap="sm">
            <AppText variant="strong">Next check</AppText>
            <SegmentedControl
              label="Next check"
              options={INTERVAL_OPTIONS}
              selectedValue={intervalInDays}
              onSelect={setIntervalInDays}
            />
          </Column>
          <EntryNoteField confirmedHours={improvement.confirmedHours} formatter={formatter} />
        </FormProvider>
      </ScrollBody>
    </Page>
  );
}
