import { combineReducers } from '@reduxjs/toolkit';
import { bookmarksSlice } from '../bookmarks/bookmarksSlice';
import { historySlice } from '../history/historySlice';
import { settingsSlice } from '../settings/settingsSlice';
import { syncProgressSlice, syncSessionSlice } from '../sync/syncSlice';
import { deviceSlice } from './deviceSlice';
import { storageSlice } from './storageSlice';

export const rootReducer = combineReducers({
  bookmarks: bookmarksSlice.reducer,
  history: historySlice.reducer,
  settings: settingsSlice.reducer,
  device: deviceSlice.reducer,
  storage: storageSlice.reducer,
  syncProgress: syncProgressSlice.reducer,
  syncSession: syncSessionSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
