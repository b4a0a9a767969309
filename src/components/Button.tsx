import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Gradient, gradients, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'danger' | 'dangerText';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** The share of a ButtonRow's spare width that the button takes. */
  flexGrow?: number;
}

const BUTTON_HEIGHT = 50;

const VARIANTS: Record<ButtonVariant, { textColor: string; gradient?: Gradient }> = {
  primary: { textColor: colors.text, gradient: gradients.button },
  danger: { textColor: colors.text, gradient: gradients.danger },
  outlined: { textColor: colors.text },
  text: { textColor: colors.violetLight },
  dangerText: { textColor: colors.danger },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  flexGrow,
}: ButtonProps): ReactElement {
  const { textColor, gradient } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[
        styles.button,
        gradient && styles.filled,
        variant === 'outlined' && styles.outlined,
        flexGrow ? { flexGrow } : null,
      ]}
    >
      {gradient && (
        <GradientView gradient={isDisabled ? gradients.disabled : gradient} style={styles.fill} />
      )}
      {icon && <Icon name={icon} color={textColor} />}
      <AppText variant="strong" color={textColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons out side by side, and wraps them when large text needs more width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.medium,
  },
  filled: { minHeight: BUTTON_HEIGHT },
  outlined: { minHeight: BUTTON_HEIGHT, borderWidth: 2, borderColor: colors.violet },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.medium },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
