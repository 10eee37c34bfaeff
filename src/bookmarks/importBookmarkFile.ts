import type { PickedFile } from '../services/Services';
import type { AppThunk } from '../store/createStore';
import { selectBookmarks } from './bookmarkSelectors';
import type { Bookmark } from './bookmarksSlice';
import { createBookmark, writeBookmarks } from './bookmarkThunks';
import { readBookmarkFile, type FileProblem } from './readBookmarkFile';
import { getNextSortOrder, SORT_ORDER_GAP } from './sortOrder';

export type ImportResult =
  | {
      kind: 'imported';
      addedCount: number;
      alreadySavedCount: number;
      skippedCount: number;
    }
  | { kind: FileProblem | 'writeFailed' };

/** Appends the file's new bookmarks. A refused file changes nothing. */
export function importBookmarkFile(
  file: PickedFile,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState, { services }) => {
    const content = await readBookmarkFile(file, onProgress);
    if (typeof content === 'string') {
      return { kind: content };
    }

    const savedBookmarks = selectBookmarks(getState());
    const savedUrls = new Set(savedBookmarks.map(bookmark => bookmark.url));
    const addedBookmarks: Bookmark[] = [];
    let sortOrder = getNextSortOrder(savedBookmarks);
    for (const { isFavorite, ...fields } of content.bookmarks) {
      if (!savedUrls.has(fields.url)) {
        savedUrls.add(fields.url);
        addedBookmarks.push({
          ...createBookmark(services.createId(), fields, sortOrder),
          isFavorite,
        });
        sortOrder += SORT_ORDER_GAP;
      }
    }

    onProgress(1);
    if (!(await dispatch(writeBookmarks(addedBookmarks)))) {
      return { kind: 'writeFailed' };
    }
    return {
      kind: 'imported',
      addedCount: addedBookmarks.length,
      alreadySavedCount: content.bookmarks.length - addedBookmarks.length,
      skippedCount: content.skippedCount,
    };
  };
}
