import { useDialog } from '../context/DialogContext';
import { quoteText } from '../utils/text';

interface Deletion {
  recordType: 'audit' | 'problem' | 'improvement';
  title: string;
  /** Describes the rows that are deleted with the record. */
  dependents: readonly string[];
}

export function useDeleteConfirmation(): (deletion: Deletion) => Promise<boolean> {
  const showDialog = useDialog();
  return ({ recordType, title, dependents }) =>
    showDialog({
      title: `Delete this ${recordType}?`,
      message: `${quoteText(title)} will be deleted for good${dependents.length > 0 ? ', along with:' : '.'}`,
      items: dependents,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
