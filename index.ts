import 'react-native-gesture-handler';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';

import { Root } from './app/root';
import { DATABASE_NAME } from './src/config';
import { phoneFileService } from './src/services/device/files';
import { createDevice } from './src/services/device/system';
import { openSqliteStorage } from './src/storage/sqlite/sqlite-storage';
import type { Storage } from './src/storage/storage';

const device = createDevice(phoneFileService);

async function openStorage(): Promise<Storage> {
  return openSqliteStorage(await openDatabaseAsync(DATABASE_NAME));
}

// Root hides the splash screen once the database has opened or failed to open.
void preventAutoHideAsync();

registerRootComponent(() => createElement(Root, { openStorage, device }));
