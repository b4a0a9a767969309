import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Decimal, getDrawingRatio } from '../lib/decimal';
import type { Formatter } from '../lib/formatter';
import type { TrackedImprovement } from '../lib/improvements/analysis';
import { summarizeProblem } from '../lib/problem-summaries';
import type { RankedProblem } from '../lib/ranking';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Bar } from './Bar';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { ProblemBadges } from './ProblemBadges';
import { ValueRow } from './ValueRow';

interface ProblemRowProps {
  ranked: RankedProblem;
  kindName: string;
  /** The `scaledPriority` of the first problem in the list. */
  topPriority: Decimal | null;
  improvements: readonly TrackedImprovement[] | undefined;
  formatter: Formatter;
  onOpen: (problemId: string) => void;
}

export const ProblemRow = memo(function ProblemRow({
  ranked,
  kindName,
  topPriority,
  improvements,
  formatter,
  onOpen,
}: ProblemRowProps): ReactElement {
  const { problem, figures, rank, isHeldBack } = ranked;
  return (
    <Card onPress={() => onOpen(problem.id)}>
      <Row gap="md" style={styles.heading}>
        {rank !== null && (
          <AppText variant="strong" isCentered style={styles.rank}>
            {formatter.formatExact(rank)}
          </AppText>
        )}
        <Column isFlexible>
          <AppText variant="strong">{problem.title}</AppText>
          <AppText variant="detail">{kindName}</AppText>
        </Column>
      </Row>
      <ValueRow values={summarizeProblem(figures, formatter)} variant="strong" />
      {figures.scaledPriority !== null && topPriority !== null && (
        <Bar
          ratio={getDrawingRatio(figures.scaledPriority, topPriority)}
          color={isHeldBack ? colors.textMuted : colors.violet}
        />
      )}
      <ProblemBadges ranked={ranked} improvements={improvements} />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  rank: {
    flexShrink: 0,
    minWidth: 38,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.violetDeep,
    overflow: 'hidden',
  },
});
