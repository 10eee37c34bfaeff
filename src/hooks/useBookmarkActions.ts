import type { Bookmark } from '../bookmarks/bookmarksSlice';
import { addBookmark, saveBookmark } from '../bookmarks/bookmarkThunks';
import { useShowToast } from '../components/shared/Toast';
import { strings } from '../localization/strings';
import type { PageLink } from '../store/recordFields';
import { useAppDispatch } from './useStore';

interface BookmarkActions {
  /** Bookmarks `page`, and shows the result in a toast. */
  bookmarkPage(page: PageLink): Promise<void>;
  /** Undoes a deletion. Only a failure shows a toast. */
  restoreBookmark(bookmark: Bookmark): Promise<void>;
}

export function useBookmarkActions(): BookmarkActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const messages = strings.common.bookmarkResults;

  return {
    async bookmarkPage(page) {
      showToast({ message: messages[await dispatch(addBookmark(page))] });
    },
    async restoreBookmark(bookmark) {
      const result = await dispatch(saveBookmark(bookmark));
      if (result !== 'saved') {
        showToast({ message: messages[result] });
      }
    },
  };
}
