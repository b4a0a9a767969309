import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining width of a parent Row. */
  isFlexible?: boolean;
}

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[gap && styles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', isWrapping, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View style={[styles.row, styles[gap], isWrapping && styles.wrapping, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
  section: { gap: spacing.section },
});
