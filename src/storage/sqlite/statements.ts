import type { TableRows } from '../../lib/model';
import { KEY_COLUMNS, KEY_SEPARATOR, type TableName } from '../storage';

// Rows travel to and from SQLite as one JSON array. Each statement therefore has at most one bound
// parameter and one result row, however many rows it covers. User text is never part of the SQL.

/** A "json" column stores an array or an object as JSON text. */
type ColumnType = 'scalar' | 'json';

const SQL_TABLE_NAMES: Record<TableName, string> = {
  frictionKinds: 'FrictionKind',
  companies: 'Company',
  audits: 'Audit',
  conversations: 'ConversationState',
  problems: 'Problem',
  duplicatePairs: 'DuplicatePair',
  improvements: 'Improvement',
  improvementEntries: 'ImprovementEntry',
};

const COLUMN_TYPES: { [Table in TableName]: Record<keyof TableRows[Table], ColumnType> } = {
  frictionKinds: { code: 'scalar', name: 'scalar', order: 'scalar', questions: 'json' },
  companies: {
    id: 'scalar',
    name: 'scalar',
    currency: 'scalar',
    defaultHourlyCost: 'scalar',
    weeksPerYear: 'scalar',
    lastBackupAt: 'scalar',
    createdAt: 'scalar',
  },
  audits: {
    id: 'scalar',
    title: 'scalar',
    respondentRole: 'scalar',
    date: 'scalar',
    status: 'scalar',
    createdAt: 'scalar',
    updatedAt: 'scalar',
  },
  conversations: {
    auditId: 'scalar',
    kindCode: 'scalar',
    status: 'scalar',
    stepIndex: 'scalar',
    draft: 'json',
  },
  problems: {
    id: 'scalar',
    auditId: 'scalar',
    kindCode: 'scalar',
    title: 'scalar',
    why: 'scalar',
    answers: 'json',
    freqCount: 'scalar',
    freqUnit: 'scalar',
    minutesEach: 'scalar',
    people: 'scalar',
    hourlyCost: 'scalar',
    effort: 'scalar',
    risk: 'scalar',
    disruption: 'scalar',
    createdAt: 'scalar',
    updatedAt: 'scalar',
  },
  duplicatePairs: {
    id: 'scalar',
    problemAId: 'scalar',
    problemBId: 'scalar',
    reasons: 'json',
    state: 'scalar',
    heldBackProblemId: 'scalar',
    decidedAt: 'scalar',
  },
  improvements: {
    id: 'scalar',
    problemId: 'scalar',
    description: 'scalar',
    estimatedHours: 'scalar',
    confirmedHours: 'scalar',
    confirmedAt: 'scalar',
    currentHours: 'scalar',
    currentAt: 'scalar',
    notes: 'scalar',
    nextCheckAt: 'scalar',
    createdAt: 'scalar',
  },
  improvementEntries: {
    id: 'scalar',
    improvementId: 'scalar',
    figure: 'scalar',
    hours: 'scalar',
    date: 'scalar',
    note: 'scalar',
    recordedAt: 'scalar',
  },
};

/** The SQL equivalent of getRowKey. */
function buildKeyExpression(table: TableName): string {
  return KEY_COLUMNS[table].join(` || '${KEY_SEPARATOR}' || `);
}

/** Returns a result column, named after `table`, that holds a JSON array of its rows. */
function buildRowsColumn(table: TableName, whereClause: string): string {
  const properties = Object.entries(COLUMN_TYPES[table]).map(([column, type]) =>
    type === 'json' ? `'${column}', json("${column}")` : `'${column}', "${column}"`,
  );
  return `(
    SELECT json_group_array(json_object(${properties.join(', ')}))
    FROM (SELECT * FROM ${SQL_TABLE_NAMES[table]} ${whereClause} ORDER BY rowid)
  ) AS ${table}`;
}

export function buildListSql(tables: readonly TableName[]): string {
  return `SELECT ${tables.map((table) => buildRowsColumn(table, '')).join(', ')}`;
}

/** Parameter: the row's key. */
export function buildGetSql(table: TableName): string {
  return `SELECT ${buildRowsColumn(table, `WHERE ${buildKeyExpression(table)} = ?`)}`;
}

/** Parameter: a JSON array of rows. */
export function buildUpsertSql(table: TableName): string {
  const keyColumns: readonly string[] = KEY_COLUMNS[table];
  const columns = Object.keys(COLUMN_TYPES[table]);
  const assignments = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  // Without "WHERE true", SQLite parses ON as the start of a join constraint.
  return `
    INSERT INTO ${SQL_TABLE_NAMES[table]} (${columns.map((column) => `"${column}"`).join(', ')})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')}
    FROM json_each(?) WHERE true
    ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`;
}

/** Parameter: a JSON array of keys. */
export function buildDeleteSql(table: TableName): string {
  return `
    DELETE FROM ${SQL_TABLE_NAMES[table]}
    WHERE ${buildKeyExpression(table)} IN (SELECT value FROM json_each(?))`;
}
