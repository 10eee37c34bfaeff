import type { ReactElement } from 'react';
import type { Bookmark } from '../../../../src/bookmarks/bookmarksSlice';
import {
  deleteBookmark,
  toggleFavorite,
} from '../../../../src/bookmarks/bookmarkThunks';
import { Icon } from '../../../../src/components/shared/Icon';
import { useBookmarkActions } from '../../../../src/hooks/useBookmarkActions';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { watchColors } from '../../../../src/styles/colors';
import { getDisplayHost } from '../../../../src/url/webUrl';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import { PageRow } from './PageRow';

export function BookmarkRow({
  bookmark,
}: {
  bookmark: Bookmark;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { restoreBookmark } = useBookmarkActions();
  const { confirmWrite } = useWriteFeedback();
  const { id, title, url, isFavorite } = bookmark;
  const { common, watch } = strings;
  const host = getDisplayHost(url);

  function handleDelete(): void {
    confirmWrite(dispatch(deleteBookmark(id)), {
      message: common.bookmarkDeleted,
      action: { label: common.undo, onPress: () => restoreBookmark(bookmark) },
    });
  }

  // The row changes group and may leave the screen, so a toast confirms it.
  function handleToggleFavorite(): void {
    confirmWrite(dispatch(toggleFavorite(id)), {
      message: isFavorite ? watch.favoriteRemoved : watch.favoriteAdded,
    });
  }

  return (
    <PageRow
      page={bookmark}
      title={title}
      detail={host}
      aria-label={`${title}, ${host}${isFavorite ? `, ${watch.favorite}` : ''}`}
      trailing={
        isFavorite && <Icon name="star" size={16} color={watchColors.star} />
      }
      actions={[
        {
          label: isFavorite ? common.removeFavorite : common.addFavorite,
          icon: isFavorite ? 'star-off' : 'star',
          variant: 'primary',
          onPress: handleToggleFavorite,
        },
        {
          label: common.delete,
          icon: 'delete',
          variant: 'danger',
          onPress: handleDelete,
        },
      ]}
    />
  );
}
