import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

export function Section({ title, subtitle, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="detail">{subtitle}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
