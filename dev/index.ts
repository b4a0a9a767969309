import 'expo';

import { getBrowserStorage } from './browser-storage';

// SQLite starts in its worker while the rest of the app loads. Root reports a failure to open.
void getBrowserStorage();
void import('./browser-root');
