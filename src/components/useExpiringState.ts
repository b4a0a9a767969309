import { useEffect, useState } from 'react';

/**
 * State that returns to `null` when the value's `durationMs` has passed. Setting a new value restarts
 * the timeout.
 */
export function useExpiringState<Value extends { durationMs: number }>(): [
  Value | null,
  (value: Value | null) => void,
] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    if (value === null) return;
    // The timeout can fire after a newer value is set and before that value is rendered.
    const clearIfCurrent = (): void => setValue((current) => (current === value ? null : current));
    const timeoutId = setTimeout(clearIfCurrent, value.durationMs);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return [value, setValue];
}
