import {
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { RootState } from '../store/createStore';
import { TABLE_NAMES, type TableName } from '../store/storageFormat';
import type { Connection } from './Connection';
import { advanceCursor, queryAfterCursor } from './cursor';
import { runMaintenance } from './maintenance';
import { mergeDocuments, type RemoteDocument } from './mergeDocuments';
import { mergeFullPull } from './mergeFullPull';
import { getCollection, isDeletionMarker } from './remoteFormat';
import {
  retrySync,
  setCursor,
  setPullCompleted,
  updateProgress,
} from './syncSlice';

/** Below the 30 days after which the server purges a tombstone. */
const CURSOR_LIFETIME_MS = 25 * 24 * 60 * 60 * 1000;

/** Small enough to arrive over Bluetooth before the status turns offline. */
export const PULL_PAGE_SIZE = 100;

const WITH_METADATA = { includeMetadataChanges: true };

export function needsFullPull({ syncProgress }: RootState): boolean {
  const { lastSyncAt } = syncProgress;
  // A time far in the future means that the clock changed, so the age is unknown.
  return (
    lastSyncAt === null ||
    Math.abs(Date.now() - lastSyncAt) >= CURSOR_LIFETIME_MS
  );
}

export async function pullAllRecords(connection: Connection): Promise<void> {
  const { store, signal } = connection;
  const tables = await Promise.all(
    TABLE_NAMES.map(tableName => downloadTable(connection, tableName)),
  );
  if (signal.aborted) {
    return;
  }
  if (tables.flat().some(isDeletionMarker)) {
    store.dispatch(updateProgress({ accountStatus: 'deleting' }));
    return;
  }
  // Synchronous from here, so that records and cursors share one storage write.
  TABLE_NAMES.forEach((tableName, index) => {
    const documents = tables[index].map(readDocument);
    store.dispatch(mergeFullPull(tableName, documents));
    const cursor = advanceCursor(null, documents);
    store.dispatch(setCursor({ tableName, cursor }));
  });
  store.dispatch(updateProgress({ lastSyncAt: Date.now() }));
}

/** Pages by `serverUpdatedAt`, so a document edited meanwhile moves to a later page. */
async function downloadTable(
  connection: Connection,
  tableName: TableName,
): Promise<QueryDocumentSnapshot[]> {
  const firstPageQuery = query(
    getCollection(connection, tableName),
    orderBy('serverUpdatedAt'),
    limit(PULL_PAGE_SIZE),
  );
  let page = await getDocsFromServer(firstPageQuery);
  const documents = [...page.docs];
  while (page.size === PULL_PAGE_SIZE && !connection.signal.aborted) {
    connection.reportStatus('syncing');
    page = await getDocsFromServer(
      query(firstPageQuery, startAfter(documents.at(-1))),
    );
    documents.push(...page.docs);
  }
  return documents;
}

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
  }

  const unsubscribe = onSnapshot(
    queryAfterCursor(getCollection(connection, tableName), cursor),
    WITH_METADATA,
    applySnapshot,
    reportFailure,
  );
  signal.addEventListener('abort', unsubscribe);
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

function readDocument(document: QueryDocumentSnapshot): RemoteDocument {
  return { id: document.id, data: document.data() };
}
