import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findMaxDecimal, getDrawingRatio } from '../lib/decimal';
import type { Formatter } from '../lib/formatter';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import { FIGURE_LABELS, getFigureHours } from '../lib/improvements/status';
import { describeFigureValue } from '../lib/improvements/summaries';
import { listKnownHours } from '../lib/improvements/totals';
import { FIGURE_NAMES } from '../lib/model';
import { colors, figureColors, spacing } from '../theme';
import { AppText } from './AppText';
import { Bar } from './Bar';

interface FigureBarsProps {
  tracked: TrackedImprovement;
  formatter: Formatter;
}

/** The three figures of one improvement, on a scale from 0 to the largest of them. */
export function FigureBars({ tracked, formatter }: FigureBarsProps): ReactElement {
  const maxHours = findMaxDecimal(listKnownHours(tracked.improvement));
  return (
    <View style={styles.bars}>
      {FIGURE_NAMES.map((figure) => {
        const hours = getFigureHours(tracked.improvement, figure);
        const value = describeFigureValue(tracked, figure, formatter);
        const color = figureColors[figure].onPage;
        return (
          <View key={figure}>
            <View style={styles.labels}>
              <AppText variant="label" color={color}>
                {FIGURE_LABELS[figure]}
              </AppText>
              <AppText variant="label" color={hours === null ? colors.textMuted : colors.text}>
                {hours === null ? value : `${value} h saved a year`}
              </AppText>
            </View>
            <Bar ratio={hours === null ? 0 : getDrawingRatio(hours, maxHours)} color={color} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
