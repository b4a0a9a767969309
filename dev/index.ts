import { registerRootComponent } from 'expo';

import { Root } from '../app/root';
import { browserDevice } from './browser-device';
import { openBrowserStorage } from './browser-storage';

registerRootComponent(() => <Root openStorage={openBrowserStorage} device={browserDevice} />);
