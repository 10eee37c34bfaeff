import { createSelector } from '@reduxjs/toolkit';
import type { RecordTable } from '../store/createRecordSlice';
import type { RootState } from '../store/createStore';
import type { AccountStatus, SyncStatus } from './syncSlice';

export interface SyncSummary {
  status: SyncStatus;
  accountStatus: AccountStatus;
  lastSyncAt: number | null;
  unsentChangeCount: number;
}

export function selectAccountStatus(state: RootState): AccountStatus {
  return state.syncProgress.accountStatus;
}

/** Null only when the account status is `signedOut`. */
export function selectAccountEmail(state: RootState): string | null {
  return state.syncProgress.email;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.syncSession.status;
}

export function selectLastSyncAt(state: RootState): number | null {
  return state.syncProgress.lastSyncAt;
}

const selectQueueLength = createSelector(
  [
    (state: RootState) => state.bookmarks,
    (state: RootState) => state.history,
    (state: RootState) => state.settings,
  ],
  (...tables: RecordTable<unknown>[]): number =>
    tables.flatMap(table => Object.values(table).filter(row => row.isQueued))
      .length,
);

/** Zero without an account, where there is nowhere to send changes. */
export function selectUnsentChangeCount(state: RootState): number {
  return state.syncProgress.ownerUid === null ? 0 : selectQueueLength(state);
}

export const selectSyncSummary = createSelector(
  [
    selectSyncStatus,
    selectAccountStatus,
    selectLastSyncAt,
    selectUnsentChangeCount,
  ],
  (status, accountStatus, lastSyncAt, unsentChangeCount): SyncSummary => ({
    status,
    accountStatus,
    lastSyncAt,
    unsentChangeCount,
  }),
);

/** Automatic writes on an account's records must start from the server's versions. */
export function selectCanWriteAutomatically(state: RootState): boolean {
  return (
    state.syncProgress.ownerUid === null || state.syncSession.hasCompletedPull
  );
}
