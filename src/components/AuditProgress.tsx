import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AuditSummary } from '../lib/audits';
import type { Formatter } from '../lib/formatter';
import { KIND_CODES } from '../lib/model';
import { colors } from '../theme';
import { joinWithDot } from '../utils/text';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Bar } from './Bar';
import { Column, Row } from './Layout';

interface AuditProgressProps {
  summary: AuditSummary;
  formatter: Formatter;
}

export function AuditProgress({ summary, formatter }: AuditProgressProps): ReactElement {
  const { audit, finishedKindCount, problemCount } = summary;
  const isComplete = audit.status === 'complete';
  return (
    <Column gap="sm">
      <Row isWrapping style={styles.summary}>
        <AppText variant="detailStrong">
          {joinWithDot([
            `${finishedKindCount} of ${KIND_CODES.length}`,
            formatter.formatCount(problemCount, 'problem'),
          ])}
        </AppText>
        <Badge
          label={isComplete ? 'Complete' : 'Draft'}
          tone={isComplete ? 'success' : 'neutral'}
        />
      </Row>
      <Bar
        ratio={finishedKindCount / KIND_CODES.length}
        color={isComplete ? colors.success : colors.pink}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
});
