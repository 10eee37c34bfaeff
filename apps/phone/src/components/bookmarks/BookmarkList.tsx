import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { moveBookmark } from '../../../../../src/bookmarks/bookmarkThunks';
import type { Bookmark } from '../../../../../src/bookmarks/bookmarksSlice';
import { useAppDispatch } from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { shadows } from '../../../../../src/styles/shadows';
import { radii, spacing } from '../../../../../src/styles/sizes';
import { createThemedStyles } from '../../../../../src/styles/theme';
import { useTranslateTransition } from '../../hooks/useTranslateTransition';
import { GroupedList } from '../list/GroupedList';
import { createListItems, type ListItem } from '../list/listItems';
import type { MatchListProps } from '../list/SearchableList';
import { BookmarkRow, BookmarkRowContent } from './BookmarkRow';
import { getRowShift } from './dragGeometry';
import { DragHandleIcon } from './DragHandle';
import { useDragReorder, type Drag } from './useDragReorder';

export const BookmarkList = memo(function BookmarkListView({
  records,
  searchQuery,
}: MatchListProps<Bookmark>): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<ListItem<Bookmark>>>(null);
  const items = useMemo(() => createBookmarkItems(records), [records]);
  const onMove = useCallback(
    (bookmark: Bookmark, index: number) =>
      dispatch(moveBookmark(bookmark.id, index)),
    [dispatch],
  );
  const { drag, dropIndex, controls } = useDragReorder(listRef, items, onMove);
  // A position among search results names no position in the whole list.
  const canReorder = searchQuery === '';

  return (
    <View style={styles.list}>
      <GroupedList
        listRef={listRef}
        items={drag?.items ?? items}
        searchQuery={searchQuery}
        renderRow={(item, listIndex) => (
          <ShiftingCell listIndex={listIndex} drag={drag} dropIndex={dropIndex}>
            <BookmarkRow
              item={item}
              listIndex={listIndex}
              dragControls={canReorder ? controls : null}
            />
          </ShiftingCell>
        )}
      />
      {drag && <DraggedRow drag={drag} fingerOffset={controls.fingerOffset} />}
    </View>
  );
});

function createBookmarkItems(bookmarks: Bookmark[]): ListItem<Bookmark>[] {
  const text = strings.phone.bookmarks;
  const favorites = bookmarks.filter(({ isFavorite }) => isFavorite);
  return createListItems([
    { title: text.favorites, entries: favorites },
    {
      title: favorites.length > 0 ? text.others : text.all,
      entries: bookmarks.filter(({ isFavorite }) => !isFavorite),
    },
  ]);
}

interface ShiftingCellProps {
  listIndex: number;
  drag: Drag<Bookmark> | null;
  dropIndex: number;
  children: ReactNode;
}

/** Opens a gap at the drop index. It resets without a transition, as the rows' order changes. */
function ShiftingCell({
  listIndex,
  drag,
  dropIndex,
  children,
}: ShiftingCellProps): ReactElement {
  const styles = useStyles();
  let translateY = 0;
  if (drag !== null) {
    const toIndex = drag.listIndex + dropIndex - drag.item.indexInGroup;
    translateY =
      getRowShift(listIndex, drag.listIndex, toIndex) * drag.layout.rowHeight;
  }
  const translation = useTranslateTransition(translateY, drag !== null);
  return (
    <Animated.View
      style={[translation, listIndex === drag?.listIndex && styles.hidden]}
    >
      {children}
    </Animated.View>
  );
}

/** The copy of the dragged row that follows the finger. */
function DraggedRow({
  drag,
  fingerOffset,
}: {
  drag: Drag<Bookmark>;
  fingerOffset: SharedValue<number>;
}): ReactElement {
  const styles = useStyles();
  const { rowOffset, scrollOffset, rowHeight, viewportHeight } = drag.layout;
  const positionStyle = useAnimatedStyle(() => {
    const top = rowOffset - scrollOffset + fingerOffset.get();
    return {
      transform: [{ translateY: clamp(top, 0, viewportHeight - rowHeight) }],
    };
  });
  return (
    <Animated.View
      testID="dragged-row"
      aria-hidden
      style={[styles.draggedRow, positionStyle]}
    >
      <BookmarkRowContent bookmark={drag.item.value}>
        <DragHandleIcon />
      </BookmarkRowContent>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: { flex: 1 },
    hidden: { opacity: 0 },
    draggedRow: {
      position: 'absolute',
      top: 0,
      left: spacing.md,
      right: spacing.md,
      paddingHorizontal: spacing.xs - 1,
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: radii.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
      pointerEvents: 'none',
    },
  }),
);
