import { type ReactElement, useState } from 'react';

import { useSnapshot } from '../../src/hooks/useSnapshot';
import {
  findConversation,
  findNextUnfinishedKind,
  listConversationProblems,
  listKindProgress,
} from '../../src/lib/audits';
import type { ConversationId, DraftState, Snapshot } from '../../src/lib/model';
import { getAudit, getKind } from '../../src/lib/snapshot';
import { getConversationKey } from '../../src/storage/storage';
import { getPendingDraft } from '../../src/store/drafts';
import { useAppNavigation, useRouteParams } from '../routes';
import { ConversationSummary } from './conversation-summary';
import { ScriptSteps } from './script-steps';

/** A pending draft is newer than the one in the database. */
function findDraftState(
  snapshot: Snapshot,
  conversationId: ConversationId,
): DraftState | undefined {
  const row = findConversation(snapshot.conversations, conversationId);
  const storedState = row?.draft ? { draft: row.draft, stepIndex: row.stepIndex } : undefined;
  return getPendingDraft(getConversationKey(conversationId)) ?? storedState;
}

function KindConversation({ auditId, kindCode }: ConversationId): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = useSnapshot();
  const [draftState, setDraftState] = useState(() =>
    findDraftState(snapshot, { auditId, kindCode }),
  );
  const [isAddingProblem, setIsAddingProblem] = useState(draftState !== undefined);
  // Incrementing this key remounts ScriptSteps with an empty form.
  const [formKey, setFormKey] = useState(0);

  const problems = listConversationProblems(snapshot.problems, { auditId, kindCode });
  const nextKind = findNextUnfinishedKind(listKindProgress(snapshot, auditId), kindCode);

  function handleMoveOn(): void {
    if (nextKind) navigation.setParams({ kindCode: nextKind.code });
    else navigation.goBack();
  }

  function handleDraftEnded(): void {
    setDraftState(undefined);
    setIsAddingProblem(false);
    setFormKey(formKey + 1);
  }

  const commonProps = {
    audit: getAudit(snapshot, auditId),
    kind: getKind(snapshot, kindCode),
    problems,
    onMoveOn: handleMoveOn,
  };

  if (problems.length > 0 && !isAddingProblem) {
    return (
      <ConversationSummary
        {...commonProps}
        nextKind={nextKind}
        onAddProblem={() => setIsAddingProblem(true)}
      />
    );
  }
  return (
    <ScriptSteps
      key={formKey}
      {...commonProps}
      draftState={draftState}
      onDraftEnded={handleDraftEnded}
    />
  );
}

export default function ConversationScreen(): ReactElement {
  const { auditId, kindCode } = useRouteParams<'Conversation'>();
  return <KindConversation key={kindCode} auditId={auditId} kindCode={kindCode} />;
}
