import type { ReactElement } from 'react';

import type { Backup } from '../lib/backup/format';
import { describeContents } from '../lib/backup/status';
import type { Formatter } from '../lib/formatter';
import type { Snapshot } from '../lib/model';
import { getCompany } from '../lib/snapshot';
import { colors } from '../theme';
import { joinWithAnd } from '../utils/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog, DialogBody } from './Dialog';
import { Column } from './Layout';

interface ImportDialogProps {
  backup: Backup;
  /** The data that the import would replace. Omitted on first run. */
  existing?: { snapshot: Snapshot; onExport: () => void };
  formatter: Formatter;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportDialog({
  backup,
  existing,
  formatter,
  onConfirm,
  onCancel,
}: ImportDialogProps): ReactElement {
  const actions = (
    <>
      {existing && (
        <Button label="Export backup first" variant="outlined" onPress={existing.onExport} />
      )}
      <Button
        label={existing ? 'Replace all data' : 'Restore'}
        variant={existing ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </>
  );
  return (
    <Dialog
      title={existing ? 'Import this backup?' : 'Restore this backup?'}
      onDismiss={onCancel}
      actions={actions}
    >
      <DialogBody>
        <Column>
          <AppText variant="detailStrong" color={colors.violetLight}>
            The file, exported {formatter.formatInstant(backup.exportedAt)}, holds
          </AppText>
          <AppText variant="strong">{backup.company.name}</AppText>
          <AppText variant="detail">{joinWithAnd(describeContents(backup, formatter))}</AppText>
        </Column>
        {existing && (
          <Column>
            <AppText variant="detailStrong" color={colors.danger}>
              It would replace, for good
            </AppText>
            <AppText variant="strong">{getCompany(existing.snapshot).name}</AppText>
            <AppText variant="detail">
              {joinWithAnd(describeContents(existing.snapshot, formatter))}
            </AppText>
          </Column>
        )}
      </DialogBody>
    </Dialog>
  );
}
