import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { doc, writeBatch } from 'firebase/firestore';
import type { Credentials } from '../../src/account/accountThunks';
import type { Bookmark } from '../../src/bookmarks/bookmarksSlice';
import type { HistoryEntry } from '../../src/history/historySlice';
import { createDocumentData, getCollection } from '../../src/sync/remoteFormat';
import { connectToEmulators } from './connectToEmulators';
import type { EmulatorHosts } from './emulatorSettings';
import { createSampleBookmarks, createSampleHistory } from './sampleRecords';
import { TEST_LOGIN } from './testLogin';

export interface SeedOptions {
  hosts?: EmulatorHosts;
  credentials?: Credentials;
  bookmarks?: Bookmark[];
  history?: HistoryEntry[];
}

/**
 * Creates an account in the emulators, by default the test login with the
 * sample records. It rejects when `credentials.email` already has an account.
 */
export async function seedAccount({
  hosts,
  credentials: { email, password } = TEST_LOGIN,
  bookmarks = createSampleBookmarks(Date.now()),
  history = createSampleHistory(Date.now()),
}: SeedOptions = {}): Promise<void> {
  const { auth, firestore } = connectToEmulators(`seed ${email}`, hosts);
  try {
    const { user } = await createUserWithEmailAndPassword(
      auth,
      email,
      password,
    );
    const account = { firestore, uid: user.uid };
    const batch = writeBatch(firestore);
    const tables = { bookmarks, history };
    for (const tableName of ['bookmarks', 'history'] as const) {
      const collection = getCollection(account, tableName);
      for (const record of tables[tableName]) {
        batch.set(doc(collection, record.id), createDocumentData(record));
      }
    }
    await batch.commit();
  } finally {
    await deleteApp(auth.app);
  }
}
