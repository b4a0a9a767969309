import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { type Day, getMsUntilMidnight, toLocalDay } from '../utils/dates';

/** Calls `listener` at each midnight, and on return from the background, where timers stop. */
function subscribeToDayChanges(getNow: () => Date, listener: () => void): () => void {
  let timeoutId = setTimeout(handleMidnight, getMsUntilMidnight(getNow()));
  const appStateSubscription = AppState.addEventListener('change', listener);

  function handleMidnight(): void {
    timeoutId = setTimeout(handleMidnight, getMsUntilMidnight(getNow()));
    listener();
  }

  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}

export function useToday(): Day {
  const { getNow } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDayChanges(getNow, listener),
    [getNow],
  );
  return useSyncExternalStore(subscribe, () => toLocalDay(getNow()));
}
