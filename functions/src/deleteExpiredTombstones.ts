import {
  Timestamp,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

const TOMBSTONE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
export const PAGE_SIZE = 300;

/** The only tombstone of `settings` is the marker of an account's deletion. */
const COLLECTION_IDS = ['bookmarks', 'history', 'settings'];

/** Deletes every user's tombstones that reached the server over 30 days before `now`. */
export async function deleteExpiredTombstones(
  firestore: Firestore,
  now: number,
): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - TOMBSTONE_LIFETIME_MS);
  for (const collectionId of COLLECTION_IDS) {
    const pageQuery = firestore
      .collectionGroup(collectionId)
      .where('deleted', '==', true)
      .where('serverUpdatedAt', '<', cutoff)
      .limit(PAGE_SIZE);
    let deletedCount: number;
    do {
      deletedCount = await deletePage(pageQuery);
    } while (deletedCount === PAGE_SIZE);
  }
}

/** The transaction does not delete a record that a device restores after it was read. */
function deletePage(pageQuery: Query): Promise<number> {
  return pageQuery.firestore.runTransaction(async transaction => {
    const page = await transaction.get(pageQuery);
    page.forEach(document => transaction.delete(document.ref));
    return page.size;
  });
}
