import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Chart } from '../lib/improvements/chart';
import { FIGURE_LABELS } from '../lib/improvements/status';
import { colors, figureColors, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { LineMark, PointMark } from './ChartMarks';

/** The margins hold the "0" of the value axis on the left, and the line labels on the right. */
export const PLOT_MARGIN = { left: 14, right: 70, vertical: 10 } as const;

const PLOT_HEIGHT = 170;
const EMPTY_PLOT_HEIGHT = 80;
const LABEL_HEIGHT = typography.label.lineHeight;
const POINT_INSET = 10;
const MAX_LARGE_POINT_COUNT = 20;

/** Moves the two labels' vertical `centers` apart if the labels would overlap. */
function separateLabelCenters(centers: number[]): number[] {
  const [upper, lower] = centers;
  if (upper === undefined || lower === undefined || lower - upper >= LABEL_HEIGHT) return centers;
  const midpoint = (upper + lower) / 2;
  return [midpoint - LABEL_HEIGHT / 2, midpoint + LABEL_HEIGHT / 2];
}

export function ChartPlot({ chart: { lines, points } }: { chart: Chart }): ReactElement {
  const [width, setWidth] = useState(0);
  const left = PLOT_MARGIN.left;
  const right = width - PLOT_MARGIN.right;
  const height = points.length > 0 ? PLOT_HEIGHT : EMPTY_PLOT_HEIGHT;
  const toPixelY = (ratio: number): number =>
    PLOT_MARGIN.vertical + (1 - ratio) * (height - 2 * PLOT_MARGIN.vertical);
  const baseline = toPixelY(0);
  const labelCenters = separateLabelCenters(lines.map(({ y }) => toPixelY(y)));

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Polyline
            points={`${left},0 ${left},${baseline} ${right},${baseline}`}
            fill="none"
            stroke={colors.controlBorder}
          />
          {lines.map(({ figure, y }) => (
            <LineMark key={figure} figure={figure} y={toPixelY(y)} startX={left} endX={right} />
          ))}
          {points.map(({ id, x, y, isBelowConfirmed }) => (
            <PointMark
              key={id}
              x={left + POINT_INSET + x * (right - left - 2 * POINT_INSET)}
              y={toPixelY(y)}
              radius={points.length > MAX_LARGE_POINT_COUNT ? 2.25 : 5}
              isBelowConfirmed={isBelowConfirmed}
            />
          ))}
        </Svg>
      )}
      <AppText
        variant="label"
        allowFontScaling={false}
        style={[styles.zeroLabel, { top: baseline }]}
      >
        0
      </AppText>
      {lines.map(({ figure }, index) => (
        <AppText
          key={figure}
          variant="label"
          allowFontScaling={false}
          color={figureColors[figure].onPage}
          style={[styles.lineLabel, { top: labelCenters[index] }]}
        >
          {FIGURE_LABELS[figure]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  zeroLabel: { position: 'absolute', left: 0, marginTop: -LABEL_HEIGHT / 2 },
  lineLabel: {
    position: 'absolute',
    right: 0,
    width: PLOT_MARGIN.right - spacing.xs,
    marginTop: -LABEL_HEIGHT / 2,
  },
});
