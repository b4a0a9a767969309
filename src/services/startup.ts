import bundledKinds from '../../assets/friction-kinds.json';
import type { FrictionKind } from '../lib/model';
import { listKindsInOrder } from '../lib/snapshot';
import { type CachedStorage, createCachedStorage } from '../storage/cached-storage';
import type { Storage } from '../storage/storage';
import type { Device, Services } from './services';

/** Writes the bundled friction kinds if the stored ones are missing or differ. */
async function seedFrictionKinds(storage: CachedStorage): Promise<void> {
  const storedKinds = listKindsInOrder(storage.getSnapshot());
  if (JSON.stringify(storedKinds) === JSON.stringify(bundledKinds)) return;
  await storage.runTransaction((transaction) =>
    transaction.saveRows('frictionKinds', bundledKinds as FrictionKind[]),
  );
}

export async function createServices(database: Storage, device: Device): Promise<Services> {
  const storage = await createCachedStorage(database);
  await seedFrictionKinds(storage);
  return { ...device, storage };
}
