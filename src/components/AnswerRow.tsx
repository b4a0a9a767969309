import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Answer } from '../lib/model';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface AnswerRowProps extends Answer {
  onEdit?: () => void;
}

export function AnswerRow({ question, answer, onEdit }: AnswerRowProps): ReactElement {
  const row = (
    <Row style={styles.row}>
      <Column isFlexible>
        <AppText variant="detail" color={colors.textMuted}>
          {question}
        </AppText>
        <AppText>{answer}</AppText>
      </Column>
      {onEdit && <Icon name="create-outline" color={colors.violetLight} />}
    </Row>
  );
  if (!onEdit) return row;
  return (
    <Touchable accessibilityHint="Edits this answer" onPress={onEdit}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
