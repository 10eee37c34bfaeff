import { selectBookmark } from '../../../../src/bookmarks/bookmarkSelectors';
import {
  deleteBookmark,
  saveBookmark,
} from '../../../../src/bookmarks/bookmarkThunks';
import type { Bookmark } from '../../../../src/bookmarks/bookmarksSlice';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useAppStore } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';

/** Returns a function that deletes a bookmark and offers Undo. */
export function useDeleteBookmark(): (id: string) => Promise<void> {
  const store = useAppStore();
  const showToast = useShowToast();

  async function restoreBookmark(bookmark: Bookmark): Promise<void> {
    const result = await store.dispatch(saveBookmark(bookmark));
    if (result === 'alreadySaved') {
      showToast({ message: strings.common.bookmarkResults.alreadySaved });
    }
  }

  return async id => {
    const bookmark = selectBookmark(store.getState(), id);
    if (bookmark === null) {
      return;
    }
    const isStored = await store.dispatch(deleteBookmark(id));
    showToast({
      message: isStored
        ? strings.common.bookmarkDeleted
        : strings.phone.deleteNotSaved,
      action: {
        label: strings.common.undo,
        onPress: () => restoreBookmark(bookmark),
      },
    });
  };
}
