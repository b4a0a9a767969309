import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  isActive: boolean;
  onPress: () => void;
  accessibleName?: string;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role,
  isActive,
  onPress,
  accessibleName = label,
  trailingIcon,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isActive}
      onPress={onPress}
      style={[styles.chip, isActive && styles.active]}
    >
      {role === 'checkbox' && isActive && <Icon name="checkmark" size={16} />}
      <AppText variant="detailStrong" numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  active: { backgroundColor: colors.violetDeep, borderColor: colors.violetLight },
});
