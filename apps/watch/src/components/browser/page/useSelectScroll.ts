import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type RefObject,
} from 'react';
import { getEditedField } from '../../../../../../src/page/forms/formEdits';
import type { FormEdits } from '../../../../../../src/page/forms/formModel';
import {
  findItemIndex,
  type PageItem,
} from '../../../../../../src/page/session/pageItems';

/**
 * Scrolls to the selected option when a select field opens, because a list of
 * countries is many screens long, and back to the field when it closes.
 */
export function useSelectScroll(
  listRef: RefObject<FlashListRef<PageItem> | null>,
  items: PageItem[],
  formEdits: FormEdits,
): void {
  const firstOption = useMemo(
    () => items.find(({ content }) => content.kind === 'option'),
    [items],
  );
  const openBlockIndex = firstOption?.blockIndex;
  const previousBlockIndexRef = useRef(openBlockIndex);

  const scrollToSelect = useEffectEvent((blockIndex: number) => {
    const content = firstOption?.content;
    const selectedIndex =
      content?.kind === 'option'
        ? getEditedField(content.field, formEdits).selectedIndex
        : 0;
    // This is the row above the selected option, which leaves that option in the middle.
    listRef.current?.scrollToIndex({
      index: findItemIndex(items, blockIndex) + selectedIndex,
    });
  });
  useEffect(() => {
    const blockIndex = openBlockIndex ?? previousBlockIndexRef.current;
    previousBlockIndexRef.current = openBlockIndex;
    if (blockIndex !== undefined) {
      scrollToSelect(blockIndex);
    }
  }, [openBlockIndex]);
}
