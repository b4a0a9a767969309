import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from './create-required-context';

interface TapPosition {
  pageX: number;
  pageY: number;
}

type BlockSecondTap = (position: TapPosition) => void;

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

const [DoubleTapContext, useDoubleTapGuard] =
  createRequiredContext<BlockSecondTap>('DoubleTapContext');

export { useDoubleTapGuard };

/**
 * Briefly covers the position of a tap with a transparent view. The first tap often replaces the
 * screen, and the second would otherwise press the control that appears at the same position.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [position, setPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (position === null) return;
    // The timeout can fire after a newer tap and before that tap's overlay is rendered.
    const clearIfCurrent = (): void =>
      setPosition((current) => (current === position ? null : current));
    const timeoutId = setTimeout(clearIfCurrent, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  return (
    <DoubleTapContext value={setPosition}>
      {children}
      {position && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: position.pageX, top: position.pageY }]}
        />
      )}
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
