import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAIR_STATE_LABELS, type PairReview } from '../lib/duplicates/review';
import { getAnnualHours } from '../lib/figures';
import type { Formatter } from '../lib/formatter';
import type { PairState } from '../lib/model';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface PairCardProps {
  review: PairReview;
  formatter: Formatter;
  onOpenProblem: (problemId: string) => void;
  onChangeState: (state: PairState) => void;
  onDecideLater: () => void;
}

export function PairCard({
  review,
  formatter,
  onOpenProblem,
  onChangeState,
  onDecideLater,
}: PairCardProps): ReactElement {
  const { pair, sides, reasons, outcome } = review;
  return (
    <Card>
      {pair.state !== 'open' && <AppText variant="strong">{PAIR_STATE_LABELS[pair.state]}</AppText>}
      <Row style={styles.sides}>
        {sides.map(({ problem, figures, isHeldBack, audit }) => (
          <Touchable key={problem.id} onPress={() => onOpenProblem(problem.id)} style={styles.side}>
            <View style={styles.sideHeading}>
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
        ))}
      </Row>
      <View>
        <AppText variant="detailStrong" color={colors.violetLight}>
          Why they look alike
        </AppText>
        {reasons.map((reason) => (
          <AppText key={reason} variant="detail">
            {reason}
          </AppText>
        ))}
      </View>
      <View>
        <AppText variant="detailStrong" color={colors.violetLight}>
          In the total
        </AppText>
        <AppText variant="detail">{outcome}</AppText>
      </View>
      {pair.state === 'open' ? (
        <Column gap="xs">
          <ButtonRow>
            <Button
              label="Same problem"
              variant="outlined"
              flexGrow={1}
              onPress={() => onChangeState('same')}
            />
            <Button
              label="Different"
              variant="outlined"
              flexGrow={2}
              onPress={() => onChangeState('different')}
            />
          </ButtonRow>
          <Button label="Decide later" variant="text" onPress={onDecideLater} />
        </Column>
      ) : (
        <Button label="Reopen" variant="outlined" onPress={() => onChangeState('open')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
  sideHeading: { flexGrow: 1, gap: 2 },
});
