import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { exportBackup, recordBackupTime } from '../services/backup';
import { type ReportType, shareReport } from '../services/reports';
import type { Instant } from '../utils/dates';
import { useAction } from './useAction';
import type { BusyIndicator } from './useBusyIndicator';

interface Sharing {
  shareReport(type: ReportType): Promise<void>;
  exportBackup(): Promise<void>;
}

const SHARE_FAILURE_MESSAGE =
  'The file could not be shared. Check for free storage space, and try again.';

export function useSharing({ runWithIndicator }: BusyIndicator): Sharing {
  const runShareAction = useAction();
  const runWriteAction = useAction();
  const showDialog = useDialog();
  const showToast = useToast();

  async function showUnavailableDialog(): Promise<void> {
    await showDialog({
      title: 'Sharing is not available',
      message:
        'The file has been kept on this phone, but it cannot be sent anywhere until sharing works.',
    });
  }

  async function askWhetherSaved(exportedAt: Instant): Promise<void> {
    const isSaved = await showDialog({
      title: 'Did you save the file off this phone?',
      message:
        'A backup protects you only once it is somewhere else, such as a computer, a cloud drive or an email.',
      confirmLabel: 'Yes, it is saved',
      dismissLabel: 'No, not yet',
    });
    if (!isSaved) return;
    await runWriteAction(async (services) => {
      await recordBackupTime(services, exportedAt);
      showToast('Backup recorded');
    });
  }

  return {
    shareReport: (type) =>
      runShareAction(async (services) => {
        const shareResult = await runWithIndicator('Preparing the report', () =>
          shareReport(services, type),
        );
        if (shareResult === 'unavailable') await showUnavailableDialog();
      }, SHARE_FAILURE_MESSAGE),

    exportBackup: () =>
      runShareAction(async (services) => {
        const { shareResult, exportedAt } = await runWithIndicator('Preparing the backup', () =>
          exportBackup(services),
        );
        if (shareResult === 'unavailable') await showUnavailableDialog();
        else await askWhetherSaved(exportedAt);
      }, SHARE_FAILURE_MESSAGE),
  };
}
