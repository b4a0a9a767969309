import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Renders `children` at low priority, so that content below the fold does not delay a paint. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
