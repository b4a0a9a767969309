import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import type { Gradient } from '../theme';

interface GradientViewProps extends ViewProps {
  gradient: Gradient;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function GradientView({ gradient, ...viewProps }: GradientViewProps): ReactElement {
  return <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
