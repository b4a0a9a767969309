import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the adjacent text supplies the accessible name. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
