import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from './DoubleTapGuard';

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  /** Defaults to true for a button, and to false for a toggle. */
  isDoubleTapBlocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Paper's TouchableRipple would highlight behind a gradient on iOS. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled = false,
  isDoubleTapBlocked,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const shouldBlock = isDoubleTapBlocked ?? role === 'button';
    // A press from a keyboard or a screen reader has no position.
    if (shouldBlock && pageX !== undefined) blockSecondTap({ pageX, pageY });
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
