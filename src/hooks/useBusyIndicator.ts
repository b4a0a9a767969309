import { useState } from 'react';

import { waitForPaint } from '../utils/paint';

export interface BusyIndicator {
  /** Describes the running task, or is `null` when there is none. */
  busyLabel: string | null;
  runWithIndicator<Result>(label: string, task: () => Promise<Result>): Promise<Result>;
}

export function useBusyIndicator(): BusyIndicator {
  const [busyLabel, setBusyLabel] = useState<string | null>(null);
  return {
    busyLabel,
    async runWithIndicator(label, task) {
      setBusyLabel(label);
      // `task` may block the JavaScript thread, so the indicator has to be drawn first.
      await waitForPaint();
      try {
        return await task();
      } finally {
        setBusyLabel(null);
      }
    },
  };
}
