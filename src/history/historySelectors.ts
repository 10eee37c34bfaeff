import { createSelector } from '@reduxjs/toolkit';
import { compareIds } from '../store/createRecordSlice';
import type { RootState } from '../store/createStore';
import { createRecordSorter } from '../store/createRecordSorter';
import { MAX_HISTORY_ENTRY_COUNT, type HistoryEntry } from './historySlice';

/** Every live entry, newest first, including those that await pruning. */
export const selectUnprunedHistory = createSelector(
  [(state: RootState) => state.history],
  createRecordSorter<HistoryEntry>(
    (a, b) => b.visitedAt - a.visitedAt || compareIds(a, b),
  ),
);

/** The entries that users see, newest first. */
export const selectHistory = createSelector([selectUnprunedHistory], entries =>
  entries.slice(0, MAX_HISTORY_ENTRY_COUNT),
);
