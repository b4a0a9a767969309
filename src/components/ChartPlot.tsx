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
const LABEL_HEIGHT = typography.label.lineHeight;
const POINT_INSET = 10;
const MAX_LARGE_POINT_COUNT = 20;

function toPixelY(ratio: number): number {
  return PLOT_MARGIN.vertical + (1 - ratio) * (PLOT_HEIGHT - 2 * PLOT_MARGIN.vertical);
}

/** Returns the vertical centre of each line's label, moved apart if the two would overlap. */
function getLabelCenters(lines: Chart['lines']): number[] {
  const centers = lines.map(({ y }) => toPixelY(y));
  const [upper, lower] = centers;
  if (upper === undefined || lower === undefined || lower - upper >= LABEL_HEIGHT) return centers;
  const midpoint = (upper + lower) / 2;
  return [midpoint - LABEL_HEIGHT / 2, midpoint + LABEL_HEIGHT / 2];
}

export function ChartPlot({ chart: { lines, points } }: { chart: Chart }): ReactElement {
  const [width, setWidth] = useState(0);
  const left = PLOT_MARGIN.left;
  const right = width - PLOT_MARGIN.right;
  const baseline = toPixelY(0);
  const labelCenters = getLabelCenters(lines);

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT}>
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
  plot: { height: PLOT_HEIGHT },
  zeroLabel: { position: 'absolute', left: 0, marginTop: -LABEL_HEIGHT / 2 },
  lineLabel: {
    position: 'absolute',
    right: 0,
    width: PLOT_MARGIN.right - spacing.xs,
    marginTop: -LABEL_HEIGHT / 2,
  },
});
