import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column gap="xs" role="list">
      {items.map((item, index) => (
        <Row key={index} role="listitem" style={styles.item}>
          <AppText aria-hidden color={colors.violetLight}>
            •
          </AppText>
          <AppText style={styles.text}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
