import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

const DEFAULT_DRAW_DISTANCE = 200;

/** FlashList would otherwise follow a surviving row when a filter replaces the data. */
const NO_SCROLL_ANCHORING = { disabled: true };

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DEFAULT_DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
    />
  );
}
