import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { AppText } from '../../src/components/AppText';
import { BulletList } from '../../src/components/BulletList';
import { BusyDialog } from '../../src/components/BusyDialog';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TextField } from '../../src/components/TextField';
import { useToast } from '../../src/context/ToastContext';
import { useAction } from '../../src/hooks/useAction';
import { useBusyIndicator } from '../../src/hooks/useBusyIndicator';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { describeContents, describeLastBackup } from '../../src/lib/backup/status';
import { getCompany } from '../../src/lib/snapshot';
import { eraseAllData } from '../../src/services/company';
import { resetStores } from '../../src/store/reset';
import { normalizeText, quoteText } from '../../src/utils/text';
import { useAppNavigation } from '../routes';

export default function EraseDataScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const runAction = useAction();
  const showToast = useToast();
  const { busyLabel, runWithIndicator } = useBusyIndicator();
  const form = useForm({ defaultValues: { typedName: '' } });
  const typedName = useWatch({ control: form.control, name: 'typedName' });
  const company = getCompany(snapshot);
  const isNameMatching = normalizeText(typedName) === normalizeText(company.name);

  // Screens switches to first run as soon as the company is gone.
  function handleErase(): Promise<void> {
    return runAction(async (services) => {
      await runWithIndicator('Erasing', () => eraseAllData(services));
      resetStores();
      showToast('All data erased');
    });
  }

  return (
    <Page
      header={{ title: 'Erase all data', isDanger: true, onBack: navigation.goBack }}
      footer={
        <Button
          label="Erase all data"
          variant="danger"
          isDisabled={!isNameMatching}
          onPress={handleErase}
        />
      }
    >
      <ScrollBody>
        <Card>
          <AppText variant="strong">This cannot be undone. You will lose:</AppText>
          <BulletList
            items={[
              'Your company details',
              ...describeContents(snapshot, formatter),
              "This app's copies of reports and backups",
            ]}
          />
        </Card>
        <Notice
          tone="warning"
          message={`${describeLastBackup(company, formatter)}. If you may want this data again, export one first from Reports & backup.`}
        />
        <FormProvider {...form}>
          <TextField
            name="typedName"
            label="Type the company name to confirm"
            help={quoteText(company.name)}
            inputProps={{ autoCorrect: false, autoCapitalize: 'words' }}
          />
        </FormProvider>
      </ScrollBody>
      {busyLabel !== null && <BusyDialog title={busyLabel} />}
    </Page>
  );
}
