import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordTable } from '../store/RecordTable';
import type { RootState } from '../store/createStore';
import { TABLE_NAMES, type TableName } from '../store/storageFormat';
import type { Versioned } from '../store/versioning';
import type { AccountStatus, SyncStatus } from './syncSlice';

export interface QueuedChange {
  id: string;
  record: Versioned;
}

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

/** Memoized per table, so an edit rescans only its own. */
const getQueuedChanges = weakMapMemoize(
  (table: RecordTable<Versioned>): QueuedChange[] => {
    const changes: QueuedChange[] = [];
    table.forEach(({ record, isQueued }, id) => {
      if (isQueued) {
        changes.push({ id, record });
      }
    });
    return changes;
  },
);

export function selectQueue(
  state: RootState,
  tableName: TableName,
): QueuedChange[] {
  return getQueuedChanges(state[tableName]);
}

/** Zero without an account, where there is nowhere to send changes. */
export function selectUnsentChangeCount(state: RootState): number {
  if (state.syncProgress.ownerUid === null) {
    return 0;
  }
  return TABLE_NAMES.reduce(
    (count, tableName) => count + selectQueue(state, tableName).length,
    0,
  );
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
