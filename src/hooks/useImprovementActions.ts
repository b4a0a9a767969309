import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { formatEntryCount } from '../lib/dependents';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import { CLEARS_REGRESSION_MESSAGE, wouldClearRegression } from '../lib/improvements/status';
import { describeEntry } from '../lib/improvements/summaries';
import type { ImprovementEntry } from '../lib/model';
import { deleteEntry } from '../services/history';
import { deleteImprovement } from '../services/improvements';
import { useAction } from './useAction';
import { useDeleteConfirmation } from './useDeleteConfirmation';
import { useFormatter } from './useFormatter';

interface ImprovementActions {
  /** Deletes `entry` if the user confirms. */
  requestEntryDeletion(tracked: TrackedImprovement, entry: ImprovementEntry): Promise<void>;
  /** Deletes the improvement if the user confirms. */
  requestDeletion(tracked: TrackedImprovement): Promise<void>;
}

export function useImprovementActions(): ImprovementActions {
  const runAction = useAction();
  const showDialog = useDialog();
  const confirmDeletion = useDeleteConfirmation();
  const showToast = useToast();
  const formatter = useFormatter();

  function requestEntryDeletion(
    { improvement, entries }: TrackedImprovement,
    entry: ImprovementEntry,
  ): Promise<void> {
    const remainingEntries = entries.filter(({ id }) => id !== entry.id);
    const sentences = [
      `“${describeEntry(entry, formatter)}”, dated ${formatter.formatDay(entry.date)}, will be deleted for good.`,
    ];
    if (wouldClearRegression(improvement, remainingEntries))
      sentences.push(CLEARS_REGRESSION_MESSAGE);

    return runAction(async (services) => {
      const isConfirmed = await showDialog({
        title: 'Delete this entry?',
        message: sentences.join(' '),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteEntry(services, entry.id);
      showToast('Entry deleted');
    });
  }

  function requestDeletion({ improvement, entries }: TrackedImprovement): Promise<void> {
    return runAction(async (services) => {
      const isConfirmed = await confirmDeletion({
        recordType: 'improvement',
        title: improvement.description,
        dependents: entries.length > 0 ? [formatEntryCount(entries.length, formatter)] : [],
      });
      if (!isConfirmed) return;
      await deleteImprovement(services, improvement.id);
      showToast('Improvement deleted');
    });
  }

  return { requestEntryDeletion, requestDeletion };
}
