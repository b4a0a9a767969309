import { useEffect, useState } from 'react';

import { getUserMessage } from '../lib/errors';
import type { Device, Services } from '../services/services';
import { createServices } from '../services/startup';
import type { Storage } from '../storage/storage';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; services: Services };

const OPEN_FAILURE_MESSAGE = 'Check that the phone has free storage space, then try again.';

/** Opens the database and builds the services. A failure never resets the database. */
export function useStartup(
  openStorage: () => Promise<Storage>,
  device: Device,
): { startup: StartupState; retryStartup: () => void } {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    openStorage()
      .then((storage) => createServices(storage, device))
      .then((services) => setStartup({ status: 'ready', services }))
      .catch((error) =>
        setStartup({ status: 'failed', message: getUserMessage(error, OPEN_FAILURE_MESSAGE) }),
      );
  }, [isLoading, openStorage, device]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
