import type { ReactElement } from 'react';

import { type ImprovementStatus, STATUS_LABELS } from '../lib/improvements/status';
import type { Tone } from '../theme';
import { Badge } from './Badge';

interface StatusBadgeProps {
  status: ImprovementStatus;
  prefix?: string;
}

const STATUS_TONES: Record<ImprovementStatus, Tone> = {
  regressed: 'danger',
  holding: 'success',
  confirmed: 'accent',
  not_confirmed: 'neutral',
};

export function StatusBadge({ status, prefix = '' }: StatusBadgeProps): ReactElement {
  return <Badge label={prefix + STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
