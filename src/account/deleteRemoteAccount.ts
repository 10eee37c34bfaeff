import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import {
  doc,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  writeBatch,
  type CollectionReference,
} from 'firebase/firestore';
import type { FirebaseClient } from '../services/Services';
import type { AppThunk } from '../store/createStore';
import { TABLE_NAMES } from '../store/storageFormat';
import {
  DELETION_MARKER_ID,
  getCollection,
  isDeletionMarker,
} from '../sync/remoteFormat';
import { restartNetwork } from '../sync/restartNetwork';
import { updateProgress } from '../sync/syncSlice';

const WRITE_TIMEOUT_MS = 30_000;
/** Small enough to commit within the timeout on a slow link. */
export const PAGE_SIZE = 100;

/** Resolves to false when the records' owner is no longer signed in to Firebase. */
export function deleteRemoteAccount(
  { auth, firestore }: FirebaseClient,
  password: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user?.email || user.uid !== getState().syncProgress.ownerUid) {
      return false;
    }
    await reauthenticateWithCredential(
      user,
      EmailAuthProvider.credential(user.email, password),
    );

    const account = { firestore, uid: user.uid };
    const marker = doc(getCollection(account, 'settings'), DELETION_MARKER_ID);
    await restartNetwork(firestore);
    await waitForWrite(
      setDoc(marker, { deleted: true, serverUpdatedAt: serverTimestamp() }),
    );
    dispatch(updateProgress({ accountStatus: 'deleting' }));

    for (const tableName of TABLE_NAMES) {
      await deleteRecords(getCollection(account, tableName));
    }
    await user.delete();
    return true;
  };
}

async function deleteRecords(collection: CollectionReference): Promise<void> {
  const page = await getDocsFromServer(query(collection, limit(PAGE_SIZE)));
  const records = page.docs.filter(document => !isDeletionMarker(document));
  if (records.length > 0) {
    const batch = writeBatch(collection.firestore);
    records.forEach(({ ref }) => batch.delete(ref));
    await waitForWrite(batch.commit());
    await deleteRecords(collection);
  }
}

/** Without a connection, a Firestore write stays pending indefinitely. */
function waitForWrite(write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`Write pending after ${WRITE_TIMEOUT_MS} ms`);
      reject(Object.assign(error, { code: 'deadline-exceeded' }));
    }, WRITE_TIMEOUT_MS);
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
