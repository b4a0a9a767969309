import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNKNOWN } from '../lib/formatter';
import type { LabeledValue } from '../lib/problem-summaries';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';

interface ValueRowProps {
  values: readonly LabeledValue[];
  variant: 'figure' | 'title' | 'strong';
}

/** Labelled values side by side. A value that does not fit moves to its own line. */
export function ValueRow({ values, variant }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {values.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.cell}
        >
          <AppText variant="label">{label}</AppText>
          <AppText variant={variant} color={value === UNKNOWN ? colors.textMuted : undefined}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '26%', maxWidth: '100%' },
});
