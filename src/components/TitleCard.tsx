import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';

interface TitleCardProps {
  title: string;
  subtitle: string;
}

const MAX_DISPLAY_TITLE_LENGTH = 32;

/** The large header of a root screen. It scrolls with the content. */
export function TitleCard({ title, subtitle }: TitleCardProps): ReactElement {
  const variant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  return (
    <GradientView gradient={gradients.header} style={styles.card}>
      <AppText role="heading" variant={variant} isCentered>
        {title}
      </AppText>
      <AppText isCentered>{subtitle}</AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.large },
});
