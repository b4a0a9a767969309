import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatter } from '../lib/formatter';
import { describeEntry, type HistoryItem } from '../lib/improvements/summaries';
import { figureColors, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { EditableRow } from './EditableRow';
import { Row } from './Layout';

interface HistoryRowProps {
  item: HistoryItem;
  formatter: Formatter;
  onCorrect: () => void;
  onDelete: () => void;
}

export function HistoryRow({
  item,
  formatter,
  onCorrect,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { entry, isEffective, isBelowConfirmed } = item;
  const description = describeEntry(entry, formatter);
  const date = formatter.formatDay(entry.date);
  const isRevised = !isEffective && entry.figure !== 'current';
  const color = figureColors[entry.figure].onPage;
  return (
    <View style={[styles.row, { borderLeftColor: color }]}>
      <EditableRow
        editLabel={`Correct ${description}, ${date}`}
        deleteLabel={`Delete ${description}, ${date}`}
        onEdit={onCorrect}
        onDelete={onDelete}
      >
        <AppText variant="strong" color={color}>
          {description}
        </AppText>
        <Row isWrapping style={styles.details}>
          <AppText variant="label">{date}</AppText>
          {isEffective && entry.figure === 'current' && <Badge label="Current" tone="warning" />}
          {isRevised && <Badge label="Since revised" tone="neutral" />}
          {isBelowConfirmed && <Badge label="Below confirmed" tone="danger" />}
        </Row>
      </EditableRow>
      {entry.note !== null && <AppText variant="detail">{entry.note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, marginVertical: 2, paddingLeft: spacing.md, borderLeftWidth: 3 },
  details: { rowGap: spacing.xs, marginTop: 2 },
});
