import { useCallback, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { Services } from '../services/services';

type Action = (services: Services) => Promise<unknown>;
type RunAction = (action: Action, failureMessage?: string) => Promise<void>;

const WRITE_FAILURE_MESSAGE = 'That could not be saved, and nothing was changed. Try again.';

/**
 * Returns a function that runs a user action and shows an error toast if it rejects.
 * Calls made while an earlier action is running are ignored, so a double tap writes once.
 */
export function useAction(): RunAction {
  const services = useServices();
  const showToast = useToast();
  const isRunningRef = useRef(false);

  return useCallback(
    async (action, failureMessage = WRITE_FAILURE_MESSAGE) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      try {
        await action(services);
      } catch {
        showToast(failureMessage, 'danger');
      } finally {
        isRunningRef.current = false;
      }
    },
    [services, showToast],
  );
}
