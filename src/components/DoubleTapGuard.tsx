import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from './create-required-context';
import { useExpiringState } from './useExpiringState';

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
  const [overlay, setOverlay] = useExpiringState<TapPosition & { durationMs: number }>();

  function blockSecondTap(position: TapPosition): void {
    setOverlay({ ...position, durationMs: DOUBLE_TAP_TIMEOUT_MS });
  }

  return (
    <DoubleTapContext value={blockSecondTap}>
      {children}
      {overlay && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: overlay.pageX, top: overlay.pageY }]}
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
