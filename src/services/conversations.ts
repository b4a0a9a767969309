import { isFinishedStatus, listConversationProblems } from '../lib/audits';
import type {
  AuditStatus,
  Conversation,
  ConversationId,
  ConversationStatus,
  DraftState,
} from '../lib/model';
import { getConversationKey, getRequiredRow, type Transaction } from '../storage/storage';
import { markAuditComplete, updateAuditRow } from './audits';
import type { Services } from './services';

/** The statuses that saving a draft overwrites, and that discarding it restores. */
export interface StatusesBeforeDraft {
  audit?: AuditStatus;
  conversation?: ConversationStatus;
}

type ConversationChanges = Pick<Conversation, 'status'> & Partial<Conversation>;

const NO_DRAFT = { stepIndex: 0, draft: null } as const;

/** Also reopens a complete audit if the new status leaves this conversation unfinished. */
async function saveConversationRow(
  services: Services,
  transaction: Transaction,
  { auditId, kindCode }: ConversationId,
  changes: ConversationChanges,
): Promise<void> {
  const key = getConversationKey({ auditId, kindCode });
  const existingRow = await transaction.getRow('conversations', key);
  await transaction.saveRows('conversations', [
    { auditId, kindCode, ...NO_DRAFT, ...existingRow, ...changes },
  ]);

  const audit = await getRequiredRow(transaction, 'audits', auditId);
  if (audit.status === 'complete' && !isFinishedStatus(changes.status)) {
    await updateAuditRow(services, transaction, auditId, { status: 'draft' });
  }
}

/** Sets the status to "done" and removes the draft, inside `transaction`. */
export function markConversationDone(
  services: Services,
  transaction: Transaction,
  conversationId: ConversationId,
): Promise<void> {
  return saveConversationRow(services, transaction, conversationId, {
    status: 'done',
    ...NO_DRAFT,
  });
}

export function saveDraft(
  services: Services,
  conversationId: ConversationId,
  draftState: DraftState,
): Promise<void> {
  return services.storage.runTransaction((transaction) =>
    saveConversationRow(services, transaction, conversationId, {
      status: 'in_progress',
      ...draftState,
    }),
  );
}

/** Completes an audit that a draft reopened, unless one of its kinds is unfinished. */
async function restoreAuditStatus(
  services: Services,
  transaction: Transaction,
  { auditId }: ConversationId,
  statusesBeforeDraft: StatusesBeforeDraft,
): Promise<void> {
  const audit = await getRequiredRow(transaction, 'audits', auditId);
  if (statusesBeforeDraft.audit === 'complete' && audit.status === 'draft') {
    await markAuditComplete(services, transaction, auditId);
  }
}

/** Restores the conversation's status if it was done or skipped, and the audit's if it was complete. */
export function discardDraft(
  services: Services,
  conversationId: ConversationId,
  statusesBeforeDraft: StatusesBeforeDraft = {},
): Promise<void> {
  const previousStatus = statusesBeforeDraft.conversation ?? 'not_started';
  return services.storage.runTransaction(async (transaction) => {
    const problems = listConversationProblems(
      await transaction.listRows('problems'),
      conversationId,
    );
    const defaultStatus = problems.length > 0 ? 'done' : 'not_started';
    const status = isFinishedStatus(previousStatus) ? previousStatus : defaultStatus;
    await saveConversationRow(services, transaction, conversationId, { status, ...NO_DRAFT });
    await restoreAuditStatus(services, transaction, conversationId, statusesBeforeDraft);
  });
}

/** Marks the conversation done without adding a problem, which discards any draft. */
export function completeConversation(
  services: Services,
  conversationId: ConversationId,
  statusesBeforeDraft: StatusesBeforeDraft = {},
): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    await markConversationDone(services, transaction, conversationId);
    await restoreAuditStatus(services, transaction, conversationId, statusesBeforeDraft);
  });
}

/** Keeps the saved problems and the draft. */
export function skipConversation(
  services: Services,
  conversationId: ConversationId,
): Promise<void> {
  return services.storage.runTransaction((transaction) =>
    saveConversationRow(services, transaction, conversationId, { status: 'skipped' }),
  );
}
