import type { Audit, Company, FrictionKind, KindCode, Problem, Snapshot } from './model';

function getRowById<Row extends { id: string }>(rows: readonly Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`No row has id "${id}"`);
  return row;
}

export function hasCompany(snapshot: Snapshot): boolean {
  return snapshot.companies.length > 0;
}

export function getCompany(snapshot: Snapshot): Company {
  const [company] = snapshot.companies;
  if (!company) throw new Error('Table "companies" is empty');
  return company;
}

export function getAudit(snapshot: Snapshot, auditId: string): Audit {
  return getRowById(snapshot.audits, auditId);
}

export function getProblem(snapshot: Snapshot, problemId: string): Problem {
  return getRowById(snapshot.problems, problemId);
}

export function getKind(snapshot: Snapshot, kindCode: KindCode): FrictionKind {
  const kind = snapshot.frictionKinds.find(({ code }) => code === kindCode);
  if (!kind) throw new Error(`No friction kind has code "${kindCode}"`);
  return kind;
}

export function listKindsInOrder(snapshot: Snapshot): FrictionKind[] {
  return [...snapshot.frictionKinds].sort((a, b) => a.order - b.order);
}
