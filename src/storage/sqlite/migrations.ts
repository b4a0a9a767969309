import { UserFacingError } from '../../lib/errors';
import type { SqlConnection } from './connection';

// Decimals are TEXT, so that SQLite never converts them to floats.
const CREATE_VERSION_1 = `
CREATE TABLE FrictionKind (
  code TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  questions TEXT NOT NULL
) STRICT;

CREATE TABLE Company (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  defaultHourlyCost TEXT,
  weeksPerYear INTEGER NOT NULL,
  lastBackupAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE Audit (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  respondentRole TEXT,
  date TEXT NOT NULL,
  status TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE ConversationState (
  auditId TEXT NOT NULL REFERENCES Audit (id),
  kindCode TEXT NOT NULL REFERENCES FrictionKind (code),
  status TEXT NOT NULL,
  stepIndex INTEGER NOT NULL,
  draft TEXT,
  PRIMARY KEY (auditId, kindCode)
) STRICT;

CREATE TABLE Problem (
  id TEXT PRIMARY KEY,
  auditId TEXT NOT NULL REFERENCES Audit (id),
  kindCode TEXT NOT NULL REFERENCES FrictionKind (code),
  title TEXT NOT NULL,
  why TEXT NOT NULL,
  answers TEXT NOT NULL,
  freqCount TEXT,
  freqUnit TEXT,
  minutesEach TEXT,
  people INTEGER,
  hourlyCost TEXT,
  effort INTEGER,
  risk INTEGER,
  disruption INTEGER,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX Problem_auditId ON Problem (auditId);

CREATE TABLE DuplicatePair (
  id TEXT PRIMARY KEY,
  problemAId TEXT NOT NULL REFERENCES Problem (id),
  problemBId TEXT NOT NULL REFERENCES Problem (id),
  reasons TEXT NOT NULL,
  state TEXT NOT NULL,
  heldBackProblemId TEXT NOT NULL CHECK (heldBackProblemId IN (problemAId, problemBId)),
  decidedAt TEXT
) STRICT;
CREATE INDEX DuplicatePair_problemAId ON DuplicatePair (problemAId);
CREATE INDEX DuplicatePair_problemBId ON DuplicatePair (problemBId);
CREATE UNIQUE INDEX DuplicatePair_unordered
  ON DuplicatePair (min(problemAId, problemBId), max(problemAId, problemBId));

CREATE TABLE Improvement (
  id TEXT PRIMARY KEY,
  problemId TEXT NOT NULL REFERENCES Problem (id),
  description TEXT NOT NULL,
  estimatedHours TEXT,
  confirmedHours TEXT,
  confirmedAt TEXT,
  currentHours TEXT,
  currentAt TEXT,
  notes TEXT,
  nextCheckAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX Improvement_problemId ON Improvement (problemId);

CREATE TABLE ImprovementEntry (
  id TEXT PRIMARY KEY,
  improvementId TEXT NOT NULL REFERENCES Improvement (id),
  figure TEXT NOT NULL,
  hours TEXT,
  date TEXT NOT NULL,
  note TEXT,
  recordedAt TEXT NOT NULL
) STRICT;
CREATE INDEX ImprovementEntry_improvementId ON ImprovementEntry (improvementId);
`;

/** Append-only. The script at index n upgrades a database from version n to version n + 1. */
const MIGRATIONS: readonly string[] = [CREATE_VERSION_1];

/** Upgrades the schema. Rejects a database from a newer release without writing to it. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (row === null) throw new Error('PRAGMA user_version returned no row');
  const storedVersion = row.user_version;

  if (storedVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your data was saved by a newer version of Hourmend. Update the app to open it.',
    );
  }
  if (storedVersion === 0) {
    // Truncates free pages at each commit. It takes effect only before the first table is created.
    await connection.execAsync('PRAGMA auto_vacuum = FULL');
  }
  for (const [fromVersion, script] of MIGRATIONS.entries()) {
    if (fromVersion < storedVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${script} PRAGMA user_version = ${fromVersion + 1};`),
    );
  }
}
