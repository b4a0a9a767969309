import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: string;
  isFilled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isFilled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.headerButton },
});
