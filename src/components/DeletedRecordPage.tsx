import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { ScrollBody } from './ScrollBody';

interface DeletedRecordPageProps {
  recordName: 'Audit' | 'Problem' | 'Improvement';
  onBack: () => void;
}

/** Shown when the user returns to a screen whose record was deleted from a later screen. */
export function DeletedRecordPage({ recordName, onBack }: DeletedRecordPageProps): ReactElement {
  return (
    <Page header={{ title: recordName, onBack }}>
      <ScrollBody>
        <EmptyState
          icon="trash-outline"
          title={`This ${recordName.toLowerCase()} was deleted`}
          message="Go back to carry on."
        />
      </ScrollBody>
    </Page>
  );
}
