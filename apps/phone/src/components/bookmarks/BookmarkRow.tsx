import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectTopFavorite } from '../../../../../src/bookmarks/bookmarkSelectors';
import {
  moveBookmark,
  toggleFavorite,
} from '../../../../../src/bookmarks/bookmarkThunks';
import type { Bookmark } from '../../../../../src/bookmarks/bookmarksSlice';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { selectSettings } from '../../../../../src/settings/settingsSelectors';
import type { RootState } from '../../../../../src/store/createStore';
import { getDisplayHost } from '../../../../../src/url/webUrl';
import { useDeleteBookmark } from '../../hooks/useDeleteBookmark';
import type { PhoneNavigation } from '../../navigation/routes';
import { IconButton } from '../IconButton';
import type { RowItem } from '../list/listItems';
import { PageRow, type RowAction } from '../list/PageRow';
import { SwipeToDelete } from '../list/SwipeToDelete';
import { DragHandle } from './DragHandle';
import type { DragControls } from './useDragReorder';

interface BookmarkRowProps {
  item: RowItem<Bookmark>;
  listIndex: number;
  /** Null when the row cannot be reordered. */
  dragControls: DragControls | null;
}

export const BookmarkRow = memo(function BookmarkRowView({
  item,
  listIndex,
  dragControls,
}: BookmarkRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const deleteBookmark = useDeleteBookmark();
  const { value: bookmark, groupSize } = item;
  const onDelete = () => deleteBookmark(bookmark.id);

  function moveTo(index: number): void {
    dispatch(moveBookmark(bookmark.id, index));
    AccessibilityInfo.announceForAccessibility(
      strings.phone.bookmarks.describeMove(index + 1, groupSize),
    );
  }

  const actions = [
    ...(dragControls ? createMoveActions(item, moveTo) : []),
    { name: 'delete', label: strings.common.delete, onSelect: onDelete },
  ];

  return (
    <SwipeToDelete record={bookmark} onDelete={onDelete}>
      <BookmarkRowContent bookmark={bookmark} actions={actions}>
        {dragControls && (
          <DragHandle listIndex={listIndex} controls={dragControls} />
        )}
      </BookmarkRowContent>
    </SwipeToDelete>
  );
});

interface BookmarkRowContentProps {
  bookmark: Bookmark;
  actions?: RowAction[];
  /** The drag handle. */
  children: ReactNode;
}

export function BookmarkRowContent({
  bookmark,
  actions,
  children,
}: BookmarkRowContentProps): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const dispatch = useAppDispatch();
  const badge = useAppSelector(state => selectBadge(state, bookmark));
  const { isFavorite } = bookmark;
  return (
    <PageRow
      page={bookmark}
      subtitle={getDisplayHost(bookmark.url)}
      badge={badge}
      pressHint={strings.phone.bookmarks.editHint}
      onPress={() => navigation.navigate('BookmarkEditor', { bookmark })}
      actions={actions}
    >
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'star' : 'secondaryText'}
        label={strings.phone.describePageAction(
          isFavorite
            ? strings.common.removeFavorite
            : strings.common.addFavorite,
          bookmark.title,
        )}
        onPress={() => dispatch(toggleFavorite(bookmark.id))}
      />
      {children}
    </PageRow>
  );
}

function selectBadge(state: RootState, bookmark: Bookmark): string | undefined {
  if (selectTopFavorite(state)?.id !== bookmark.id) {
    return undefined;
  }
  return selectSettings(state).complicationTarget === 'topFavorite'
    ? strings.phone.bookmarks.onWatchFace
    : strings.common.complicationTargetChoices.topFavorite;
}

function createMoveActions(
  { indexInGroup, groupSize }: RowItem<Bookmark>,
  moveTo: (index: number) => void,
): RowAction[] {
  const moves = [
    { name: 'moveUp', index: indexInGroup - 1 },
    { name: 'moveDown', index: indexInGroup + 1 },
    { name: 'moveToTop', index: 0 },
    { name: 'moveToBottom', index: groupSize - 1 },
  ] as const;
  return moves
    .filter(
      ({ index }) => index >= 0 && index < groupSize && index !== indexInGroup,
    )
    .map(({ name, index }) => ({
      name,
      label: strings.phone.bookmarks[name],
      onSelect: () => moveTo(index),
    }));
}
