import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

/** The Material icon names that the calendar requests from Paper. */
const IONICON_NAMES: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

/** Paper calls this as a plain function, so it cannot be a component or use hooks. */
export function renderPaperIcon({ name, size, color }: PaperIconProps): ReactElement | null {
  const ioniconName = IONICON_NAMES[name];
  return ioniconName ? <Icon name={ioniconName} size={size} color={color} /> : null;
}
