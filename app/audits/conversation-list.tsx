import { type ReactElement, useCallback } from 'react';

import { AuditProgress } from '../../src/components/AuditProgress';
import { Button, ButtonRow } from '../../src/components/Button';
import { Deferred } from '../../src/components/Deferred';
import { KindRow } from '../../src/components/KindRow';
import { Column } from '../../src/components/Layout';
import { Page } from '../../src/components/Page';
import { ScrollBody } from '../../src/components/ScrollBody';
import { useAuditActions } from '../../src/hooks/useAuditActions';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { describeRoleAndDate, isFinishedStatus, listKindProgress } from '../../src/lib/audits';
import type { KindCode } from '../../src/lib/model';
import { NO_PROBLEM_FILTER } from '../../src/lib/problem-filter';
import { updateProblemFilter } from '../../src/store/filters';
import { DeletedRecord } from '../deleted-record';
import { useAppNavigation, useRouteParams } from '../routes';

const FIRST_PAINT_ROW_COUNT = 6;

export default function ConversationListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { auditId } = useRouteParams<'ConversationList'>();
  const snapshot = useSnapshot();
  const formatter = useFormatter();
  const actions = useAuditActions(auditId);
  const handleOpenKind = useCallback(
    (kindCode: KindCode) => navigation.navigate('Conversation', { auditId, kindCode }),
    [navigation, auditId],
  );

  const audit = snapshot.audits.find(({ id }) => id === auditId);
  if (!audit) return <DeletedRecord />;

  const progress = listKindProgress(snapshot, auditId);
  const problems = snapshot.problems.filter((problem) => problem.auditId === auditId);
  const finishedKindCount = progress.filter(({ status }) => isFinishedStatus(status)).length;
  const summary = { audit, finishedKindCount, problemCount: problems.length };

  function handleSeeProblems(): void {
    updateProblemFilter({ ...NO_PROBLEM_FILTER, auditId });
    navigation.navigate('ProblemList');
  }

  const kindRows = progress.map(({ kind, status, hasDraft }) => (
    <KindRow
      key={kind.code}
      kind={kind}
      status={status}
      hasDraft={hasDraft}
      problemCount={problems.filter(({ kindCode }) => kindCode === kind.code).length}
      formatter={formatter}
      onOpen={handleOpenKind}
    />
  ));
  const completeFooter = (
    <ButtonRow>
      <Button label="Reopen audit" variant="outlined" flexGrow={1} onPress={actions.reopenAudit} />
      {problems.length > 0 && (
        <Button label="See problems" flexGrow={1} onPress={handleSeeProblems} />
      )}
    </ButtonRow>
  );
  const draftFooter = (
    <ButtonRow>
      {progress.some(({ status }) => status === 'not_started') && (
        <Button
          label="Skip the rest"
          variant="outlined"
          flexGrow={1}
          onPress={actions.skipRemainingKinds}
        />
      )}
      <Button label="Finish audit" flexGrow={1} onPress={actions.requestFinish} />
    </ButtonRow>
  );

  return (
    <Page
      header={{
        title: audit.title,
        subtitle: describeRoleAndDate(audit, formatter),
        onBack: navigation.goBack,
        action: { label: 'Edit', onPress: () => navigation.navigate('AuditForm', { auditId }) },
      }}
      footer={audit.status === 'complete' ? completeFooter : draftFooter}
    >
      <ScrollBody>
        <AuditProgress summary={summary} formatter={formatter} />
        <Column gap="md">
          {kindRows.slice(0, FIRST_PAINT_ROW_COUNT)}
          <Deferred>
            {kindRows.slice(FIRST_PAINT_ROW_COUNT)}
            <Button
              label="Delete audit"
              icon="trash-outline"
              variant="dangerText"
              onPress={actions.requestDeletion}
            />
          </Deferred>
        </Column>
      </ScrollBody>
    </Page>
  );
}
