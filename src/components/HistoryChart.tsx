import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeChart } from '../lib/improvements/chart';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChartLegend, type ChartProps } from './ChartLegend';
import { ChartPlot, PLOT_MARGIN } from './ChartPlot';
import { Row } from './Layout';

export function HistoryChart({ chart, formatter }: ChartProps): ReactElement {
  const { points, lines, maxHours, timeRange } = chart;
  const axisDays = timeRange === null ? [] : [...new Set([timeRange.startDay, timeRange.endDay])];
  return (
    <Card>
      {points.length + lines.length > 0 && (
        <View accessible role="img" aria-label={describeChart(chart, formatter)}>
          <AppText variant="label">{formatter.formatExactHours(maxHours)}</AppText>
          <ChartPlot chart={chart} />
          <Row style={[styles.timeAxis, axisDays.length === 1 && styles.singleDay]}>
            {axisDays.map((day) => (
              <AppText key={day} variant="label">
                {formatter.formatDay(day)}
              </AppText>
            ))}
          </Row>
          <ChartLegend chart={chart} formatter={formatter} />
        </View>
      )}
      {points.length === 0 && (
        <AppText variant="detail">
          No checks yet. Each re-check will appear here as a point.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeAxis: {
    justifyContent: 'space-between',
    marginLeft: PLOT_MARGIN.left,
    marginRight: PLOT_MARGIN.right,
  },
  singleDay: { justifyContent: 'center' },
});
