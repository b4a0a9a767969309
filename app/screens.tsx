import { type ReactElement, useSyncExternalStore } from 'react';

import { useServices } from '../src/context/ServicesContext';
import { hasCompany } from '../src/lib/snapshot';
import { Navigator } from './navigator';
import CompanySetupScreen from './setup/company-setup';
import { useDeferredScreens } from './use-deferred-screens';

/** Company setup is outside the navigator, so that a first launch does not wait for navigation to load. */
export function Screens(): ReactElement {
  const { storage } = useServices();
  const isSetUp = useSyncExternalStore(storage.subscribe, () => hasCompany(storage.getSnapshot()));
  const deferredScreens = useDeferredScreens();
  return isSetUp ? <Navigator deferredScreens={deferredScreens} /> : <CompanySetupScreen />;
}
