import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { CompanyInput } from '../lib/model';
import { TextField } from './TextField';

export type CompanyFormValues = Record<keyof CompanyInput, string>;

/** `onSubmit` is called by the keyboard's Next key on the last field. */
export function CompanyFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { setFocus } = useFormContext<CompanyFormValues>();
  return (
    <>
      <TextField
        name="name"
        label="Company name"
        inputProps={{ autoCapitalize: 'words' }}
        onNext={() => setFocus('currency')}
      />
      <TextField
        name="currency"
        label="Currency code"
        help="Three letters, such as GBP, EUR or USD."
        inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
        onNext={() => setFocus('defaultHourlyCost')}
      />
      <TextField
        name="defaultHourlyCost"
        label="Default hourly cost"
        help="What an hour of staff time costs you. Without it, you see hours but no money."
        inputProps={{ inputMode: 'decimal', placeholder: 'Optional' }}
        onNext={() => setFocus('weeksPerYear')}
      />
      <TextField
        name="weeksPerYear"
        label="Working weeks per year"
        help="From 1 to 52, leaving out holidays."
        inputProps={{ inputMode: 'numeric' }}
        onNext={onSubmit}
      />
    </>
  );
}
