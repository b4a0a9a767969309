import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Snapshot } from '../lib/model';
import { hasCompany } from '../lib/snapshot';

/** Returns the saved data. A covered screen skips commits, and catches up when it regains focus. */
export function useSnapshot(): Snapshot {
  const { storage } = useServices();
  const [snapshot, setSnapshot] = useState(storage.getSnapshot);

  useFocusEffect(
    useCallback(() => {
      function reloadSnapshot(): void {
        // After an erase there is no company, and the navigator unmounts this screen instead.
        if (hasCompany(storage.getSnapshot())) setSnapshot(storage.getSnapshot());
      }
      reloadSnapshot();
      return storage.subscribe(reloadSnapshot);
    }, [storage]),
  );

  return snapshot;
}
