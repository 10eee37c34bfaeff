import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../../../src/styles/sizes';
import { ADD_BUTTON_SIZE } from '../AddButton';
import { SectionTitle } from '../Card';
import type { ListItem, RowItem } from './listItems';

/** Lets the last row scroll above the floating button and the snackbar. */
const BOTTOM_PADDING = ADD_BUTTON_SIZE + spacing.xxl;
/** FlashList would otherwise scroll along with a reordered first row. */
const NO_SCROLL_ANCHORING = { disabled: true };

export type GroupedListRef<Value> = RefObject<FlashListRef<
  ListItem<Value>
> | null>;

interface GroupedListProps<Value> {
  listRef: GroupedListRef<Value>;
  items: ListItem<Value>[];
  /** The list returns to the top when this changes. */
  searchQuery: string;
  isScrollEnabled?: boolean;
  renderRow(item: RowItem<Value>, index: number): ReactElement;
}

export function GroupedList<Value>({
  listRef,
  items,
  searchQuery,
  isScrollEnabled = true,
  renderRow,
}: GroupedListProps<Value>): ReactElement {
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [listRef, searchQuery]);

  return (
    <FlashList
      ref={listRef}
      testID="page-list"
      data={items}
      scrollEnabled={isScrollEnabled}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      renderItem={({ item, index }) =>
        item.kind === 'row' ? (
          renderRow(item, index)
        ) : (
          <View style={styles.header}>
            <SectionTitle title={item.title} />
          </View>
        )
      }
    />
  );
}

function getItemKey(item: ListItem<unknown>): string {
  return item.key;
}

function getItemKind(item: ListItem<unknown>): string {
  return item.kind;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
