import dayjs from 'dayjs';
import { selectSettings } from '../settings/settingsSelectors';
import { HISTORY_CLEAR_ID, settingsSlice } from '../settings/settingsSlice';
import { indexById } from '../store/createRecordSlice';
import type { AppThunk } from '../store/createStore';
import {
  createPageFields,
  TOMBSTONE_VALUES,
  type PageLink,
} from '../store/recordFields';
import {
  getAutomaticEditTime,
  getUserEditTime,
  type Versioned,
} from '../store/versioning';
import { selectCanWriteAutomatically } from '../sync/syncSelectors';
import { selectUnprunedHistory } from './historySelectors';
import {
  historySlice,
  MAX_HISTORY_ENTRY_COUNT,
  type HistoryEntry,
  type HistoryRecord,
} from './historySlice';

const REPEAT_VISIT_WINDOW_SECONDS = 60;

/** Records a committed page load. */
export function recordVisit(page: PageLink): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const fields = createPageFields(page);
    if (fields === null || !selectSettings(state).historyEnabled) {
      return true;
    }
    const now = dayjs();
    const entries = selectUnprunedHistory(state);
    const repeatedEntry = entries.find(
      ({ url, visitedAt }) =>
        url === fields.url &&
        Math.abs(now.diff(visitedAt, 'second', true)) <=
          REPEAT_VISIT_WINDOW_SECONDS,
    );
    const entry: HistoryEntry = {
      id: repeatedEntry?.id ?? services.createId(),
      ...fields,
      visitedAt: now.valueOf(),
      updatedAt: getUserEditTime(repeatedEntry),
    };
    const prunedEntries =
      !repeatedEntry && selectCanWriteAutomatically(state)
        ? entries.slice(MAX_HISTORY_ENTRY_COUNT - 1)
        : [];
    return dispatch(
      writeHistory([
        entry,
        ...createTombstones(prunedEntries, getAutomaticEditTime),
      ]),
    );
  };
}

export function deleteHistoryEntry(id: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const entries = selectUnprunedHistory(getState()).filter(
      entry => entry.id === id,
    );
    return dispatch(writeHistory(createTombstones(entries, getUserEditTime)));
  };
}

/** Undoes the deletion of `entry`. */
export function restoreHistoryEntry(
  entry: HistoryEntry,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const updatedAt = getUserEditTime(getState().history.get(entry.id)?.record);
    return dispatch(writeHistory([{ ...entry, updatedAt }]));
  };
}

/** Also records the time, so that other devices delete their unsent earlier visits. */
export function clearHistory(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    const updatedAt = getUserEditTime(
      state.settings.get(HISTORY_CLEAR_ID)?.record,
    );
    dispatch(
      settingsSlice.editRecords({
        [HISTORY_CLEAR_ID]: { clearedAt: Date.now(), updatedAt },
      }),
    );
    return dispatch(
      writeHistory(
        createTombstones(selectUnprunedHistory(state), getUserEditTime),
      ),
    );
  };
}

export function createTombstones(
  entries: HistoryEntry[],
  getEditTime: (previous: Versioned) => number,
): HistoryRecord[] {
  return entries.map(entry => ({
    ...entry,
    ...TOMBSTONE_VALUES,
    updatedAt: getEditTime(entry),
  }));
}

export function writeHistory(
  records: HistoryRecord[],
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { persistState }) => {
    dispatch(historySlice.editRecords(indexById(records)));
    return persistState();
  };
}
