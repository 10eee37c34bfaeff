import type { Auth } from 'firebase/auth';
import { disableNetwork, waitForPendingWrites } from 'firebase/firestore';
import type { Connectivity } from '../services/Services';
import type { Connection } from './Connection';
import { listenToChanges } from './listenToChanges';
import { needsFullPull, pullAllRecords } from './pull';
import { startPushing } from './push';
import { restartNetwork } from './restartNetwork';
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

  await restartNetwork(firestore);
  // Writes left from an earlier connection would hide the server's versions.
  await waitForPendingWrites(firestore);
  if (!signal.aborted && needsFullPull(store.getState())) {
    await pullAllRecords(connection);
  }
  if (!signal.aborted) {
    listenToChanges(connection);
    startPushing(connection);
  }
}
