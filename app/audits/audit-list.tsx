import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { AuditProgress } from '../../src/components/AuditProgress';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { EmptyState } from '../../src/components/EmptyState';
import { Column } from '../../src/components/Layout';
import { ListBody } from '../../src/components/ListBody';
import { Page } from '../../src/components/Page';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { describeRoleAndDate, summarizeAudits } from '../../src/lib/audits';
import { useAppNavigation } from '../routes';

export default function AuditListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();

  return (
    <Page
      header={{ title: 'Audits', onBack: navigation.goBack }}
      footer={
        <Button label="New audit" icon="add" onPress={() => navigation.navigate('AuditForm', {})} />
      }
    >
      <ListBody
        items={summarizeAudits(snapshot)}
        getKey={({ audit }) => audit.id}
        initialRowCount={5}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No audits yet"
            message="Start one for each role or team that you talk to."
          />
        }
        renderItem={(summary) => (
          <Card
            onPress={() => navigation.navigate('ConversationList', { auditId: summary.audit.id })}
          >
            <Column>
              <AppText variant="strong">{summary.audit.title}</AppText>
              <AppText variant="detail">{describeRoleAndDate(summary.audit, formatter)}</AppText>
            </Column>
            <AuditProgress summary={summary} formatter={formatter} />
          </Card>
        )}
      />
    </Page>
  );
}
