import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { BusyDialog } from '../../src/components/BusyDialog';
import { Card } from '../../src/components/Card';
import { CompanyFields, type CompanyFormValues } from '../../src/components/CompanyFields';
import { FormPage } from '../../src/components/FormPage';
import { LinkRow } from '../../src/components/LinkRow';
import { Notice } from '../../src/components/Notice';
import { useToast } from '../../src/context/ToastContext';
import { useAction } from '../../src/hooks/useAction';
import { useBusyIndicator } from '../../src/hooks/useBusyIndicator';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { CompanyInput } from '../../src/lib/model';
import { getCompany } from '../../src/lib/snapshot';
import { saveCompany } from '../../src/services/company';
import { useAppNavigation } from '../routes';

/** With fewer problems, duplicate detection ends sooner than a busy indicator could be read. */
const MIN_SLOW_PROBLEM_COUNT = 500;

export default function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const company = getCompany(snapshot);
  const formatter = useFormatter();
  const runAction = useAction();
  const showToast = useToast();
  const { busyLabel, runWithIndicator } = useBusyIndicator();
  const form = useValidatedForm<CompanyFormValues, CompanyInput>('company', {
    name: company.name,
    currency: company.currency,
    defaultHourlyCost: formatter.formatInput(company.defaultHourlyCost) ?? '',
    weeksPerYear: String(company.weeksPerYear),
  });
  const { markSaved } = useUnsavedChangesGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit((input) =>
    runAction(async (services) => {
      const saveInput = (): Promise<void> => saveCompany(services, input);
      // New working weeks rerun duplicate detection over every problem.
      const isSlow =
        input.weeksPerYear !== company.weeksPerYear &&
        snapshot.problems.length >= MIN_SLOW_PROBLEM_COUNT;
      if (isSlow) await runWithIndicator('Reworking the figures', saveInput);
      else await saveInput();
      showToast('Settings saved');
      markSaved();
      navigation.goBack();
    }),
  );

  return (
    <FormPage title="Settings" onBack={navigation.goBack} onSubmit={handleSave}>
      <Notice message="New working weeks or a new hourly cost rework every problem's figures. A new currency converts nothing: only the symbol changes." />
      <FormProvider {...form}>
        <CompanyFields onSubmit={handleSave} />
      </FormProvider>
      <Card isDense>
        <LinkRow
          icon="trash-outline"
          tone="danger"
          title="Erase all data"
          onPress={() => navigation.navigate('EraseData')}
        />
      </Card>
      {busyLabel !== null && <BusyDialog title={busyLabel} />}
    </FormPage>
  );
}
