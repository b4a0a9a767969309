import { type PropsWithChildren, type ReactElement, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the open dialogs, topmost last. */
const useDialogStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Hides `children` from screen readers while a dialog is open. Paper does this only on iOS. */
export function DialogBackground({ children }: PropsWithChildren): ReactElement {
  const hasOpenDialog = useDialogStack(({ ids }) => ids.length > 0);
  return (
    <View aria-hidden={hasOpenDialog} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

/** Registers the calling dialog while it is mounted. */
export function useDialogRegistration(): { isCoveredByAnotherDialog: boolean } {
  const dialogId = useId();
  useLayoutEffect(() => {
    useDialogStack.setState(({ ids }) => ({ ids: [...ids, dialogId] }));
    return () =>
      useDialogStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== dialogId) }));
  }, [dialogId]);
  return {
    isCoveredByAnotherDialog: useDialogStack(({ ids }) => ids.slice(0, -1).includes(dialogId)),
  };
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
