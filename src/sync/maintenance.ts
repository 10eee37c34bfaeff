import {
  selectBookmarks,
  selectBookmarksByUrl,
} from '../bookmarks/bookmarkSelectors';
import { writeBookmarks } from '../bookmarks/bookmarkThunks';
import type { Bookmark, BookmarkRecord } from '../bookmarks/bookmarksSlice';
import { selectUnprunedHistory } from '../history/historySelectors';
import {
  MAX_HISTORY_ENTRY_COUNT,
  type HistoryEntry,
} from '../history/historySlice';
import { createTombstones, writeHistory } from '../history/historyThunks';
import { HISTORY_CLEAR_ID } from '../settings/settingsSlice';
import { compareIds } from '../store/createRecordSlice';
import type { AppThunk } from '../store/createStore';
import { dropRecordsWhere, isTombstone } from '../store/dropRecordsWhere';
import { TOMBSTONE_VALUES } from '../store/recordFields';
import { TABLE_NAMES } from '../store/storageFormat';
import { getAutomaticEditTime } from '../store/versioning';
import { selectCanWriteAutomatically } from './syncSelectors';
import { updateProgress } from './syncSlice';

const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

/** Makes the automatic writes that are due. With an account, none is due before a completed pull. */
export function runMaintenance(): AppThunk {
  return (dispatch, getState) => {
    if (!selectCanWriteAutomatically(getState())) {
      return;
    }
    dispatch(applyHistoryClear());
    const entries = selectUnprunedHistory(getState());
    dispatch(deleteEntries(entries.slice(MAX_HISTORY_ENTRY_COUNT)));
    dispatch(mergeDuplicateBookmarks());
  };
}

/** Drops the old tombstones that no server still has to receive. */
export function purgeLocalTombstones(): AppThunk {
  return (dispatch, getState) => {
    const hasAccount = getState().syncProgress.ownerUid !== null;
    const cutoffTime = Date.now() - TOMBSTONE_LIFETIME_MS;
    for (const tableName of TABLE_NAMES) {
      dispatch(
        dropRecordsWhere(
          tableName,
          ({ record, isQueued }) =>
            record.updatedAt < cutoffTime &&
            isTombstone(record) &&
            !(hasAccount && isQueued),
        ),
      );
    }
  };
}

/** Each Clear all applies once, so one from a fast clock does not delete later visits. */
function applyHistoryClear(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { ownerUid, appliedClearVersion } = state.syncProgress;
    const clear = state.settings.get(HISTORY_CLEAR_ID)?.record;
    if (
      ownerUid === null ||
      !(clear && 'clearedAt' in clear) ||
      clear.updatedAt === appliedClearVersion
    ) {
      return;
    }
    const earlierEntries = selectUnprunedHistory(state).filter(
      ({ visitedAt }) => visitedAt < clear.clearedAt,
    );
    dispatch(deleteEntries(earlierEntries));
    dispatch(updateProgress({ appliedClearVersion: clear.updatedAt }));
  };
}

function deleteEntries(entries: HistoryEntry[]): AppThunk {
  return dispatch => {
    if (entries.length > 0) {
      dispatch(writeHistory(createTombstones(entries, getAutomaticEditTime)));
    }
  };
}

function mergeDuplicateBookmarks(): AppThunk {
  return (dispatch, getState) => {
    const bookmarks = selectBookmarks(getState());
    if (selectBookmarksByUrl(getState()).size < bookmarks.length) {
      dispatch(writeBookmarks(groupByUrl(bookmarks).flatMap(planMerge)));
    }
  };
}

function groupByUrl(bookmarks: Bookmark[]): Bookmark[][] {
  const groups = new Map<string, Bookmark[]>();
  for (const bookmark of bookmarks) {
    const group = groups.get(bookmark.url) ?? [];
    group.push(bookmark);
    groups.set(bookmark.url, group);
  }
  return [...groups.values()];
}

/** The writes that leave the oldest of `group`, as a favourite if any was one. */
function planMerge(group: Bookmark[]): BookmarkRecord[] {
  const [oldestBookmark, ...duplicates] = [...group].sort(
    (a, b) => a.createdAt - b.createdAt || compareIds(a, b),
  );
  const writes: BookmarkRecord[] = duplicates.map(duplicate => ({
    ...duplicate,
    ...TOMBSTONE_VALUES,
    updatedAt: getAutomaticEditTime(duplicate),
  }));
  if (
    !oldestBookmark.isFavorite &&
    duplicates.some(other => other.isFavorite)
  ) {
    const updatedAt = getAutomaticEditTime(oldestBookmark);
    writes.push({ ...oldestBookmark, isFavorite: true, updatedAt });
  }
  return writes;
}
