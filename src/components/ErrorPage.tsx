import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { ScrollBody } from './ScrollBody';

interface ErrorPageProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorPage({ title, message, onRetry }: ErrorPageProps): ReactElement {
  return (
    <Page>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Page>
  );
}
