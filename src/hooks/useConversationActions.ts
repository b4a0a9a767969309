import { useDialog } from '../context/DialogContext';
import type { ConversationId, ProblemDraft, ProblemInput } from '../lib/model';
import { isEmptyDraft } from '../lib/problem-draft';
import { completeConversation, skipConversation } from '../services/conversations';
import { createProblem } from '../services/problems';
import { useAction } from './useAction';
import type { DraftAutosave } from './useDraftAutosave';
import { useProblemActions } from './useProblemActions';

interface ConversationOptions {
  conversationId: ConversationId;
  autosave: DraftAutosave;
  /** Called after the draft has been saved as a problem or discarded. */
  onDraftEnded: () => void;
  /** Called after the conversation has been marked done or skipped. */
  onMoveOn: () => void;
}

interface ConversationActions {
  saveProblem(input: ProblemInput): Promise<void>;
  /** Skips the conversation. Asks first if `draft` has answers, which would then not count. */
  requestSkip(draft: ProblemDraft): Promise<void>;
  /** Discards the draft if the user confirms. */
  requestDiscard(): Promise<void>;
  /** Marks the conversation done. Asks first if that would discard answers in `draft`. */
  requestCompletion(draft: ProblemDraft): Promise<void>;
}

export function useConversationActions({
  conversationId,
  autosave,
  onDraftEnded,
  onMoveOn,
}: ConversationOptions): ConversationActions {
  const runAction = useAction();
  const showDialog = useDialog();
  const { showSavedToast } = useProblemActions();

  function confirmDiscard(): Promise<boolean> {
    return showDialog({
      title: 'Discard this draft?',
      message: 'The answers for this unsaved problem will be lost. Saved problems are kept.',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep draft',
      isDestructive: true,
    });
  }

  function confirmSkip(): Promise<boolean> {
    return showDialog({
      title: 'Skip this whole conversation?',
      message:
        'Your answers are kept as a draft, but the problem does not count until you come back and save it.',
      confirmLabel: 'Skip conversation',
    });
  }

  return {
    saveProblem: (input) =>
      runAction(async (services) => {
        showSavedToast(
          await autosave.endDraft(() => createProblem(services, conversationId, input)),
        );
        onDraftEnded();
      }),

    requestSkip: (draft) =>
      runAction(async (services) => {
        if (!isEmptyDraft(draft) && !(await confirmSkip())) return;
        await autosave.flushPendingDraft();
        await skipConversation(services, conversationId);
        onMoveOn();
      }),

    requestDiscard: () =>
      runAction(async () => {
        if (!(await confirmDiscard())) return;
        await autosave.endDraft(autosave.deleteStoredDraft);
        onDraftEnded();
      }),

    requestCompletion: (draft) =>
      runAction(async (services) => {
        if (!isEmptyDraft(draft) && !(await confirmDiscard())) return;
        await autosave.endDraft(() =>
          completeConversation(services, conversationId, autosave.statusesOnMount),
        );
        onMoveOn();
      }),
  };
}
