import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, INPUT_HEIGHT, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  fieldLabel: string;
  text: string;
  icon: IconName;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  fieldLabel,
  text,
  icon,
  hasError,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${fieldLabel}: ${text}`}
      onPress={onPress}
      style={[styles.button, hasError && styles.invalid]}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon name={icon} color={colors.violetLight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
});
