import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { NumberInput } from '../lib/model';
import { typography } from '../theme';
import { DontKnowChip } from './DontKnowChip';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import { Row } from './Layout';

interface NumberFieldProps extends FieldProps<NumberInput> {
  isInteger?: boolean;
  autoFocus?: boolean;
  /** Called by the keyboard's Next key. */
  onNext?: () => void;
  /** Related controls that must stay visible with the input when the keyboard is open. */
  children?: ReactNode;
}

export function NumberField({
  isInteger,
  autoFocus,
  onNext,
  children,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  return (
    <Field<NumberInput>
      {...fieldProps}
      inputRef={inputRef}
      renderControl={({ value, onChange, ...control }) => (
        <>
          <Row isWrapping>
            {/* Without this wrapper, Yoga stretches Paper's input over both lines of a wrapped row. */}
            <View style={styles.input}>
              <Input
                {...control}
                ref={inputRef}
                label={fieldProps.label}
                value={value ?? ''}
                placeholder={value === null ? 'unknown' : undefined}
                onChangeText={onChange}
                autoFocus={autoFocus}
                inputMode={isInteger ? 'numeric' : 'decimal'}
                // The iOS number pad has no return key. With returnKeyType, React Native adds one.
                returnKeyType={onNext ? 'next' : 'done'}
                submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
                onSubmitEditing={onNext}
                style={value !== null && styles.number}
              />
            </View>
            <DontKnowChip fieldLabel={fieldProps.label} value={value} onChange={onChange} />
          </Row>
          {children}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, width: 130 },
  number: { fontSize: typography.title.fontSize, fontWeight: '700' },
});
