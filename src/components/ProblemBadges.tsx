import type { ReactElement } from 'react';

import { isIncomplete } from '../lib/figures';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import type { RankedProblem } from '../lib/ranking';
import { Badge } from './Badge';
import { Row } from './Layout';
import { StatusBadge } from './StatusBadge';

interface ProblemBadgesProps {
  ranked: RankedProblem;
  improvements?: readonly TrackedImprovement[];
}

export function ProblemBadges({
  ranked,
  improvements = [],
}: ProblemBadgesProps): ReactElement | null {
  const statuses = [...new Set(improvements.map(({ status }) => status))];
  const hasUnknownPriority = isIncomplete(ranked.figures);
  if (!ranked.isHeldBack && !hasUnknownPriority && statuses.length === 0) return null;
  return (
    <Row isWrapping>
      {hasUnknownPriority && <Badge label="Incomplete" tone="neutral" />}
      {ranked.isHeldBack && <Badge label="Held back" tone="warning" />}
      {statuses.map((status) => (
        <StatusBadge key={status} status={status} prefix="Improvement: " />
      ))}
    </Row>
  );
}
