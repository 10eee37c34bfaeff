import { flushState } from '../store/createStore';
import { splitIntoBatches } from '../store/splitIntoBatches';
import { TABLE_NAMES, type TableName } from '../store/storageFormat';
import { subscribeToValues } from '../store/subscribeToValues';
import type { Versioned } from '../store/versioning';
import type { Connection } from './Connection';
import { getRetryDelay } from './getRetryDelay';
import { pushChanges } from './pushChanges';
import {
  selectQueue,
  selectUnsentChangeCount,
  type QueuedChange,
} from './syncSelectors';

const MAX_BATCH_SIZE = 500;

/** Pushes the queue whenever it has changes and the pull is complete. */
export function startPushing(connection: Connection): void {
  const { store, signal, reportStatus, reportFailure } = connection;
  /** Versions that wait for `retryTimer`, while all others are pushed at once. */
  const refusedRecords = new Set<Versioned>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isPushing = false;

  function isConnected(): boolean {
    return !signal.aborted && store.getState().syncSession.hasCompletedPull;
  }

  function getDueChanges(tableName: TableName): QueuedChange[] {
    return selectQueue(store.getState(), tableName).filter(
      ({ record }) => !refusedRecords.has(record),
    );
  }

  function canPush(): boolean {
    return (
      isConnected() &&
      !store.getState().storage.hasWriteFailed &&
      TABLE_NAMES.some(tableName => getDueChanges(tableName).length > 0)
    );
  }

  async function pushDueChanges(): Promise<void> {
    const batches = TABLE_NAMES.flatMap(tableName =>
      splitIntoBatches(getDueChanges(tableName), MAX_BATCH_SIZE).map(
        changes => ({
          tableName,
          changes,
        }),
      ),
    );
    // A version that is not in storage would be unknown here after a restart.
    const isStored = await store.dispatch(flushState());
    for (const { tableName, changes } of batches) {
      if (!isStored || !isConnected()) {
        return;
      }
      reportStatus('syncing');
      const refusedChanges = await pushChanges(connection, tableName, changes);
      refusedChanges.forEach(({ record }) => refusedRecords.add(record));
    }
  }

  async function pushQueue(): Promise<void> {
    isPushing = true;
    // Lets the dispatching thunk finish, so that its changes share a batch.
    await Promise.resolve();
    while (canPush()) {
      await pushDueChanges();
    }
    isPushing = false;
    if (isConnected()) {
      reportResult();
    }
  }

  function reportResult(): void {
    if (selectUnsentChangeCount(store.getState()) === 0) {
      retryCount = 0;
      reportStatus('idle');
      return;
    }
    retryTimer ??= setTimeout(retryRefusedRecords, getRetryDelay(retryCount++));
    reportStatus('error');
  }

  function retryRefusedRecords(): void {
    retryTimer = undefined;
    refusedRecords.clear();
    requestPush();
  }

  function requestPush(): void {
    if (!isPushing && isConnected()) {
      pushQueue().catch(reportFailure);
    }
  }

  const unsubscribe = subscribeToValues(
    store,
    state => [
      ...TABLE_NAMES.map(tableName => state[tableName]),
      state.syncSession.hasCompletedPull,
      state.storage.hasWriteFailed,
    ],
    requestPush,
  );
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(retryTimer);
  });
}
