import { useToast } from '../context/ToastContext';
import { describeProblemDependents, findProblemRows } from '../lib/dependents';
import type { Problem } from '../lib/model';
import { deleteProblem, type ProblemSaveResult } from '../services/problems';
import { useAction } from './useAction';
import { useDeleteConfirmation } from './useDeleteConfirmation';
import { useFormatter } from './useFormatter';

interface ProblemActions {
  showSavedToast(result: ProblemSaveResult): void;
  /** Deletes `problem` if the user confirms. */
  requestDeletion(problem: Problem): Promise<void>;
}

export function useProblemActions(): ProblemActions {
  const runAction = useAction();
  const confirmDeletion = useDeleteConfirmation();
  const showToast = useToast();
  const formatter = useFormatter();

  function showSavedToast({ newPairCount }: ProblemSaveResult): void {
    if (newPairCount === 0) {
      showToast('Problem saved');
      return;
    }
    const matches = formatter.formatCount(
      newPairCount,
      'problem from another audit',
      'problems from other audits',
    );
    showToast(`Problem saved. It looks like ${matches}. Review duplicates from Home.`, 'warning');
  }

  function requestDeletion(problem: Problem): Promise<void> {
    return runAction(async (services) => {
      const rows = findProblemRows(services.storage.getSnapshot(), [problem]);
      const dependents = describeProblemDependents(rows, formatter);
      if (!(await confirmDeletion({ recordType: 'problem', title: problem.title, dependents })))
        return;
      await deleteProblem(services, problem.id);
      showToast('Problem deleted');
    });
  }

  return { showSavedToast, requestDeletion };
}
