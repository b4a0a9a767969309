import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PairSide } from '../lib/duplicates/review';
import { getAnnualHours } from '../lib/figures';
import type { Formatter } from '../lib/formatter';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface PairSideCardProps {
  side: PairSide;
  formatter: Formatter;
  onOpen: (problemId: string) => void;
}

export function PairSideCard({ side, formatter, onOpen }: PairSideCardProps): ReactElement {
  const { problem, figures, isHeldBack, audit } = side;
  return (
    <Touchable onPress={() => onOpen(problem.id)} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="strong">{problem.title}</AppText>
        <AppText variant="detail" numberOfLines={3}>
          {audit.title}
        </AppText>
        {audit.respondentRole !== null && (
          <AppText variant="label" numberOfLines={3}>
            {audit.respondentRole}
          </AppText>
        )}
        <AppText variant="label">{formatter.formatDay(audit.date)}</AppText>
      </View>
      <View>
        <AppText variant="label">Annual hours</AppText>
        <AppText variant="title">{formatter.formatRounded(getAnnualHours(figures))}</AppText>
      </View>
      <Row>
        <Badge
          label={isHeldBack ? 'Held back' : 'Counts'}
          tone={isHeldBack ? 'warning' : 'success'}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
  heading: { flexGrow: 1, gap: 2 },
});
