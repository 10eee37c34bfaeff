import { selectSettings } from '../settings/settingsSelectors';
import {
  HISTORY_CLEAR_ID,
  SETTINGS_ID,
  settingsSlice,
} from '../settings/settingsSlice';
import { updateSettings } from '../settings/updateSettings';
import type { AppThunk } from '../store/createStore';
import { dropRecordsWhere } from '../store/dropRecordsWhere';
import type { TableName } from '../store/storageFormat';
import { mergeDocuments, type RemoteDocument } from './mergeDocuments';
import { parseRemoteRecord } from './parseRemoteRecord';
import { updateProgress } from './syncSlice';

/** Applies `documents`, which are all that the server holds for the table. */
export function mergeFullPull(
  tableName: TableName,
  documents: RemoteDocument[],
): AppThunk {
  return (dispatch, getState) => {
    const remoteIds = new Set(documents.map(({ id }) => id));
    // The server has purged their tombstones, and a push would restore them.
    dispatch(
      dropRecordsWhere(
        tableName,
        ({ isAcknowledged }, id) => isAcknowledged && !remoteIds.has(id),
      ),
    );
    const isFirstPull = getState().syncProgress.lastSyncAt === null;
    dispatch(
      isFirstPull && tableName === 'settings'
        ? adoptAccountSettings(documents)
        : mergeDocuments(tableName, documents),
    );
  };
}

/** The account's settings win whatever their age, but history stays off if it was off here. */
function adoptAccountSettings(documents: RemoteDocument[]): AppThunk {
  return (dispatch, getState) => {
    const wasHistoryEnabled = selectSettings(getState()).historyEnabled;
    const hasAccountSettings = documents.some(
      ({ id, data }) =>
        id === SETTINGS_ID && parseRemoteRecord('settings', id, data) !== null,
    );
    if (hasAccountSettings) {
      dispatch(settingsSlice.dropRecords([SETTINGS_ID]));
    }
    dispatch(mergeDocuments('settings', documents));
    if (!wasHistoryEnabled && selectSettings(getState()).historyEnabled) {
      dispatch(updateSettings({ historyEnabled: false }));
    }

    // A Clear all from before the sign-in does not cover this device's visits.
    const historyClear = getState().settings.get(HISTORY_CLEAR_ID);
    if (historyClear && !historyClear.isQueued) {
      const appliedClearVersion = historyClear.record.updatedAt;
      dispatch(updateProgress({ appliedClearVersion }));
    }
  };
}
