import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, MAX_CONTENT_WIDTH, spacing } from '../theme';
import { HeaderCard, type HeaderCardProps } from './HeaderCard';

interface PageProps extends PropsWithChildren {
  header?: HeaderCardProps;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
}

export function Page({ header, footer, children }: PageProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <LinearGradient colors={gradients.page} style={[styles.page, safeAreaPadding]}>
      <View style={styles.column}>
        {header && <HeaderCard {...header} />}
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
