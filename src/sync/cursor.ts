import {
  documentId,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { compareIds } from '../store/createRecordSlice';
import type { RemoteDocument } from './mergeDocuments';
import type { Cursor } from './syncSlice';

export function queryAfterCursor(
  collection: CollectionReference,
  cursor: Cursor | null,
): Query {
  const orderedQuery = query(
    collection,
    orderBy('serverUpdatedAt'),
    orderBy(documentId()),
  );
  if (cursor === null) {
    return orderedQuery;
  }
  const timestamp = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(orderedQuery, startAfter(timestamp, cursor.id));
}

/** Returns `cursor` itself when none of `documents` comes after it. */
export function advanceCursor(
  cursor: Cursor | null,
  documents: RemoteDocument[],
): Cursor | null {
  let latest = cursor;
  for (const { id, data } of documents) {
    if (data.serverUpdatedAt instanceof Timestamp) {
      const { seconds, nanoseconds } = data.serverUpdatedAt;
      const candidate = { seconds, nanoseconds, id };
      if (latest === null || compareCursors(candidate, latest) > 0) {
        latest = candidate;
      }
    }
  }
  return latest;
}

function compareCursors(a: Cursor, b: Cursor): number {
  return (
    a.seconds - b.seconds || a.nanoseconds - b.nanoseconds || compareIds(a, b)
  );
}
