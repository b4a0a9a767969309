import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, gradients, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface HeaderCardProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  action?: { label: string; onPress: () => void };
  isDanger?: boolean;
}

/** The header does not scroll, so its text scales less to leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.2;

export function HeaderCard({
  title,
  subtitle,
  onBack,
  action,
  isDanger,
}: HeaderCardProps): ReactElement {
  return (
    <GradientView
      gradient={isDanger ? gradients.danger : gradients.header}
      style={styles.card}
      role="banner"
    >
      <IconButton label="Go back" icon="arrow-back" onPress={onBack} isFilled />
      <Column isFlexible>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="detail"
            color={colors.text}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.large,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.headerButton,
  },
});
