import { readBackupFile, restoreBackup } from '../../src/services/backup';
import type { Device } from '../../src/services/services';
import { createServices } from '../../src/services/startup';
import type { Storage } from '../../src/storage/storage';

export async function importSampleIfEmpty(storage: Storage, device: Device): Promise<void> {
  if ((await storage.listRows('companies')).length > 0) return;
  const { default: sample } = await import('./wholesaler.json');
  const services = await createServices(storage, device);
  await restoreBackup(services, await readBackupFile(services, new Blob([JSON.stringify(sample)])));
}
