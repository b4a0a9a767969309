import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RankedProblem } from '../lib/ranking';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FigureBars } from './FigureBars';
import { ImprovementStatusRow, type ImprovementStatusRowProps } from './ImprovementStatusRow';

interface ImprovementRowProps extends ImprovementStatusRowProps {
  /** Omit it where the problem is already on screen. */
  linkedProblem?: RankedProblem;
  onOpen: (improvementId: string) => void;
}

export const ImprovementRow = memo(function ImprovementRow({
  tracked,
  linkedProblem,
  today,
  formatter,
  onOpen,
}: ImprovementRowProps): ReactElement {
  return (
    <Card onPress={() => onOpen(tracked.improvement.id)}>
      <View>
        <AppText variant="strong" numberOfLines={3}>
          {tracked.improvement.description}
        </AppText>
        {linkedProblem && (
          <AppText variant="detail" numberOfLines={2}>
            {linkedProblem.problem.title}
          </AppText>
        )}
        {linkedProblem?.isHeldBack && (
          <AppText variant="label" color={colors.warning}>
            The problem may be a duplicate
          </AppText>
        )}
      </View>
      <FigureBars tracked={tracked} formatter={formatter} />
      <ImprovementStatusRow tracked={tracked} today={today} formatter={formatter} />
    </Card>
  );
});
