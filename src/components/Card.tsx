import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, gradients, radii, spacing } from '../theme';
import { GradientView } from './GradientView';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** For children that are rows with their own vertical padding. */
  isDense?: boolean;
}

export function Card({ children, onPress, isDense }: CardProps): ReactElement {
  const card = (
    <GradientView gradient={gradients.card} style={[styles.card, isDense && styles.dense]}>
      {children}
    </GradientView>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
  },
  dense: { paddingVertical: spacing.sm, gap: 0 },
});
