import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import {
  findItemIndex,
  type PageItem,
} from '../../../../../../src/page/session/pageItems';
import type { ScrollAnchor } from '../../../../../../src/page/session/pageState';
import { useRotaryScroll } from '../../../hooks/useRotaryScroll';

/** Also ends the pin for a screen reader, which scrolls without a touch. */
const PIN_TIMEOUT_MS = 1000;

type InitialScrollProps = Pick<
  FlashListProps<PageItem>,
  | 'initialScrollIndex'
  | 'initialScrollIndexParams'
  | 'maintainVisibleContentPosition'
  | 'onCommitLayoutEffect'
  | 'onTouchStart'
>;

/**
 * Returns the list props that open it at `anchor`. FlashList applies
 * `initialScrollIndex` for only 100 ms, and rows that it measures later shift
 * the content, so the anchor stays pinned until the user scrolls.
 */
export function useInitialScroll(
  listRef: RefObject<FlashListRef<PageItem> | null>,
  items: PageItem[],
  anchor: ScrollAnchor | null,
): InitialScrollProps {
  const [target] = useState(
    () =>
      anchor && {
        index: findItemIndex(items, anchor.blockIndex),
        offset: anchor.offset,
      },
  );
  const [isPinned, setIsPinned] = useState(target !== null);

  useRotaryScroll(() => setIsPinned(false), isPinned);
  useEffect(() => {
    const timer = setTimeout(() => setIsPinned(false), PIN_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (target === null) {
    return {};
  }
  return {
    initialScrollIndex: target.index,
    initialScrollIndexParams: { viewOffset: target.offset },
    // The list's own correction would apply each shift a second time.
    maintainVisibleContentPosition: { disabled: isPinned },
    onTouchStart: () => setIsPinned(false),
    onCommitLayoutEffect() {
      const layout = isPinned
        ? listRef.current?.getLayout(target.index)
        : undefined;
      if (layout !== undefined) {
        listRef.current?.scrollToOffset({
          offset: layout.y + target.offset,
          animated: false,
          skipFirstItemOffset: false,
        });
      }
    },
  };
}
