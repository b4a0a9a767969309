import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, radii, spacing, toneColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type ToastTone = keyof typeof TOAST_ICONS;

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

const TOAST_ICONS = {
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
} as const;

/** Places the toast just below the header card. */
const TOP_OFFSET = 86;

/** Touches pass through it, so it never blocks a control. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { top }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: toneColors[tone].text }]}>
        <Icon name={TOAST_ICONS[tone]} size={22} color={colors.pageDeep} />
        <AppText variant="detailStrong" color={colors.pageDeep}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.section,
    paddingTop: TOP_OFFSET,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.section,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
});
