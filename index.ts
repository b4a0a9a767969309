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
import { memoizeUntilRejected } from './src/utils/memoize';

const device = createDevice(phoneFileService);

// Android remounts Root when it recreates the activity. A second open would share the native handle
// with the first, and garbage collection of the first would then close it.
const openStorage = memoizeUntilRejected(() =>
  openDatabaseAsync(DATABASE_NAME).then(openSqliteStorage),
);

// Root hides the splash screen once the database has opened or failed to open.
void preventAutoHideAsync();

registerRootComponent(() => createElement(Root, { openStorage, device }));
