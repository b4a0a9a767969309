import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme';

/**
 * Shrinks the whole app, dialogs included, to the area above the keyboard.
 * Android needs this as well as iOS, because an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardContainer({ children }: PropsWithChildren): ReactElement {
  // Pages already pad for the bottom inset, which the open keyboard covers.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.pageDeep },
  content: { flex: 1 },
});
