import type { Auth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  waitForPendingWrites,
} from 'firebase/firestore';
import type { Connectivity } from '../services/Services';
import type { Connection } from './Connection';
import { listenToChanges, needsFullPull, pullAllRecords } from './pull';
import { startPushing } from './push';
import { updateProgress } from './syncSlice';

/** Pulls, then listens and pushes until the connection's signal is aborted. */
export async function openConnection(
  connection: Connection,
  auth: Auth,
  connectivity: Connectivity,
): Promise<void> {
  const { store, firestore, uid, signal } = connection;
  await auth.authStateReady();
  if (signal.aborted) {
    return;
  }
  const unsubscribeFromAuth = auth.onAuthStateChanged(user => {
    if (user?.uid !== uid && !signal.aborted) {
      store.dispatch(updateProgress({ accountStatus: 'expired' }));
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromAuth();
    // On React Native the SDK sees no connectivity events and would keep retrying.
    if (!connectivity.isOnline()) {
      disableNetwork(firestore).catch(connection.reportFailure);
    }
  });
  if (auth.currentUser?.uid !== uid) {
    return;
  }

  // The toggle resets the SDK's own backoff. Writes left from an earlier
  // connection must settle, because they hide the server's versions.
  await Promise.all([
    disableNetwork(firestore),
    enableNetwork(firestore),
    waitForPendingWrites(firestore),
  ]);
  if (!signal.aborted && needsFullPull(store.getState())) {
    await pullAllRecords(connection);
  }
  if (!signal.aborted) {
    listenToChanges(connection);
    startPushing(connection);
  }
}
