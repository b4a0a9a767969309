import { describeUnfinishedKinds, listKindProgress } from '../lib/audits';
import { findAuditRows } from '../lib/dependents';
import {
  type Audit,
  type AuditInput,
  type Conversation,
  type ConversationStatus,
  KIND_CODES,
  type KindCode,
} from '../lib/model';
import { deleteInDependencyOrder, type Transaction, updateRow } from '../storage/storage';
import type { Services } from './services';

function createConversations(
  auditId: string,
  kindCodes: readonly KindCode[],
  status: ConversationStatus,
): Conversation[] {
  return kindCodes.map((kindCode) => ({ auditId, kindCode, status, stepIndex: 0, draft: null }));
}

export function updateAuditRow(
  services: Services,
  transaction: Transaction,
  auditId: string,
  changes: Partial<Audit>,
): Promise<void> {
  const updatedAt = services.getNow().toISOString();
  return updateRow(transaction, 'audits', auditId, { ...changes, updatedAt });
}

/** Returns the id of the new audit. */
export function createAudit(services: Services, input: AuditInput): Promise<string> {
  return services.storage.runTransaction(async (transaction) => {
    const id = services.createId();
    const createdAt = services.getNow().toISOString();
    await transaction.saveRows('audits', [
      { id, ...input, status: 'draft', createdAt, updatedAt: createdAt },
    ]);
    await transaction.saveRows('conversations', createConversations(id, KIND_CODES, 'not_started'));
    return id;
  });
}

export function updateAudit(services: Services, auditId: string, input: AuditInput): Promise<void> {
  return services.storage.runTransaction((transaction) =>
    updateAuditRow(services, transaction, auditId, input),
  );
}

export function reopenAudit(services: Services, auditId: string): Promise<void> {
  return services.storage.runTransaction((transaction) =>
    updateAuditRow(services, transaction, auditId, { status: 'draft' }),
  );
}

/** Returns the reasons for refusing. The audit is complete if and only if the list is empty. */
export async function markAuditComplete(
  services: Services,
  transaction: Transaction,
  auditId: string,
): Promise<string[]> {
  const progress = listKindProgress(await transaction.readSnapshot(), auditId);
  const refusalReasons = describeUnfinishedKinds(progress);
  if (refusalReasons.length === 0) {
    await updateAuditRow(services, transaction, auditId, { status: 'complete' });
  }
  return refusalReasons;
}

/** Runs markAuditComplete in its own transaction. */
export function finishAudit(services: Services, auditId: string): Promise<string[]> {
  return services.storage.runTransaction((transaction) =>
    markAuditComplete(services, transaction, auditId),
  );
}

/** Skips the kinds that are not started. Kinds in progress are unchanged. */
export function skipRemainingKinds(services: Services, auditId: string): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const kindCodes = listKindProgress(await transaction.readSnapshot(), auditId)
      .filter(({ status }) => status === 'not_started')
      .map(({ kind }) => kind.code);
    await transaction.saveRows('conversations', createConversations(auditId, kindCodes, 'skipped'));
  });
}

export function deleteAudit(services: Services, auditId: string): Promise<void> {
  return services.storage.runTransaction(async (transaction) => {
    const snapshot = await transaction.readSnapshot();
    await deleteInDependencyOrder(transaction, findAuditRows(snapshot, auditId));
  });
}
