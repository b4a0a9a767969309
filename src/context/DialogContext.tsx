import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';

import { type DialogMessage, MessageDialog } from '../components/MessageDialog';
import { createRequiredContext } from '../components/create-required-context';

/** Resolves to true if the user confirms, and to false if the dialog closes in any other way. */
type ShowDialog = (message: DialogMessage) => Promise<boolean>;

interface DialogRequest {
  message: DialogMessage;
  resolve: (isConfirmed: boolean) => void;
}

const [DialogContext, useDialog] = createRequiredContext<ShowDialog>('DialogContext');

export { useDialog };

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  const showDialog = useCallback<ShowDialog>(
    (message) => new Promise((resolve) => setRequest({ message, resolve })),
    [],
  );

  // Settles a request that a newer one replaces. It has no effect on one that is already settled.
  useEffect(() => () => request?.resolve(false), [request]);

  function handleClose(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && <MessageDialog {...request.message} onClose={handleClose} />}
    </DialogContext>
  );
}
