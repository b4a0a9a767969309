import * as fc from 'fast-check';

import kinds from '../../../assets/friction-kinds.json';
import sample from '../../../dev/sample/wholesaler.json';
import { UserFacingError } from '../../../src/lib/errors';
import { FIGURE_NAMES, PAIR_STATES } from '../../../src/lib/model';
import { createInitialDraft } from '../../../src/lib/problem-draft';
import { readBackupFile, restoreBackup } from '../../../src/services/backup';
import { eraseAllData } from '../../../src/services/company';
import { saveDraft } from '../../../src/services/conversations';
import { setPairState } from '../../../src/services/duplicates';
import { recordEntry } from '../../../src/services/history';
import { createProblem } from '../../../src/services/problems';
import { shareReport } from '../../../src/services/reports';
import { openSqliteStorage } from '../../../src/storage/sqlite/sqlite-storage';
import { sanitizeText } from '../../../src/utils/text';
import {
  completeProblemArbitrary,
  createDecimalArbitrary,
  pastDayArbitrary,
} from '../../support/arbitraries';
import { buildExtremeBackup } from '../../support/extreme-backup';
import { openSqlJsConnection } from '../../support/sqlite-connection';
import {
  createRestoredServices,
  exportBackupText,
  importBackupText,
} from '../../support/test-services';

const SAMPLE_TEXT = JSON.stringify(sample, null, 1);

const editArbitrary = fc.record({
  auditId: fc.constantFrom('a01', 'a02', 'a03'),
  rawText: fc.string({ unit: 'binary' }),
  problem: completeProblemArbitrary,
  unknownField: fc.constantFrom('minutesEach', 'hourlyCost', 'risk'),
  pairState: fc.constantFrom(...PAIR_STATES),
  entry: fc.record({
    improvementId: fc.constantFrom('i01', 'i07'),
    figure: fc.constantFrom(...FIGURE_NAMES),
    hours: fc.option(createDecimalArbitrary()),
    date: pastDayArbitrary,
  }),
});

/** Adds a problem, a draft and a history entry, and decides a pair. */
async function applyEdit(services, { auditId, rawText, problem, unknownField, pairState, entry }) {
  const text = sanitizeText(`Monday meeting ${rawText}`);
  const conversationId = { auditId, kindCode: 'meetings' };
  const answers = [{ question: 'Why?', answer: text }];
  await createProblem(services, conversationId, {
    ...problem,
    title: text,
    answers,
    [unknownField]: null,
  });
  const draft = {
    ...createInitialDraft(kinds[10]),
    title: rawText,
    minutesEach: rawText,
    people: null,
  };
  await saveDraft(services, conversationId, { draft, stepIndex: 4 });
  await recordEntry(services, { ...entry, note: text });
  await setPairState(services, services.storage.getSnapshot().duplicatePairs.at(-1).id, pairState);
}

let services;

beforeEach(async () => {
  services = await createRestoredServices(
    sample,
    await openSqliteStorage(await openSqlJsConnection()),
  );
});

test("an import sets lastBackupAt to the file's exportedAt", async () => {
  expect(await services.database.listRows('companies')).toMatchObject([
    { lastBackupAt: sample.exportedAt },
  ]);
});

test('an export alone does not change lastBackupAt', async () => {
  await exportBackupText(services);
  expect(await services.database.listRows('companies')).toMatchObject([
    { lastBackupAt: sample.exportedAt },
  ]);
});

test('property: export, erase and import restore every field except lastBackupAt', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 5 }), async (edits) => {
      await importBackupText(services, SAMPLE_TEXT);
      for (const edit of edits) await applyEdit(services, edit);
      const snapshotBefore = services.storage.getSnapshot();

      const backupText = await exportBackupText(services);
      await eraseAllData(services);
      await importBackupText(services, backupText);

      const company = { ...snapshotBefore.companies[0], lastBackupAt: expect.any(String) };
      expect(await services.database.readSnapshot()).toEqual({
        ...snapshotBefore,
        companies: [company],
      });
    }),
    { numRuns: 40 },
  );
});

test('a write that fails at any point of an import changes nothing', async () => {
  const memoryServices = await createRestoredServices();
  const { database } = memoryServices;
  const writeCountBefore = database.getWriteCount();
  await importBackupText(memoryServices, SAMPLE_TEXT);
  const importWriteCount = database.getWriteCount() - writeCountBefore;
  const snapshotBefore = await database.readSnapshot();
  const otherBackupText = SAMPLE_TEXT.replace(/"([a-z])(\d\d)"/g, '"other-$1$2"');

  expect(importWriteCount).toBeGreaterThan(10);
  for (let writeIndex = 0; writeIndex < importWriteCount; writeIndex++) {
    database.failNextWrite(writeIndex);
    await expect(importBackupText(memoryServices, otherBackupText)).rejects.toThrow(
      'Injected write failure',
    );
    expect(await database.readSnapshot()).toEqual(snapshotBefore);
  }
});

test('the longest text and largest figures are exported as they were imported', async () => {
  const backup = buildExtremeBackup();
  await importBackupText(services, JSON.stringify(backup));
  const { problems, improvements, improvementEntries } = backup;
  expect(JSON.parse(await exportBackupText(services))).toMatchObject({
    problems,
    improvements,
    improvementEntries,
  });
});

const SAMPLE_LINES = SAMPLE_TEXT.split('\n');

const damagedTextArbitrary = fc.oneof(
  fc
    .tuple(fc.nat(SAMPLE_TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(
      ([index, deletedCount, inserted]) =>
        SAMPLE_TEXT.slice(0, index) + inserted + SAMPLE_TEXT.slice(index + deletedCount),
    ),
  fc.tuple(fc.nat(SAMPLE_LINES.length - 1), fc.json({ maxDepth: 1 })).map(([lineIndex, json]) => {
    const damagedLine = SAMPLE_LINES[lineIndex].replace(/(?<=": ).*?(?=,?$)/, () => json);
    return SAMPLE_LINES.with(lineIndex, damagedLine).join('\n');
  }),
);

test('property: a damaged file is refused with a message, or imported whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(damagedTextArbitrary), async (text) => {
      const [result] = await Promise.allSettled([readBackupFile(services, new Blob([text]))]);
      if (result.status === 'rejected') {
        expect(result.reason).toBeInstanceOf(UserFacingError);
        return;
      }
      await restoreBackup(services, result.value);
      const { audits, conversations, problems, improvements, improvementEntries } = result.value;
      expect(await services.database.readSnapshot()).toMatchObject({
        audits,
        conversations,
        problems,
        improvements,
        improvementEntries,
      });
      await expect(shareReport(services, 'txt')).resolves.toBe('closed');
    }),
    { numRuns: 300 },
  );
});
