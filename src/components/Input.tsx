import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { colors, INPUT_HEIGHT, radii, spacing } from '../theme';
import { MAX_FONT_SCALE } from './AppText';

export interface InputProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  /** The accessible name. The visible label belongs to the enclosing Field. */
  label: string;
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function Input({ label, hasError, style, ...inputProps }: InputProps): ReactElement {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      error={hasError}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      outlineStyle={styles.outline}
      contentStyle={inputProps.multiline ? styles.multiline : styles.singleLine}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.input },
  outline: { borderRadius: radii.medium },
  singleLine: { height: 'auto', minHeight: INPUT_HEIGHT, minWidth: 0 },
  multiline: { minHeight: 96, maxHeight: 180, paddingTop: spacing.md, paddingBottom: spacing.md },
});
