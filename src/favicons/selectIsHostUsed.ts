import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/createStore';
import { getLiveRecords } from '../store/getLiveRecords';

function collectHosts(
  records: { faviconKey: string | null }[],
): Set<string | null> {
  return new Set(records.map(record => record.faviconKey));
}

const selectBookmarkHosts = createSelector(
  [(state: RootState) => state.bookmarks],
  table => collectHosts(getLiveRecords(table)),
);

const selectHistoryHosts = createSelector(
  [(state: RootState) => state.history],
  table => collectHosts(getLiveRecords(table)),
);

/** Whether a live bookmark or history entry shows the icon of `host`. */
export function selectIsHostUsed(state: RootState, host: string): boolean {
  return (
    selectBookmarkHosts(state).has(host) || selectHistoryHosts(state).has(host)
  );
}
