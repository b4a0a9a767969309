import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAIR_STATE_LABELS, type PairReview } from '../lib/duplicates/review';
import type { Formatter } from '../lib/formatter';
import type { PairState } from '../lib/model';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { PairSideCard } from './PairSideCard';

interface PairCardProps {
  review: PairReview;
  formatter: Formatter;
  onOpenProblem: (problemId: string) => void;
  onChangeState: (pairId: string, state: PairState) => void;
  onDecideLater: (pairId: string) => void;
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
        {sides.map((side) => (
          <PairSideCard
            key={side.problem.id}
            side={side}
            formatter={formatter}
            onOpen={onOpenProblem}
          />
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
              onPress={() => onChangeState(pair.id, 'same')}
            />
            <Button
              label="Different"
              variant="outlined"
              flexGrow={2}
              onPress={() => onChangeState(pair.id, 'different')}
            />
          </ButtonRow>
          <Button label="Decide later" variant="text" onPress={() => onDecideLater(pair.id)} />
        </Column>
      ) : (
        <Button label="Reopen" variant="outlined" onPress={() => onChangeState(pair.id, 'open')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
});
