import type { ReactElement } from 'react';

import type { Formatter } from '../lib/formatter';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import { listCaveats, listComparisons } from '../lib/improvements/comparisons';
import { colors } from '../theme';
import { preventFigureBreaks } from '../utils/text';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Layout';

interface ComparisonCardProps {
  tracked: TrackedImprovement;
  formatter: Formatter;
}

export function ComparisonCard({ tracked, formatter }: ComparisonCardProps): ReactElement | null {
  const comparisons = listComparisons(tracked.improvement, formatter);
  const caveats = listCaveats(tracked, formatter);
  if (comparisons.length + caveats.length === 0) return null;
  return (
    <Card>
      <Column gap="sm">
        {comparisons.map((sentence, index) => (
          <AppText key={sentence} variant={index === 0 ? 'strong' : 'body'}>
            {preventFigureBreaks(sentence)}
          </AppText>
        ))}
        {caveats.map((sentence) => (
          <AppText key={sentence} variant="detail" color={colors.warning}>
            {preventFigureBreaks(sentence)}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}
