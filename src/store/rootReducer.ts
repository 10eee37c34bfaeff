import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { bookmarksSlice } from '../bookmarks/bookmarksSlice';
import { historySlice } from '../history/historySlice';
import { settingsSlice } from '../settings/settingsSlice';
import {
  removeAccountData,
  syncProgressSlice,
  syncSessionSlice,
} from '../sync/syncSlice';
import { deviceSlice } from './deviceSlice';
import { storageSlice } from './storageSlice';

const combinedReducer = combineReducers({
  bookmarks: bookmarksSlice.reducer,
  history: historySlice.reducer,
  settings: settingsSlice.reducer,
  device: deviceSlice.reducer,
  storage: storageSlice.reducer,
  syncProgress: syncProgressSlice.reducer,
  syncSession: syncSessionSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  if (state !== undefined && removeAccountData.match(action)) {
    // Each omitted slice returns to its initial state.
    const { device, storage, syncSession } = state;
    return combinedReducer({ device, storage, syncSession }, action);
  }
  return combinedReducer(state, action);
}
