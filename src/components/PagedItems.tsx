import { type ReactElement, useState } from 'react';

import { Button } from './Button';

interface PagedItemsProps<Item> {
  items: readonly Item[];
  /** Must set a key on the element. */
  renderItem: (item: Item) => ReactElement;
}

const PAGE_SIZE = 10;

/** Renders a potentially long list inside a ScrollBody, one page at a time. */
export function PagedItems<Item>({ items, renderItem }: PagedItemsProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${hiddenCount} left)`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
