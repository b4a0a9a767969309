import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '../app/root';
import type { Storage } from '../src/storage/storage';
import { browserDevice } from './browser-device';
import { getBrowserStorage, isSampleRequested } from './browser-storage';
import { importSampleIfEmpty } from './sample/import-sample';

async function openStorage(): Promise<Storage> {
  const storage = await getBrowserStorage();
  if (isSampleRequested) await importSampleIfEmpty(storage, browserDevice);
  return storage;
}

function BrowserRoot(): ReactElement {
  return <Root openStorage={openStorage} device={browserDevice} />;
}

// SQLite starts in its worker during the first render. Root reports a failure to open.
void getBrowserStorage();

registerRootComponent(BrowserRoot);
