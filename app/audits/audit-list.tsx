import type { ReactElement } from 'react';

import { AuditRow } from '../../src/components/AuditRow';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { ListBody } from '../../src/components/ListBody';
import { Page } from '../../src/components/Page';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { summarizeAudits } from '../../src/lib/audits';
import { useAppNavigation } from '../routes';

export default function AuditListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const formatter = useFormatter();

  function handleOpen(auditId: string): void {
    navigation.navigate('ConversationList', { auditId });
  }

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
          <AuditRow {...summary} formatter={formatter} onOpen={handleOpen} />
        )}
      />
    </Page>
  );
}
