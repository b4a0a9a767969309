import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface BarProps {
  /** From 0 to 1. */
  ratio: number;
  color?: string;
}

const BAR_HEIGHT = 6;

/** Decorative: the value that it draws is always given as text beside it. */
export function Bar({ ratio, color = colors.pink }: BarProps): ReactElement {
  return (
    <View style={styles.track}>
      {ratio > 0 && (
        <View style={[styles.fill, { width: `${ratio * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
});
