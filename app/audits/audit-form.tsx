import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { DateField } from '../../src/components/DateField';
import { FormPage } from '../../src/components/FormPage';
import { TextField } from '../../src/components/TextField';
import { useAction } from '../../src/hooks/useAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { useToday } from '../../src/hooks/useToday';
import { useUnsavedChangesGuard } from '../../src/hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../src/hooks/useValidatedForm';
import type { AuditInput } from '../../src/lib/model';
import { createAudit, updateAudit } from '../../src/services/audits';
import { useAppNavigation, useRouteParams } from '../routes';

type AuditFormValues = Record<keyof AuditInput, string>;

export default function AuditFormScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { auditId } = useRouteParams<'AuditForm'>();
  const audit = useSnapshot().audits.find(({ id }) => id === auditId);
  const formatter = useFormatter();
  const today = useToday();
  const runAction = useAction();
  const form = useValidatedForm<AuditFormValues, AuditInput>('audit', {
    title: audit?.title ?? '',
    respondentRole: audit?.respondentRole ?? '',
    date: audit?.date ?? today,
  });
  const { markSaved } = useUnsavedChangesGuard(form.formState.isDirty);

  const handleSave = form.handleSubmit((input) =>
    runAction(async (services) => {
      if (audit) {
        await updateAudit(services, audit.id, input);
        markSaved();
        navigation.goBack();
      } else {
        const newAuditId = await createAudit(services, input);
        markSaved();
        navigation.replace('ConversationList', { auditId: newAuditId });
      }
    }),
  );

  return (
    <FormPage
      title={audit ? 'Edit audit' : 'New audit'}
      submitLabel={audit ? 'Save' : 'Start audit'}
      onBack={navigation.goBack}
      onSubmit={handleSave}
    >
      <FormProvider {...form}>
        <TextField
          name="title"
          label="Title"
          help="The team or area that you are looking at, such as “Warehouse floor”."
          inputProps={{ autoFocus: !audit }}
          onNext={() => form.setFocus('respondentRole')}
        />
        <TextField
          name="respondentRole"
          label="Respondent role"
          help="A role such as “Accounts”, not a person's name."
          inputProps={{ placeholder: 'Optional' }}
        />
        <DateField name="date" label="Date" formatter={formatter} />
      </FormProvider>
    </FormPage>
  );
}
