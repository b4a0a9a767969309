import { type ReactElement, useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../theme';

interface ListBodyProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** The number of rows in the first render. More are added as the list measures itself. */
  initialRowCount: number;
  /** When this changes, the first rows are drawn before the rest of the window is. */
  filter?: unknown;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** The height of the rendered area, in viewports. */
const WINDOW_SIZE = 5;

/** A page's virtualised list. */
export function ListBody<Item>({
  items,
  getKey,
  renderItem,
  initialRowCount,
  filter,
  header,
  emptyState,
}: ListBodyProps<Item>): ReactElement {
  const isFilterChanging = useDeferredValue(filter) !== filter;
  return (
    <FlatList
      data={isFilterChanging ? items.slice(0, initialRowCount) : items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={initialRowCount}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.section, gap: spacing.md },
});
