import { quoteText } from '../utils/text';
import { listPairsOfProblems } from './duplicates/detection';
import type { Formatter } from './formatter';
import type { Problem, Snapshot } from './model';

// Each `find…Rows` function returns a record together with all the rows that depend on it. The
// delete and its confirmation both use that result, so they cannot disagree.

type ProblemRows = Pick<
  Snapshot,
  'problems' | 'duplicatePairs' | 'improvements' | 'improvementEntries'
>;
type AuditRows = ProblemRows & Pick<Snapshot, 'audits' | 'conversations'>;

export function findProblemRows(snapshot: Snapshot, problems: readonly Problem[]): ProblemRows {
  const problemIds = new Set(problems.map(({ id }) => id));
  const improvements = snapshot.improvements.filter(({ problemId }) => problemIds.has(problemId));
  const improvementIds = new Set(improvements.map(({ id }) => id));
  return {
    problems,
    duplicatePairs: listPairsOfProblems(snapshot.duplicatePairs, problemIds),
    improvements,
    improvementEntries: snapshot.improvementEntries.filter(({ improvementId }) =>
      improvementIds.has(improvementId),
    ),
  };
}

export function findAuditRows(snapshot: Snapshot, auditId: string): AuditRows {
  const problems = snapshot.problems.filter((problem) => problem.auditId === auditId);
  return {
    audits: snapshot.audits.filter(({ id }) => id === auditId),
    conversations: snapshot.conversations.filter((row) => row.auditId === auditId),
    ...findProblemRows(snapshot, problems),
  };
}

export function formatEntryCount(entryCount: number, formatter: Formatter): string {
  return formatter.formatCount(entryCount, 'history entry', 'history entries');
}

function describeIfAny(count: number, noun: string, formatter: Formatter): string[] {
  return count > 0 ? [formatter.formatCount(count, noun)] : [];
}

export function describeProblemDependents(rows: ProblemRows, formatter: Formatter): string[] {
  const improvementItems = rows.improvements.map(({ id, description }) => {
    const entries = rows.improvementEntries.filter(({ improvementId }) => improvementId === id);
    const history =
      entries.length > 0 ? `, with ${formatEntryCount(entries.length, formatter)}` : '';
    return `The improvement ${quoteText(description)}${history}`;
  });
  return [
    ...describeIfAny(rows.duplicatePairs.length, 'duplicate pair', formatter),
    ...improvementItems,
  ];
}

export function describeAuditDependents(rows: AuditRows, formatter: Formatter): string[] {
  const draftCount = rows.conversations.filter(({ draft }) => draft !== null).length;
  return [
    ...describeIfAny(rows.problems.length, 'problem', formatter),
    ...describeIfAny(draftCount, 'draft', formatter),
    ...describeProblemDependents(rows, formatter),
  ];
}
