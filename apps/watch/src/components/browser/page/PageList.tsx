import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createPageItems,
  type PageItem,
} from '../../../../../../src/page/session/pageItems';
import type {
  PageState,
  ScrollAnchor,
} from '../../../../../../src/page/session/pageState';
import { spacing } from '../../../../../../src/styles/sizes';
import { useScreenShape } from '../../../hooks/useScreenShape';
import { useScrollPosition } from '../../../hooks/useScrollPosition';
import { WatchList } from '../../WatchList';
import { usePageContext } from './PageContext';
import { PageItemView } from './PageItemView';
import { PageFooter } from './PageNotices';
import type { FormActions } from './useFormActions';
import { useInitialScroll } from './useInitialScroll';
import { useSelectScroll } from './useSelectScroll';

/** Lets the last line scroll up to where a round screen is wide enough for it. */
const ROUND_BOTTOM_PADDING_RATIO = 0.25;

interface PageListProps {
  pageState: PageState;
  form: FormActions;
  header: ReactElement | null;
  isRotaryEnabled: boolean;
  initialScrollAnchor: ScrollAnchor | null;
  /** Called on unmount, with null for a page without rows. */
  onSaveScrollAnchor?(scrollAnchor: ScrollAnchor | null): void;
}

export function PageList({
  pageState,
  form,
  header,
  isRotaryEnabled,
  initialScrollAnchor,
  onSaveScrollAnchor,
}: PageListProps): ReactElement {
  const { page, contentWidth } = usePageContext();
  const screen = useScreenShape();
  const position = useScrollPosition();
  const listRef = useRef<FlashListRef<PageItem>>(null);
  const items = useMemo(
    () =>
      createPageItems(
        page.blocks,
        pageState.expandedSectionIds,
        form.openSelectId,
      ),
    [page.blocks, pageState.expandedSectionIds, form.openSelectId],
  );
  const initialScrollProps = useInitialScroll(
    listRef,
    items,
    initialScrollAnchor,
  );

  const saveScrollAnchor = useEffectEvent(() => {
    if (listRef.current !== null) {
      onSaveScrollAnchor?.(getScrollAnchor(listRef.current, items));
    }
  });
  // A layout effect's cleanup runs before React detaches the list's ref.
  useLayoutEffect(() => () => saveScrollAnchor(), []);

  useSelectScroll(listRef, items, pageState.formEdits);

  const columnStyle = [styles.column, { width: contentWidth }];
  const paddingBottom = screen.isRound
    ? screen.height * ROUND_BOTTOM_PADDING_RATIO
    : spacing.sm;
  return (
    <WatchList
      ref={listRef}
      testID="page-list"
      position={position}
      isRotaryEnabled={isRotaryEnabled}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.content.kind}
      renderItem={({ item }) => (
        <View style={columnStyle}>
          <PageItemView
            content={item.content}
            pageState={pageState}
            form={form}
          />
        </View>
      )}
      drawDistance={screen.height}
      ListHeaderComponent={
        <View style={[columnStyle, styles.header]}>{header}</View>
      }
      ListFooterComponent={
        <View style={[columnStyle, { paddingBottom }]}>
          <PageFooter />
        </View>
      }
      {...initialScrollProps}
    />
  );
}

function getScrollAnchor(
  list: FlashListRef<PageItem>,
  items: PageItem[],
): ScrollAnchor | null {
  if (items.length === 0) {
    return null;
  }
  const index = Math.max(0, list.getFirstVisibleIndex());
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return null;
  }
  const offset =
    list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - layout.y;
  return { blockIndex: items[index].blockIndex, offset };
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center' },
  header: { paddingTop: 2 },
});
