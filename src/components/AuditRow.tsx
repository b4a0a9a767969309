import type { ReactElement } from 'react';

import { type AuditSummary, describeRoleAndDate } from '../lib/audits';
import type { Formatter } from '../lib/formatter';
import { AppText } from './AppText';
import { AuditProgress } from './AuditProgress';
import { Card } from './Card';
import { Column } from './Layout';

interface AuditRowProps extends AuditSummary {
  formatter: Formatter;
  onOpen: (auditId: string) => void;
}

export function AuditRow({
  audit,
  finishedKindCount,
  problemCount,
  formatter,
  onOpen,
}: AuditRowProps): ReactElement {
  return (
    <Card onPress={() => onOpen(audit.id)}>
      <Column>
        <AppText variant="strong">{audit.title}</AppText>
        <AppText variant="detail">{describeRoleAndDate(audit, formatter)}</AppText>
      </Column>
      <AuditProgress summary={{ audit, finishedKindCount, problemCount }} formatter={formatter} />
    </Card>
  );
}
