import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useImperativeHandle,
} from 'react';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, type TextInput, View } from 'react-native';

import { colors, spacing } from '../theme';
import { capitalizeText } from '../utils/text';
import { AppText } from './AppText';
import { useScrollTarget } from './ScrollBody';

export interface FieldProps<Value> {
  /** The path of the value in the enclosing FormProvider's form. */
  name: string;
  label: string;
  /** For a field whose label is already displayed as the page's question. */
  isLabelHidden?: boolean;
  labelColor?: string;
  help?: string;
  /** Called after the user changes the value. */
  onValueChange?: (value: Value) => void;
}

interface FieldControl<Value> {
  value: Value;
  hasError: boolean;
  onChange: (value: Value) => void;
  onFocus: () => void;
}

interface FieldWrapperProps<Value> extends FieldProps<Value> {
  /** Receives the keyboard when the form focuses this field. */
  inputRef?: RefObject<TextInput | null>;
  renderControl: (control: FieldControl<Value>) => ReactNode;
}

/** Connects a control to the form, with its label above it and its error and help below it. */
export function Field<Value>({
  name,
  label,
  isLabelHidden,
  labelColor,
  help,
  onValueChange,
  inputRef,
  renderControl,
}: FieldWrapperProps<Value>): ReactElement {
  const {
    field: { value, onChange, ref: formRef },
    fieldState: { error },
  } = useController({ name });
  const { targetRef, scrollToTarget } = useScrollTarget();
  const errorMessage = error?.message;

  function handleChange(newValue: Value): void {
    onChange(newValue);
    onValueChange?.(newValue);
  }

  useImperativeHandle(formRef, () => ({
    focus() {
      inputRef?.current?.focus();
      scrollToTarget();
    },
  }));

  useEffect(() => {
    if (!errorMessage) return;
    AccessibilityInfo.announceForAccessibility(errorMessage);
    // An error makes the field taller, which can push the message behind the keyboard.
    if (inputRef?.current?.isFocused()) scrollToTarget();
  }, [errorMessage, inputRef, scrollToTarget]);

  return (
    <View ref={targetRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="strong" color={labelColor}>
          {label}
        </AppText>
      )}
      {renderControl({
        value,
        hasError: error !== undefined,
        onChange: handleChange,
        onFocus: scrollToTarget,
      })}
      {errorMessage ? (
        <AppText role="alert" variant="detailStrong" color={colors.danger}>
          {capitalizeText(errorMessage)}
        </AppText>
      ) : null}
      {help ? (
        <AppText variant="detail" color={colors.textMuted}>
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
