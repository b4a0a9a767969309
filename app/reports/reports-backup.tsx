import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { BusyDialog } from '../../src/components/BusyDialog';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ImportDialog } from '../../src/components/ImportDialog';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { Section } from '../../src/components/Section';
import { useBackupImport } from '../../src/hooks/useBackupImport';
import { useBusyIndicator } from '../../src/hooks/useBusyIndicator';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSharing } from '../../src/hooks/useSharing';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { describeLastBackup, getBackupWarning } from '../../src/lib/backup/status';
import { getCompany } from '../../src/lib/snapshot';
import { useAppNavigation } from '../routes';

export default function ReportsBackupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const backupWarning = getBackupWarning(snapshot, useToday(), formatter);
  const busyIndicator = useBusyIndicator();
  const { shareReport, exportBackup } = useSharing(busyIndicator);
  const { pendingBackup, pickBackup, confirmImport, cancelImport } = useBackupImport(
    busyIndicator,
    navigation.popToTop,
  );

  return (
    <Page header={{ title: 'Reports & backup', onBack: navigation.goBack }}>
      <ScrollBody>
        <Section title="Report">
          <Card>
            <AppText variant="detail">
              The ranked list with every sum written out, and your improvements. It shows your
              hourly costs.
            </AppText>
            <Button
              label="Share PDF report"
              icon="document-outline"
              variant="outlined"
              onPress={() => shareReport('pdf')}
            />
            <Button
              label="Share text report"
              icon="reader-outline"
              variant="outlined"
              onPress={() => shareReport('txt')}
            />
          </Card>
        </Section>
        <Section title="Backup" subtitle={describeLastBackup(getCompany(snapshot), formatter)}>
          {backupWarning !== null && <Notice tone="warning" message={backupWarning} />}
          <Card>
            <AppText variant="detail">
              One file with all your data. Keep it somewhere other than this phone, and import it to
              move to a new one.
            </AppText>
            <Button label="Export backup" icon="share-outline" onPress={exportBackup} />
            <Button
              label="Import backup"
              icon="download-outline"
              variant="outlined"
              onPress={pickBackup}
            />
          </Card>
        </Section>
      </ScrollBody>
      {pendingBackup && (
        <ImportDialog
          backup={pendingBackup}
          existing={{ snapshot, onExport: exportBackup }}
          formatter={formatter}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      )}
      {busyIndicator.busyLabel !== null && <BusyDialog title={busyIndicator.busyLabel} />}
    </Page>
  );
}
