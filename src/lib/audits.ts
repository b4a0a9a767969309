import { groupByKey } from '../utils/collections';
import { compareStrings, joinWithAnd, joinWithDot } from '../utils/text';
import type { Formatter } from './formatter';
import type {
  Audit,
  Conversation,
  ConversationId,
  ConversationStatus,
  FrictionKind,
  KindCode,
  Problem,
  Snapshot,
} from './model';
import { listKindsInOrder } from './snapshot';

export interface KindProgress {
  kind: FrictionKind;
  status: ConversationStatus;
  hasDraft: boolean;
}

export interface AuditSummary {
  audit: Audit;
  finishedKindCount: number;
  problemCount: number;
}

export const CONVERSATION_STATUS_LABELS: Record<ConversationStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  done: 'Done',
  skipped: 'Skipped',
};

export function isFinishedStatus(status: ConversationStatus): boolean {
  return status === 'done' || status === 'skipped';
}

export function findConversation(
  conversations: readonly Conversation[],
  { auditId, kindCode }: ConversationId,
): Conversation | undefined {
  return conversations.find((row) => row.auditId === auditId && row.kindCode === kindCode);
}

/** Returns every kind in script order. A kind with no conversation row is not started. */
export function listKindProgress(snapshot: Snapshot, auditId: string): KindProgress[] {
  const conversations = snapshot.conversations.filter((row) => row.auditId === auditId);
  return listKindsInOrder(snapshot).map((kind) => {
    const row = findConversation(conversations, { auditId, kindCode: kind.code });
    return { kind, status: row?.status ?? 'not_started', hasDraft: Boolean(row?.draft) };
  });
}

/** Returns the first unfinished kind after `currentCode`, wrapping around to the start. */
export function findNextUnfinishedKind(
  progress: readonly KindProgress[],
  currentCode: KindCode,
): FrictionKind | null {
  const currentIndex = progress.findIndex(({ kind }) => kind.code === currentCode);
  const otherKinds = [...progress.slice(currentIndex + 1), ...progress.slice(0, currentIndex)];
  return otherKinds.find(({ status }) => !isFinishedStatus(status))?.kind ?? null;
}

/** Returns one sentence for each unfinished status, "in progress" first. */
export function describeUnfinishedKinds(progress: readonly KindProgress[]): string[] {
  return (['in_progress', 'not_started'] as const).flatMap((status) => {
    const names = progress.filter((item) => item.status === status).map(({ kind }) => kind.name);
    return names.length > 0
      ? [`${CONVERSATION_STATUS_LABELS[status]}: ${joinWithAnd(names)}.`]
      : [];
  });
}

export function describeRoleAndDate(audit: Audit, formatter: Formatter): string {
  return joinWithDot([audit.respondentRole, formatter.formatDay(audit.date)]);
}

export function listConversationProblems(
  problems: readonly Problem[],
  { auditId, kindCode }: ConversationId,
): Problem[] {
  return problems.filter((problem) => problem.auditId === auditId && problem.kindCode === kindCode);
}

export function listAuditsNewestFirst({ audits }: Snapshot): Audit[] {
  return [...audits].sort(
    (a, b) => compareStrings(b.date, a.date) || compareStrings(b.createdAt, a.createdAt),
  );
}

export function summarizeAudits(snapshot: Snapshot): AuditSummary[] {
  const finishedRows = snapshot.conversations.filter(({ status }) => isFinishedStatus(status));
  const finishedRowsByAuditId = groupByKey(finishedRows, (row) => row.auditId);
  const problemsByAuditId = groupByKey(snapshot.problems, (problem) => problem.auditId);
  return listAuditsNewestFirst(snapshot).map((audit) => ({
    audit,
    finishedKindCount: finishedRowsByAuditId.get(audit.id)?.length ?? 0,
    problemCount: problemsByAuditId.get(audit.id)?.length ?? 0,
  }));
}
