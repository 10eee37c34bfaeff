import { indexById } from '../store/createRecordSlice';
import type { AppThunk } from '../store/createStore';
import {
  createPageFields,
  TOMBSTONE_VALUES,
  type PageFields,
  type PageLink,
} from '../store/recordFields';
import { getUserEditTime } from '../store/versioning';
import { selectBookmark, selectBookmarks } from './bookmarkSelectors';
import {
  bookmarksSlice,
  type Bookmark,
  type BookmarkRecord,
} from './bookmarksSlice';
import { getNextSortOrder, planInsertion } from './sortOrder';

export type SaveResult =
  'saved' | 'alreadySaved' | 'invalidUrl' | 'writeFailed';

export function createBookmark(
  id: string,
  fields: PageFields,
  sortOrder: number,
): Bookmark {
  const now = Date.now();
  return {
    id,
    ...fields,
    isFavorite: false,
    sortOrder,
    createdAt: now,
    updatedAt: now,
  };
}

export function writeBookmarks(
  records: BookmarkRecord[],
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { persistState }) => {
    dispatch(bookmarksSlice.editRecords(indexById(records)));
    return persistState();
  };
}

export function addBookmark(page: PageLink): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { services }) => {
    const fields = createPageFields(page);
    if (fields === null) {
      return 'invalidUrl';
    }
    const sortOrder = getNextSortOrder(selectBookmarks(getState()));
    return dispatch(
      saveBookmark(createBookmark(services.createId(), fields, sortOrder)),
    );
  };
}

/** Recreates `bookmark` when another device deleted it during the edit. */
export function editBookmark(
  bookmark: Bookmark,
  page: PageLink,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState) => {
    const fields = createPageFields(page);
    if (fields === null) {
      return 'invalidUrl';
    }
    const currentBookmark = selectBookmark(getState(), bookmark.id) ?? bookmark;
    return dispatch(saveBookmark({ ...currentBookmark, ...fields }));
  };
}

/** Stores `bookmark` unless another has its URL. This also undoes a delete. */
export function saveBookmark(
  bookmark: Bookmark,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { persistState }) => {
    const state = getState();
    const sameUrlBookmark = selectBookmarks(state).find(
      ({ id, url }) => url === bookmark.url && id !== bookmark.id,
    );
    if (sameUrlBookmark) {
      // After a failed write, that bookmark may exist in memory only.
      return (await persistState()) ? 'alreadySaved' : 'writeFailed';
    }
    const updatedAt = getUserEditTime(state.bookmarks.get(bookmark.id)?.record);
    const isStored = await dispatch(
      writeBookmarks([{ ...bookmark, updatedAt }]),
    );
    return isStored ? 'saved' : 'writeFailed';
  };
}

export function deleteBookmark(id: string): AppThunk<Promise<boolean>> {
  return changeBookmark(id, bookmark => ({ ...bookmark, ...TOMBSTONE_VALUES }));
}

export function toggleFavorite(id: string): AppThunk<Promise<boolean>> {
  return changeBookmark(id, bookmark => ({
    ...bookmark,
    isFavorite: !bookmark.isFavorite,
  }));
}

/** Moves a bookmark to `index` within its group: the favourites, or the others. */
export function moveBookmark(
  id: string,
  index: number,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const bookmark = selectBookmark(getState(), id);
    if (bookmark === null) {
      return true;
    }
    const siblings = selectBookmarks(getState()).filter(
      other => other.isFavorite === bookmark.isFavorite && other !== bookmark,
    );
    const { sortOrder, renumberedBookmarks } = planInsertion(siblings, index);
    const updatedAt = getUserEditTime(bookmark);
    return dispatch(
      writeBookmarks([
        { ...bookmark, sortOrder, updatedAt },
        ...renumberedBookmarks,
      ]),
    );
  };
}

function changeBookmark(
  id: string,
  applyChange: (bookmark: Bookmark) => BookmarkRecord,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const bookmark = selectBookmark(getState(), id);
    if (bookmark === null) {
      return true;
    }
    const updatedAt = getUserEditTime(bookmark);
    return dispatch(writeBookmarks([{ ...applyChange(bookmark), updatedAt }]));
  };
}
