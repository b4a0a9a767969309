import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <IconCircle icon={icon} size={56} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
