import { type ReactElement, useState } from 'react';

import { type Choice, ChoiceDialog } from './ChoiceDialog';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface ChoiceFieldProps extends FieldProps<string> {
  choices: readonly Choice<string>[];
  /** The dialog's title, and the field's text while nothing is selected. */
  prompt: string;
  isSearchable?: boolean;
}

export function ChoiceField({
  choices,
  prompt,
  isSearchable,
  ...fieldProps
}: ChoiceFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field<string>
      {...fieldProps}
      renderControl={({ value, hasError, onChange }) => (
        <>
          <PickerButton
            fieldLabel={fieldProps.label}
            text={choices.find((choice) => choice.value === value)?.label ?? prompt}
            icon="chevron-down"
            hasError={hasError}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <ChoiceDialog
              title={prompt}
              choices={choices}
              selectedValue={value}
              isSearchable={isSearchable}
              onSelect={onChange}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    />
  );
}
