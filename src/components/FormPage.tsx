import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { Page } from './Page';
import { ScrollBody } from './ScrollBody';

interface FormPageProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  onBack: () => void;
  onSubmit: () => void;
}

export function FormPage({
  submitLabel = 'Save',
  onSubmit,
  children,
  ...header
}: FormPageProps): ReactElement {
  return (
    <Page header={header} footer={<Button label={submitLabel} onPress={onSubmit} />}>
      <ScrollBody>{children}</ScrollBody>
    </Page>
  );
}
