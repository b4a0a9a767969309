import type { ReactElement } from 'react';

import type { Formatter } from '../lib/formatter';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import { describeLastCheck } from '../lib/improvements/summaries';
import type { Day } from '../utils/dates';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Layout';
import { StatusBadge } from './StatusBadge';

export interface ImprovementStatusRowProps {
  tracked: TrackedImprovement;
  today: Day;
  formatter: Formatter;
}

export function ImprovementStatusRow({
  tracked,
  today,
  formatter,
}: ImprovementStatusRowProps): ReactElement {
  return (
    <Row isWrapping>
      <StatusBadge status={tracked.status} />
      {tracked.isDue && <Badge label="Check due" tone="warning" />}
      <AppText variant="label">{describeLastCheck(tracked, today, formatter)}</AppText>
    </Row>
  );
}
