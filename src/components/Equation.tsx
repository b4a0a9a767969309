import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

interface EquationProps {
  label: string;
  labelColor?: string;
  equation: string;
}

export function Equation({
  label,
  labelColor = colors.violetLight,
  equation,
}: EquationProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="detailStrong" color={labelColor}>
        {label}
      </AppText>
      <AppText variant="equation" selectable style={styles.equation}>
        {equation}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  equation: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
