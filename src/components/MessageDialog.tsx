import type { ReactElement } from 'react';

import { colors } from '../theme';
import { AppText } from './AppText';
import { BulletList } from './BulletList';
import { Button } from './Button';
import { Dialog, DialogBody } from './Dialog';

export interface DialogMessage {
  title: string;
  message: string;
  items?: readonly string[];
  /** Omit it for a dialog that only informs. */
  confirmLabel?: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

interface MessageDialogProps extends DialogMessage {
  onClose: (isConfirmed: boolean) => void;
}

export function MessageDialog({
  title,
  message,
  items = [],
  confirmLabel,
  dismissLabel = confirmLabel ? 'Cancel' : 'OK',
  isDestructive,
  onClose,
}: MessageDialogProps): ReactElement {
  const actions = (
    <>
      {confirmLabel !== undefined && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
      )}
      <Button label={dismissLabel} variant="outlined" onPress={() => onClose(false)} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={() => onClose(false)} actions={actions}>
      <DialogBody>
        <AppText color={colors.textSecondary}>{message}</AppText>
        {items.length > 0 && <BulletList items={items} />}
      </DialogBody>
    </Dialog>
  );
}
