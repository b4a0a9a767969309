import { createFormatter } from '../../src/lib/formatter';
import { analyzeImprovements } from '../../src/lib/improvements/analysis';
import { deriveStoredFigures } from '../../src/lib/improvements/history';

export const TODAY = '2027-01-07';

export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  groupSeparator: ',',
  currencyCode: 'GBP',
} as const;
export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupSeparator: '.',
  currencyCode: 'EUR',
} as const;

export const formatter = createFormatter(BRITISH_LOCALE);

let rowCount = 0;

/** Each call returns a later instant, so rows are ordered as they were built. */
function createInstant() {
  return new Date(Date.UTC(2026, 0, 1, 12) + rowCount++).toISOString();
}

export function buildCompanyInput(overrides = {}) {
  return {
    name: 'Test Company',
    currency: 'GBP',
    defaultHourlyCost: null,
    weeksPerYear: 46,
    ...overrides,
  };
}

export function buildCompany(overrides = {}) {
  return {
    id: 'company',
    ...buildCompanyInput(),
    lastBackupAt: null,
    createdAt: createInstant(),
    ...overrides,
  };
}

export function buildAudit(overrides = {}) {
  const createdAt = createInstant();
  return {
    id: 'audit',
    title: 'Accounts office',
    respondentRole: 'Accounts',
    date: '2026-01-12',
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** By default, once a week for 60 minutes for one person, with scores of 3, 1 and 2. */
export function buildProblemInput(overrides = {}) {
  return {
    title: 'Invoice re-entry',
    why: '',
    answers: [],
    freqCount: '1',
    freqUnit: 'week',
    minutesEach: '60',
    people: 1,
    hourlyCost: null,
    effort: 3,
    risk: 1,
    disruption: 2,
    ...overrides,
  };
}

/** Returns the problem fields that give exactly `hours` annual hours, or unknown hours for `null`. */
export function buildHoursFields(hours) {
  return { freqCount: hours, freqUnit: 'year', minutesEach: '60', people: 1 };
}

export function buildProblem(overrides = {}) {
  const createdAt = createInstant();
  return {
    id: `problem-${rowCount}`,
    auditId: 'audit',
    kindCode: 'duplicated_work',
    ...buildProblemInput(),
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildEntry(figure, hours, date = '2026-06-01', overrides = {}) {
  const recordedAt = createInstant();
  return {
    id: `entry-${rowCount}`,
    improvementId: 'improvement',
    figure,
    hours,
    date,
    note: null,
    recordedAt,
    ...overrides,
  };
}

export function buildImprovement(entries = [], overrides = {}) {
  return {
    id: 'improvement',
    problemId: 'problem',
    description: 'Link the two systems',
    ...deriveStoredFigures(entries),
    notes: null,
    nextCheckAt: null,
    createdAt: createInstant(),
    ...overrides,
  };
}

function buildLists(overrides) {
  return {
    audits: [buildAudit()],
    conversations: [],
    problems: [],
    duplicatePairs: [],
    improvements: [],
    improvementEntries: [],
    ...overrides,
  };
}

export function buildSnapshot(overrides = {}) {
  return { frictionKinds: [], companies: [buildCompany()], ...buildLists(overrides) };
}

export function buildBackup(overrides = {}) {
  return {
    app: 'hourmend',
    schemaVersion: 1,
    exportedAt: '2027-01-01T12:00:00.000Z',
    company: buildCompany(),
    ...buildLists(overrides),
  };
}

export function buildTrackedImprovement(entries) {
  const snapshot = buildSnapshot({
    improvements: [buildImprovement(entries)],
    improvementEntries: entries,
  });
  return analyzeImprovements(snapshot, TODAY).ordered[0];
}
