import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column } from './Layout';

interface EditableRowProps extends PropsWithChildren {
  editLabel: string;
  deleteLabel: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function EditableRow({
  editLabel,
  deleteLabel,
  onEdit,
  onDelete,
  children,
}: EditableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Column isFlexible>{children}</Column>
      <IconButton
        label={editLabel}
        icon="create-outline"
        color={colors.violetLight}
        onPress={onEdit}
      />
      <IconButton
        label={deleteLabel}
        icon="trash-outline"
        color={colors.textMuted}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
});
