import { createSelector } from '@reduxjs/toolkit';
import { selectBookmarks } from '../bookmarks/bookmarkSelectors';
import { selectHistory } from '../history/historySelectors';
import type { RootState } from '../store/createStore';

function collectHosts(
  records: { faviconKey: string | null }[],
): Set<string | null> {
  return new Set(records.map(record => record.faviconKey));
}

const selectBookmarkHosts = createSelector([selectBookmarks], collectHosts);
const selectHistoryHosts = createSelector([selectHistory], collectHosts);

/** Whether a live bookmark or history entry shows the icon of `host`. */
export function selectIsHostUsed(state: RootState, host: string): boolean {
  return (
    selectBookmarkHosts(state).has(host) || selectHistoryHosts(state).has(host)
  );
}
