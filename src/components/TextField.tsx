import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends FieldProps<string> {
  inputProps?: Pick<
    InputProps,
    'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'multiline' | 'placeholder'
  >;
  /** Called by the keyboard's Next key. */
  onNext?: () => void;
}

function getNextKeyProps(onNext: () => void, isMultiline: boolean): Partial<InputProps> {
  return {
    returnKeyType: 'next',
    onSubmitEditing: onNext,
    submitBehavior: 'submit',
    // react-native-web ignores submitBehavior, and submits a multiline input only with this set.
    blurOnSubmit: isMultiline,
  };
}

export function TextField({
  inputProps = {},
  onNext,
  ...fieldProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <Field<string>
      {...fieldProps}
      inputRef={inputRef}
      renderControl={({ onChange, ...control }) => (
        <Input
          {...inputProps}
          {...(onNext && getNextKeyProps(onNext, inputProps.multiline ?? false))}
          {...control}
          ref={inputRef}
          label={fieldProps.label}
          onChangeText={onChange}
        />
      )}
    />
  );
}
