import { useDialog } from '../context/DialogContext';
import { useToast } from '../context/ToastContext';
import { describeAuditDependents, findAuditRows } from '../lib/dependents';
import { getAudit } from '../lib/snapshot';
import { deleteAudit, finishAudit, reopenAudit, skipRemainingKinds } from '../services/audits';
import { useAction } from './useAction';
import { useDeleteConfirmation } from './useDeleteConfirmation';
import { useFormatter } from './useFormatter';

interface AuditActions {
  /** Completes the audit, or shows which kinds are unfinished. */
  requestFinish(): Promise<void>;
  /** Deletes the audit if the user confirms. */
  requestDeletion(): Promise<void>;
  skipRemainingKinds(): Promise<void>;
  reopenAudit(): Promise<void>;
}

export function useAuditActions(auditId: string): AuditActions {
  const runAction = useAction();
  const showDialog = useDialog();
  const confirmDeletion = useDeleteConfirmation();
  const showToast = useToast();
  const formatter = useFormatter();

  function requestFinish(): Promise<void> {
    return runAction(async (services) => {
      const refusalReasons = await finishAudit(services, auditId);
      if (refusalReasons.length > 0) {
        await showDialog({
          title: 'This audit cannot be finished yet',
          message: 'Every conversation must be done or skipped.',
          items: refusalReasons,
        });
        return;
      }
      showToast('Audit finished');
    });
  }

  function requestDeletion(): Promise<void> {
    return runAction(async (services) => {
      const snapshot = services.storage.getSnapshot();
      const { title } = getAudit(snapshot, auditId);
      const dependents = describeAuditDependents(findAuditRows(snapshot, auditId), formatter);
      if (!(await confirmDeletion({ recordType: 'audit', title, dependents }))) return;
      await deleteAudit(services, auditId);
      showToast('Audit deleted');
    });
  }

  return {
    requestFinish,
    requestDeletion,
    skipRemainingKinds: () => runAction((services) => skipRemainingKinds(services, auditId)),
    reopenAudit: () => runAction((services) => reopenAudit(services, auditId)),
  };
}
