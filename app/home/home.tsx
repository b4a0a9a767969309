import type { ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { EmptyState } from '../../src/components/EmptyState';
import { LinkRow } from '../../src/components/LinkRow';
import { Notice } from '../../src/components/Notice';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { TitleCard } from '../../src/components/TitleCard';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { describeLastBackup, getBackupWarning } from '../../src/lib/backup/status';
import { getCompany } from '../../src/lib/snapshot';
import { useAppNavigation } from '../routes';
import { ImprovementsOverview } from './improvements-overview';
import { ProblemsOverview } from './problems-overview';

export default function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const today = useToday();
  const company = getCompany(snapshot);
  const backupWarning = getBackupWarning(snapshot, today, formatter);
  const hasAudits = snapshot.audits.length > 0;

  function handleOpenReports(): void {
    navigation.navigate('ReportsBackup');
  }

  const newAuditButton = (
    <Button label="New audit" icon="add" onPress={() => navigation.navigate('AuditForm', {})} />
  );

  return (
    <Page footer={hasAudits && newAuditButton}>
      <ScrollBody>
        <TitleCard title={company.name} subtitle="Where the hours go" />
        {backupWarning !== null && (
          <Notice tone="warning" message={backupWarning} onPress={handleOpenReports} />
        )}
        {!hasAudits && (
          <EmptyState
            icon="chatbubbles-outline"
            title="No audits yet"
            message="Sit down with a colleague and talk through sixteen kinds of friction. Their figures become your ranked list."
          >
            {newAuditButton}
          </EmptyState>
        )}
        <ProblemsOverview snapshot={snapshot} />
        <ImprovementsOverview snapshot={snapshot} today={today} />
        <Card isDense>
          <LinkRow
            icon="document-text-outline"
            title="Reports & backup"
            detail={describeLastBackup(company, formatter)}
            onPress={handleOpenReports}
          />
          <LinkRow
            icon="settings-outline"
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
      </ScrollBody>
    </Page>
  );
}
