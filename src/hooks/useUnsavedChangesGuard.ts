import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '../context/DialogContext';

interface UnsavedChangesGuard {
  /** Call this after a successful save and before navigating away. */
  markSaved(): void;
  /** Resolves to true if there is nothing to lose, or the user agrees to discard it. */
  confirmLeave(): Promise<boolean>;
}

/** Asks before the header's back button, Android's back button or the iOS swipe discards changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isSavedRef = useRef(false);

  function markSaved(): void {
    isSavedRef.current = true;
  }

  async function confirmLeave(): Promise<boolean> {
    if (!hasUnsavedChanges || isSavedRef.current) return true;
    return showDialog({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard changes',
      dismissLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  return { markSaved, confirmLeave };
}
