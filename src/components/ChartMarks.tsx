import type { ReactElement } from 'react';
import { Circle, Line, Polygon } from 'react-native-svg';

import type { ChartLine } from '../lib/improvements/chart';
import { colors, figureColors } from '../theme';

interface PointMarkProps {
  x: number;
  y: number;
  radius: number;
  isBelowConfirmed: boolean;
}

interface LineMarkProps {
  figure: ChartLine['figure'];
  y: number;
  startX: number;
  endX: number;
}

/** Gives a triangle about the same area as the circle of the same nominal radius. */
const TRIANGLE_SCALE = 1.25;

/** A point below confirmed differs in shape as well as in colour. */
export function PointMark({ x, y, radius, isBelowConfirmed }: PointMarkProps): ReactElement {
  if (!isBelowConfirmed)
    return <Circle cx={x} cy={y} r={radius} fill={figureColors.current.onPage} />;
  const size = radius * TRIANGLE_SCALE;
  const vertices = `${x - size},${y - size} ${x + size},${y - size} ${x},${y + size}`;
  return <Polygon points={vertices} fill={colors.danger} />;
}

/** The estimated line is dashed and wider, so that both lines stay visible when they coincide. */
export function LineMark({ figure, y, startX, endX }: LineMarkProps): ReactElement {
  const isEstimated = figure === 'estimated';
  return (
    <Line
      x1={startX}
      x2={endX}
      y1={y}
      y2={y}
      stroke={figureColors[figure].onPage}
      strokeWidth={isEstimated ? 3 : 2}
      strokeDasharray={isEstimated ? '5 4' : undefined}
    />
  );
}
