import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Snapshot } from '../lib/model';
import { waitForIdle } from '../utils/paint';

/** Returns the saved data. A covered screen renders a commit when idle, or on focus if that is sooner. */
export function useSnapshot(): Snapshot {
  const { storage } = useServices();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      // The timeout lets a form that has just saved unmount without rendering again.
      const unsubscribeFromStorage = storage.subscribe(() => {
        if (navigation.isFocused()) setTimeout(onChange);
        else void waitForIdle().then(onChange);
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStorage();
      };
    },
    [navigation, storage],
  );

  return useSyncExternalStore(subscribe, storage.getSnapshot);
}
