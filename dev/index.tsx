import { registerRootComponent } from 'expo';
import { type ReactElement, startTransition } from 'react';

import { Root } from '../app/root';
import type { Storage } from '../src/storage/storage';
import { browserDevice } from './browser-device';
import { getBrowserStorage, isSampleRequested } from './browser-storage';
import { importSampleIfEmpty } from './sample/import-sample';
import { acquireTabLock } from './tab-lock';

async function openStorage(): Promise<Storage> {
  const storage = await getBrowserStorage();
  if (isSampleRequested) await importSampleIfEmpty(storage, browserDevice);
  return storage;
}

function BrowserRoot(): ReactElement {
  return <Root openStorage={openStorage} device={browserDevice} />;
}

async function startPreview(): Promise<void> {
  // Root reports a failure to open.
  void getBrowserStorage();
  // SQLite's worker is requested once the lock is held, and can then start during the first render.
  await Promise.allSettled([acquireTabLock()]);
  // A transition yields between components, so that the worker's messages are answered meanwhile.
  setTimeout(() => startTransition(() => registerRootComponent(BrowserRoot)));
}

void startPreview();
