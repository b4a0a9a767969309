import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { BusyDialog } from '../../src/components/BusyDialog';
import { Button } from '../../src/components/Button';
import { CompanyFields, type CompanyFormValues } from '../../src/components/CompanyFields';
import { ImportDialog } from '../../src/components/ImportDialog';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TitleCard } from '../../src/components/TitleCard';
import { DEFAULT_WEEKS_PER_YEAR } from '../../src/config';
import { useServices } from '../../src/context/ServicesContext';
import { useAction } from '../../src/hooks/useAction';
import { useBackupImport } from '../../src/hooks/useBackupImport';
import { useBusyIndicator } from '../../src/hooks/useBusyIndicator';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { CompanyInput } from '../../src/lib/model';
import { saveCompany } from '../../src/services/company';

export default function CompanySetupScreen(): ReactElement {
  const { locale } = useServices();
  const formatter = useFormatter();
  const runAction = useAction();
  const busyIndicator = useBusyIndicator();
  const { pendingBackup, pickBackup, confirmImport, cancelImport } = useBackupImport(busyIndicator);
  const form = useValidatedForm<CompanyFormValues, CompanyInput>('company', {
    name: '',
    currency: locale.currencyCode,
    defaultHourlyCost: '',
    weeksPerYear: String(DEFAULT_WEEKS_PER_YEAR),
  });

  // Screens switches to Home as soon as a company exists.
  const handleSave = form.handleSubmit((input) =>
    runAction((services) => saveCompany(services, input)),
  );

  return (
    <Page footer={<Button label="Save" onPress={handleSave} />}>
      <ScrollBody>
        <TitleCard
          title="Hourmend"
          subtitle="Set up your company, then find out where its hours go."
        />
        <Notice
          icon="phone-portrait-outline"
          message="Your data lives only on this device, and is lost with it unless you export a backup."
        />
        <Button
          label="Restore from backup"
          icon="download-outline"
          variant="text"
          onPress={pickBackup}
        />
        <FormProvider {...form}>
          <CompanyFields onSubmit={handleSave} />
        </FormProvider>
      </ScrollBody>
      {pendingBackup && (
        <ImportDialog
          backup={pendingBackup}
          formatter={formatter}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      )}
      {busyIndicator.busyLabel !== null && <BusyDialog title={busyIndicator.busyLabel} />}
    </Page>
  );
}
