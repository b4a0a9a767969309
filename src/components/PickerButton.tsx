import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './Input';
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
      style={[inputStyles.box, styles.button, hasError && inputStyles.invalid]}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon name={icon} color={colors.violetLight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
