import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing, toneColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type ToastTone = keyof typeof TOAST_ICONS;

interface ToastProps {
  message: string;
  tone: ToastTone;
  onDismiss: () => void;
}

const TOAST_ICONS = {
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
} as const;

/** Covers the header's title, and leaves its back button and the page's content visible. */
export function Toast({ message, tone, onDismiss }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top }]}>
      <Pressable
        role="alert"
        onPress={onDismiss}
        style={[styles.toast, { backgroundColor: toneColors[tone].text }]}
      >
        <Icon name={TOAST_ICONS[tone]} size={22} color={colors.pageDeep} />
        <AppText variant="detailStrong" color={colors.pageDeep}>
          {message}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg + spacing.md + MIN_TOUCH_SIZE + spacing.sm,
    paddingRight: spacing.section,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    boxShadow: `0 4px 12px ${colors.inset}`,
  },
});
