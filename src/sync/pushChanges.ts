import { doc, getDocFromServer, setDoc, writeBatch } from 'firebase/firestore';
import { selectTable } from '../store/recordTables';
import type { TableName } from '../store/storageFormat';
import type { Connection } from './Connection';
import { mergeDocuments } from './mergeDocuments';
import { createDocumentData, getCollection } from './remoteFormat';
import type { QueuedChange } from './syncSelectors';

const MERGE = { merge: true };

/** Writes up to one batch of `candidates`, and resolves to those that the server refused. */
export async function pushChanges(
  connection: Connection,
  tableName: TableName,
  candidates: QueuedChange[],
): Promise<QueuedChange[]> {
  const changes = filterQueued(connection, tableName, candidates);
  if (changes.length === 0) {
    return [];
  }
  try {
    await writeChanges(connection, tableName, changes);
  } catch {
    // The SDK retries transient failures itself, so this is a refusal.
    return resolveRefusal(connection, tableName, changes);
  }
  if (!connection.signal.aborted) {
    const documents = changes.map(({ id, record }) => ({
      id,
      data: { ...record },
    }));
    connection.store.dispatch(mergeDocuments(tableName, documents));
  }
  return [];
}

/** The SDK scans a listener's whole result per commit, so many changes share one. */
function writeChanges(
  connection: Connection,
  tableName: TableName,
  changes: QueuedChange[],
): Promise<void> {
  const collection = getCollection(connection, tableName);
  if (changes.length === 1) {
    const [{ id, record }] = changes;
    return setDoc(doc(collection, id), createDocumentData(record), MERGE);
  }
  const batch = writeBatch(connection.firestore);
  for (const { id, record } of changes) {
    batch.set(doc(collection, id), createDocumentData(record), MERGE);
  }
  return batch.commit();
}

/**
 * One refused change rejects its whole batch, so a batch is bisected. A single
 * change is dropped when the server's version supersedes it.
 */
async function resolveRefusal(
  connection: Connection,
  tableName: TableName,
  changes: QueuedChange[],
): Promise<QueuedChange[]> {
  const { store, signal } = connection;
  if (signal.aborted) {
    return [];
  }
  if (changes.length > 1) {
    const middle = Math.ceil(changes.length / 2);
    return [
      ...(await pushChanges(connection, tableName, changes.slice(0, middle))),
      ...(await pushChanges(connection, tableName, changes.slice(middle))),
    ];
  }
  const [{ id }] = changes;
  const reference = doc(getCollection(connection, tableName), id);
  const data = (await getDocFromServer(reference)).data();
  if (data !== undefined && !signal.aborted) {
    store.dispatch(mergeDocuments(tableName, [{ id, data }]));
  }
  return filterQueued(connection, tableName, changes);
}

/** The `changes` that no pull or later edit has replaced. None after an abort. */
function filterQueued(
  { store, signal }: Connection,
  tableName: TableName,
  changes: QueuedChange[],
): QueuedChange[] {
  const table = selectTable(store.getState(), tableName);
  return changes.filter(({ id, record }) => {
    const current = table.get(id);
    return !signal.aborted && current?.isQueued && current.record === record;
  });
}
