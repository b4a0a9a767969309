import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Formatter } from '../lib/formatter';
import { type Chart, describeChartLine } from '../lib/improvements/chart';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { LineMark, PointMark } from './ChartMarks';
import { Row } from './Layout';

export interface ChartProps {
  chart: Chart;
  formatter: Formatter;
}

const SWATCH_SIZE = 14;
const SWATCH_CENTER = SWATCH_SIZE / 2;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Row gap="xs" style={styles.item}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {children}
      </Svg>
      <AppText variant="label" color={colors.textSecondary}>
        {label}
      </AppText>
    </Row>
  );
}

export function ChartLegend({ chart, formatter }: ChartProps): ReactElement {
  const pointTypes = [...new Set(chart.points.map((point) => point.isBelowConfirmed))];
  return (
    <Row isWrapping style={styles.legend}>
      {chart.lines.map((line) => (
        <LegendItem key={line.figure} label={describeChartLine(line, formatter)}>
          <LineMark figure={line.figure} y={SWATCH_CENTER} startX={0} endX={SWATCH_SIZE} />
        </LegendItem>
      ))}
      {pointTypes.map((isBelowConfirmed) => (
        <LegendItem
          key={String(isBelowConfirmed)}
          label={isBelowConfirmed ? 'Check below confirmed' : 'Check'}
        >
          <PointMark
            x={SWATCH_CENTER}
            y={SWATCH_CENTER}
            radius={4}
            isBelowConfirmed={isBelowConfirmed}
          />
        </LegendItem>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, marginTop: spacing.md },
  item: { maxWidth: '100%' },
});
