import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { RootState } from '../store/createStore';
import { TABLE_NAMES, type TableName } from '../store/storageFormat';
import type { Connection } from './Connection';
import { advanceCursor } from './cursor';
import { mergeFullPull } from './mergeFullPull';
import { getCollection, isDeletionMarker, readDocument } from './remoteFormat';
import { setCursor, updateProgress } from './syncSlice';

/** Below the 30 days after which the server purges a tombstone. */
const CURSOR_LIFETIME_MS = 25 * 24 * 60 * 60 * 1000;

/** Small enough to arrive over Bluetooth before the status turns offline. */
export const PULL_PAGE_SIZE = 100;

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
