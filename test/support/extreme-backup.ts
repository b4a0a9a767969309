import { addDays } from '../../src/utils/dates';
import {
  buildAudit,
  buildBackup,
  buildCompany,
  buildEntry,
  buildImprovement,
  buildProblem,
} from './builders';

export const LARGEST_NUMBER = '999999999.9999';

/** Repeats `text` to exactly `length` code points. */
function repeatToLength(text, length) {
  return [...text.repeat(length)].slice(0, length - 1).join('') + '!';
}

export const EXTREME_TITLES = [
  repeatToLength('<b>R&D</b> 🧾📦 "quoted"; DROP TABLE Problem; ', 120),
  repeatToLength('إعادة إدخال الفواتير חשבוניות ', 120),
  repeatToLength('W', 120),
];

const LONGEST_TEXT = repeatToLength('Nobody remembers 🤷 لماذا it began. ', 2000);

function buildExtremeProblem(id, auditId, title, overrides = {}) {
  return buildProblem({
    id,
    auditId,
    title,
    why: LONGEST_TEXT,
    freqCount: LARGEST_NUMBER,
    freqUnit: 'day',
    minutesEach: '1440',
    people: 10_000,
    ...overrides,
  });
}

/** The longest text, the largest figures, emoji, right-to-left text, markup and sixty checks. */
export function buildExtremeBackup() {
  const checks = Array.from({ length: 60 }, (_, index) =>
    buildEntry(
      'current',
      `${999 - 6 * index - 25 * (index % 4)}999999.9999`,
      addDays('2025-06-01', 9 * index),
    ),
  );
  const entries = [
    buildEntry('estimated', LARGEST_NUMBER, '2025-04-01', { note: LONGEST_TEXT }),
    buildEntry('confirmed', '799999999.9999', '2025-05-01'),
    ...checks,
  ];
  return buildBackup({
    exportedAt: '2026-11-20T12:00:00.000Z',
    company: buildCompany({
      name: repeatToLength('Ünïcode & Söhne 🏭 شركة ', 80),
      currency: 'KWD',
      defaultHourlyCost: LARGEST_NUMBER,
      weeksPerYear: 52,
    }),
    audits: [
      buildAudit({ id: 'second', title: EXTREME_TITLES[1], respondentRole: EXTREME_TITLES[0] }),
      buildAudit({ id: 'first', title: EXTREME_TITLES[2], respondentRole: EXTREME_TITLES[1] }),
    ],
    problems: [
      buildExtremeProblem('problem', 'first', EXTREME_TITLES[0]),
      buildExtremeProblem('duplicate', 'second', EXTREME_TITLES[1]),
      buildExtremeProblem('incomplete', 'second', EXTREME_TITLES[2], {
        kindCode: 'key_person',
        risk: null,
      }),
    ],
    improvements: [
      buildImprovement(entries, {
        description: LONGEST_TEXT,
        notes: LONGEST_TEXT,
        nextCheckAt: '2026-12-01',
      }),
    ],
    improvementEntries: entries,
  });
}
