import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, type TextVariant, typography } from '../theme';

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

/** WCAG requires text to scale to 200%. Beyond that, single words no longer fit a phone's width. */
export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        color ? { color } : null,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: {
    color: colors.text,
    flexShrink: 1,
    maxWidth: '100%',
    textAlign: 'left',
    writingDirection: 'ltr',
  },
  detail: { ...typography.detail, color: colors.textSecondary },
  label: { ...typography.label, color: colors.textMuted },
  centered: { textAlign: 'center' },
});
