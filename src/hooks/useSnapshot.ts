import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Snapshot } from '../lib/model';

/** Returns the saved data. A covered screen skips commits, and catches up when it regains focus. */
export function useSnapshot(): Snapshot {
  const { storage } = useServices();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      // The timeout lets a form that has just saved unmount without rendering again.
      const unsubscribeFromStorage = storage.subscribe(() => {
        if (navigation.isFocused()) setTimeout(onChange);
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
