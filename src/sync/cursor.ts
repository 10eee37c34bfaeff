import {
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import type { RemoteDocument } from './mergeDocuments';
import type { Cursor, ServerTime } from './syncSlice';

/** Firestore's limit for the values of a `not-in` filter. */
const MAX_EXCLUDED_COUNT = 10;

/**
 * A write gets its `serverUpdatedAt` before it commits, so it can appear after
 * one with a later time. The query therefore starts some commits back, and
 * excludes the times of those that the device has already read.
 */
export function queryAfterCursor(
  collection: CollectionReference,
  cursor: Cursor,
): Query {
  const orderedQuery = query(collection, orderBy('serverUpdatedAt'));
  if (cursor === null) {
    return orderedQuery;
  }
  const timestamps = cursor.map(
    ({ seconds, nanoseconds }) => new Timestamp(seconds, nanoseconds),
  );
  const unreadQuery = query(
    orderedQuery,
    where('serverUpdatedAt', 'not-in', timestamps.slice(0, MAX_EXCLUDED_COUNT)),
  );
  const startTimestamp = timestamps.at(MAX_EXCLUDED_COUNT);
  return startTimestamp
    ? query(unreadQuery, startAfter(startTimestamp))
    : unreadQuery;
}

/** Adds the commit times of `documents` to `cursor`, and keeps the latest. */
export function advanceCursor(
  cursor: Cursor,
  documents: RemoteDocument[],
): Cursor {
  const documentTimes = documents
    .map(({ data }) => data.serverUpdatedAt)
    .filter(time => time instanceof Timestamp);
  const distinctTimes = new Map<string, ServerTime>();
  for (const { seconds, nanoseconds } of [
    ...(cursor ?? []),
    ...documentTimes,
  ]) {
    distinctTimes.set(`${seconds}.${nanoseconds}`, { seconds, nanoseconds });
  }
  if (distinctTimes.size === 0) {
    return null;
  }
  return [...distinctTimes.values()]
    .sort((a, b) => b.seconds - a.seconds || b.nanoseconds - a.nanoseconds)
    .slice(0, MAX_EXCLUDED_COUNT + 1);
}
