import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { useDialogRegistration } from './DialogBackground';

interface DialogProps extends PropsWithChildren {
  title: string;
  /** Called by the backdrop and by Android's back button. Omit it to block both. */
  onDismiss?: () => void;
  actions?: ReactNode;
  /** On a narrow phone, the dialog gives up its side margins to reach this width. */
  minWidth?: number;
}

const MAX_DIALOG_WIDTH = 420;

/** A centred dialog, open for as long as it is mounted. */
export function Dialog({
  title,
  onDismiss,
  actions,
  minWidth = 0,
  children,
}: DialogProps): ReactElement {
  const { isCoveredByAnotherDialog } = useDialogRegistration();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The available height shrinks while the keyboard is open.
  const [availableHeight, setAvailableHeight] = useState(windowSize.height);
  // Percentages do not work here: on iOS, Paper puts the content in two nested, unsized views.
  const size = {
    width: Math.min(windowSize.width - 2 * spacing.md, MAX_DIALOG_WIDTH),
    minWidth: Math.min(windowSize.width, minWidth),
    maxHeight: availableHeight - insets.top - insets.bottom - 2 * spacing.md,
  };

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        <Modal
          visible
          dismissable={onDismiss !== undefined}
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          style={styles.modal}
          contentContainerStyle={styles.surface}
        >
          <View
            role="dialog"
            aria-label={title}
            aria-hidden={isCoveredByAnotherDialog}
            style={[styles.dialog, size]}
          >
            <AppText role="heading" variant="title" isCentered style={styles.title}>
              {title}
            </AppText>
            {children}
            {actions ? <View style={styles.actions}>{actions}</View> : null}
          </View>
        </Modal>
      </View>
    </Portal>
  );
}

/** The padded, scrolling content of a Dialog. */
export function DialogBody({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: 'center' },
  surface: { borderRadius: radii.large },
  dialog: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.dialog,
  },
  title: { flexShrink: 0, paddingHorizontal: spacing.xl },
  body: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
