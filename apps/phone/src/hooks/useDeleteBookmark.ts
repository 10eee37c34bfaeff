import { selectBookmark } from '../../../../src/bookmarks/bookmarkSelectors';
import { deleteBookmark } from '../../../../src/bookmarks/bookmarkThunks';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useBookmarkActions } from '../../../../src/hooks/useBookmarkActions';
import { useAppStore } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';

/** Returns a function that deletes a bookmark and offers Undo. */
export function useDeleteBookmark(): (id: string) => Promise<void> {
  const store = useAppStore();
  const showToast = useShowToast();
  const { restoreBookmark } = useBookmarkActions();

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
