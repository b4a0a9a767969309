import { useState } from 'react';

import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import type { Backup } from '../lib/backup/format';
import { getUserMessage } from '../lib/errors';
import { readBackupFile, restoreBackup } from '../services/backup';
import { resetStores } from '../store/reset';
import { useAction } from './useAction';
import type { BusyIndicator } from './useBusyIndicator';

interface BackupImport {
  /** A validated backup that is awaiting the user's confirmation. */
  pendingBackup: Backup | null;
  pickBackup(): Promise<void>;
  confirmImport(): Promise<void>;
  cancelImport(): void;
}

const UNREADABLE_FILE_MESSAGE = 'This file could not be opened';

export function useBackupImport(
  { runWithIndicator }: BusyIndicator,
  onRestored?: () => void,
): BackupImport {
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);
  const runAction = useAction();
  const showDialog = useDialog();
  const showToast = useToast();

  function pickBackup(): Promise<void> {
    return runAction(async (services) => {
      const file = await services.files.pickFile();
      if (file === null) return;
      try {
        setPendingBackup(
          await runWithIndicator('Checking the file', () => readBackupFile(services, file)),
        );
      } catch (error) {
        await showDialog({
          title: 'Nothing was imported',
          message: getUserMessage(error, UNREADABLE_FILE_MESSAGE),
        });
      }
    }, UNREADABLE_FILE_MESSAGE);
  }

  function confirmImport(): Promise<void> {
    return runAction(async (services) => {
      if (pendingBackup === null) return;
      await runWithIndicator('Restoring your data', () => restoreBackup(services, pendingBackup));
      resetStores();
      setPendingBackup(null);
      showToast('Backup restored');
      onRestored?.();
    });
  }

  return { pendingBackup, pickBackup, confirmImport, cancelImport: () => setPendingBackup(null) };
}
