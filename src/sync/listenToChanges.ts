import {
  onSnapshot,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { TABLE_NAMES, type TableName } from '../store/storageFormat';
import type { Connection } from './Connection';
import { advanceCursor, queryAfterCursor } from './cursor';
import { runMaintenance } from './maintenance';
import { mergeDocuments } from './mergeDocuments';
import { needsFullPull } from './pull';
import { getCollection, isDeletionMarker, readDocument } from './remoteFormat';
import {
  retrySync,
  setCursor,
  setPullCompleted,
  updateProgress,
} from './syncSlice';

/**
 * Each commit costs time in proportion to a listener's result, so after this
 * many documents the listener restarts from the cursor with an empty one.
 */
export const MAX_RESULT_COUNT = 20;

const WITH_METADATA = { includeMetadataChanges: true };

/** The pull is complete while the server has confirmed every collection's snapshot. */
export function listenToChanges(connection: Connection): void {
  const { store, signal, reportStatus } = connection;
  const confirmedTables = new Set<TableName>();
  let completionTimer: ReturnType<typeof setTimeout> | undefined;

  function completePull(): void {
    store.dispatch(updateProgress({ lastSyncAt: Date.now() }));
    store.dispatch(setPullCompleted(true));
    store.dispatch(runMaintenance());
  }

  for (const tableName of TABLE_NAMES) {
    listenToTable(connection, tableName, isConfirmed => {
      clearTimeout(completionTimer);
      if (isConfirmed) {
        confirmedTables.add(tableName);
      } else {
        confirmedTables.delete(tableName);
      }
      if (confirmedTables.size === TABLE_NAMES.length) {
        // The SDK delivers each collection's part of one update in its own task.
        completionTimer = setTimeout(completePull, 0);
      } else if (store.getState().syncSession.hasCompletedPull) {
        store.dispatch(setPullCompleted(false));
        reportStatus('syncing');
      }
    });
  }
  signal.addEventListener('abort', () => clearTimeout(completionTimer));
}

function listenToTable(
  connection: Connection,
  tableName: TableName,
  onMerged: (isConfirmed: boolean) => void,
): void {
  const { store, signal, reportFailure } = connection;
  let cursor = store.getState().syncProgress.cursors[tableName];
  let wasConfirmed = false;
  let receivedCount = 0;
  let unsubscribe = subscribeAfterCursor();

  function subscribeAfterCursor(): Unsubscribe {
    return onSnapshot(
      queryAfterCursor(getCollection(connection, tableName), cursor),
      WITH_METADATA,
      applySnapshot,
      reportFailure,
    );
  }

  function applySnapshot(snapshot: QuerySnapshot): void {
    // A suspended app can keep a listener beyond the cursor's lifetime.
    if (needsFullPull(store.getState())) {
      store.dispatch(retrySync());
      return;
    }
    const changedDocuments = getServerChanges(snapshot);
    if (changedDocuments.some(isDeletionMarker)) {
      store.dispatch(updateProgress({ accountStatus: 'deleting' }));
      return;
    }
    const isConfirmed = !snapshot.metadata.fromCache;
    // A local write raises a snapshot too, which says nothing about the server.
    if (changedDocuments.length === 0 && isConfirmed === wasConfirmed) {
      return;
    }
    wasConfirmed = isConfirmed;
    const documents = changedDocuments.map(readDocument);
    store.dispatch(mergeDocuments(tableName, documents));
    cursor = advanceCursor(cursor, documents);
    if (isConfirmed) {
      store.dispatch(setCursor({ tableName, cursor }));
    }
    onMerged(isConfirmed);

    receivedCount += documents.length;
    if (isConfirmed && receivedCount >= MAX_RESULT_COUNT && !signal.aborted) {
      receivedCount = 0;
      unsubscribe();
      unsubscribe = subscribeAfterCursor();
    }
  }

  signal.addEventListener('abort', () => unsubscribe());
}

/** Omits this device's unconfirmed writes, and removals, which are purges. */
function getServerChanges(snapshot: QuerySnapshot): QueryDocumentSnapshot[] {
  return snapshot
    .docChanges(WITH_METADATA)
    .filter(
      ({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites,
    )
    .map(({ doc }) => doc);
}
