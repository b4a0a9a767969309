import sample from '../../dev/sample/wholesaler.json';
import { createAudit } from '../../src/services/audits';
import { exportBackup, readBackupFile, restoreBackup } from '../../src/services/backup';
import { saveCompany } from '../../src/services/company';
import { createProblem } from '../../src/services/problems';
import { createServices } from '../../src/services/startup';
import { toLocalDate } from '../../src/utils/dates';
import { BRITISH_LOCALE, buildCompanyInput, buildProblemInput, TODAY } from './builders';
import { createMemoryStorage } from './memory-storage';

/** A device with sequential ids, a mock file service, and a clock stopped at local noon. */
export function createTestDevice() {
  let now = toLocalDate(TODAY);
  let idCount = 0;
  return {
    locale: BRITISH_LOCALE,
    files: {
      shareFile: jest.fn(async () => 'closed'),
      pickFile: jest.fn(),
      deleteCachedFiles: jest.fn(),
    },
    createId: () => `id-${++idCount}`,
    getNow: () => now,
    setToday(day) {
      now = toLocalDate(day);
    },
  };
}

/** `database` is the storage underneath the cache. */
export async function createEmptyServices(database = createMemoryStorage()) {
  return { ...(await createServices(database, createTestDevice())), database };
}

export async function createCompanyServices(database = createMemoryStorage()) {
  const services = await createEmptyServices(database);
  await saveCompany(services, buildCompanyInput());
  return services;
}

export async function importBackupText(services, text) {
  await restoreBackup(services, await readBackupFile(services, new Blob([text])));
}

export async function exportBackupText(services) {
  await exportBackup(services);
  return services.files.shareFile.mock.lastCall[0].content;
}

export async function createRestoredServices(backup = sample, database = createMemoryStorage()) {
  const services = await createEmptyServices(database);
  await importBackupText(services, JSON.stringify(backup));
  return services;
}

export function addAudit(services) {
  return createAudit(services, { title: 'Accounts office', respondentRole: null, date: TODAY });
}

export async function addProblemInNewAudit(services, overrides = {}) {
  const conversationId = { auditId: await addAudit(services), kindCode: 'duplicated_work' };
  return createProblem(services, conversationId, buildProblemInput(overrides));
}
