import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radii, spacing, typography } from '../theme';
import { MAX_FONT_SCALE } from './AppText';

interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  onFocus?: () => void;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hasError,
  onFocus,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.violet}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
      style={[
        inputStyles.box,
        inputStyles.text,
        inputProps.multiline && inputStyles.multiline,
        isFocused && inputStyles.focused,
        hasError && inputStyles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  text: { color: colors.text, fontSize: typography.body.fontSize },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.violetLight,
    outlineColor: colors.violetLight,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
