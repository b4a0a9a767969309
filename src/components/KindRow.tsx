import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONVERSATION_STATUS_LABELS, type KindProgress } from '../lib/audits';
import type { Formatter } from '../lib/formatter';
import type { ConversationStatus, KindCode } from '../lib/model';
import { colors, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { KIND_PRESENTATION } from './kind-presentation';
import { Column, Row } from './Layout';

interface KindRowProps extends KindProgress {
  problemCount: number;
  formatter: Formatter;
  onOpen: (kindCode: KindCode) => void;
}

const STATUS_TONES: Record<ConversationStatus, Tone> = {
  not_started: 'accent',
  in_progress: 'warning',
  done: 'success',
  skipped: 'neutral',
};

export const KindRow = memo(function KindRow({
  kind,
  status,
  hasDraft,
  problemCount,
  formatter,
  onOpen,
}: KindRowProps): ReactElement {
  const { icon, description } = KIND_PRESENTATION[kind.code];
  return (
    <Card onPress={() => onOpen(kind.code)}>
      <Row gap="md">
        <IconCircle icon={icon} tone={STATUS_TONES[status]} />
        <Column isFlexible>
          <AppText variant="strong">{kind.name}</AppText>
          <AppText variant="detail">{description}</AppText>
          <Row isWrapping style={styles.status}>
            <Badge label={CONVERSATION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
            {hasDraft && status === 'skipped' && <Badge label="Unsaved draft" tone="warning" />}
            <AppText variant="label">{formatter.formatCount(problemCount, 'problem')}</AppText>
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
});
