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
import { CardSegment } from '../list/CardSegment';
import { GroupedList } from '../list/GroupedList';
import {
  createListItems,
  type ListItem,
  type RowItem,
} from '../list/listItems';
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

  function renderRow(item: RowItem<Bookmark>, listIndex: number): ReactElement {
    const shift = drag
      ? getRowShift(
          listIndex - drag.listIndex,
          dropIndex - drag.item.indexInGroup,
        )
      : 0;
    return (
      <ShiftingCell
        drag={drag}
        shift={shift}
        isDragged={listIndex === drag?.listIndex}
      >
        <CardSegment
          indexInGroup={item.indexInGroup + shift}
          groupSize={item.groupSize}
        >
          <BookmarkRow
            item={item}
            listIndex={listIndex}
            dragControls={canReorder ? controls : null}
          />
        </CardSegment>
      </ShiftingCell>
    );
  }

  return (
    <View style={styles.list}>
      <GroupedList
        listRef={listRef}
        items={drag?.items ?? items}
        searchQuery={searchQuery}
        isScrollEnabled={drag === null}
        renderRow={renderRow}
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
  drag: Drag<Bookmark> | null;
  /** In rows. */
  shift: number;
  isDragged: boolean;
  children: ReactNode;
}

/** Makes room for the dragged row. On the drop it resets at once, together with the order. */
function ShiftingCell({
  drag,
  shift,
  isDragged,
  children,
}: ShiftingCellProps): ReactElement {
  const styles = useStyles();
  const translation = useTranslateTransition(
    shift * (drag?.layout.rowHeight ?? 0),
    drag !== null,
  );
  return (
    <Animated.View style={[translation, isDragged && styles.hidden]}>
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
