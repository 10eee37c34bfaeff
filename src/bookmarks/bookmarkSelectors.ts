import { createSelector } from '@reduxjs/toolkit';
import { compareIds } from '../store/createRecordSlice';
import type { RootState } from '../store/createStore';
import { createRecordSorter } from '../store/createRecordSorter';
import type { Bookmark } from './bookmarksSlice';

/** Live bookmarks in display order: favourites first, each group by `sortOrder`. */
export const selectBookmarks = createSelector(
  [(state: RootState) => state.bookmarks],
  createRecordSorter(compareBookmarks),
);

/** Live bookmarks by normalized URL. */
export const selectBookmarksByUrl = createSelector(
  [selectBookmarks],
  (bookmarks): ReadonlyMap<string, Bookmark> =>
    new Map(bookmarks.map(bookmark => [bookmark.url, bookmark])),
);

/** Null when `id` is absent, unknown or deleted. */
export function selectBookmark(state: RootState, id?: string): Bookmark | null {
  const record = id ? state.bookmarks.get(id)?.record : undefined;
  return record && !record.deleted ? record : null;
}

export function selectTopFavorite(state: RootState): Bookmark | null {
  const [firstBookmark] = selectBookmarks(state);
  return firstBookmark?.isFavorite ? firstBookmark : null;
}

function compareBookmarks(a: Bookmark, b: Bookmark): number {
  if (a.isFavorite !== b.isFavorite) {
    return a.isFavorite ? -1 : 1;
  }
  return a.sortOrder - b.sortOrder || compareIds(a, b);
}
