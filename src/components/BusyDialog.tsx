import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { colors } from '../theme';
import { Dialog } from './Dialog';

export function BusyDialog({ title }: { title: string }): ReactElement {
  return (
    <Dialog title={title}>
      <ActivityIndicator size="large" color={colors.violetLight} aria-label={title} />
    </Dialog>
  );
}
