import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, toneColors } from '../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { text, fill } = toneColors[tone];
  return (
    <AppText variant="label" color={text} style={[styles.badge, { backgroundColor: fill }]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
});
