import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors } from '../theme';

export function LoadingPage(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.violetLight}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
