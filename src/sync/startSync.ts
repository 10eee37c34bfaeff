import type { Services, Unsubscribe } from '../services/Services';
import type { AppStore } from '../store/createStore';
import { subscribeToValues } from '../store/subscribeToValues';
import { getErrorCode } from './getErrorCode';
import { getRetryDelay } from './getRetryDelay';
import { setPullCompleted, setSyncStatus, type SyncStatus } from './syncSlice';

/** Lets the first screen render before Firebase is evaluated. */
const STARTUP_DELAY_MS = 500;
/** The SDK waits indefinitely for a slow or unreachable server. */
export const STALL_TIMEOUT_MS = 10_000;

/**
 * Keeps a connection open while the device is signed in and online. Only then
 * is any Firebase module evaluated.
 */
export function startSync(
  store: AppStore,
  { connectivity, loadFirebase }: Services,
): Unsubscribe {
  let controller = new AbortController();
  let connectTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isOnline = connectivity.isOnline();

  function reportStatus(status: SyncStatus): void {
    clearTimeout(stallTimer);
    if (status === 'syncing') {
      stallTimer = setTimeout(() => reportStatus('offline'), STALL_TIMEOUT_MS);
    } else if (status === 'idle') {
      retryCount = 0;
    }
    if (store.getState().syncSession.status !== status) {
      store.dispatch(setSyncStatus(status));
    }
  }

  function closeConnection(): void {
    controller.abort();
    clearTimeout(connectTimer);
    clearTimeout(stallTimer);
    if (store.getState().syncSession.hasCompletedPull) {
      store.dispatch(setPullCompleted(false));
    }
  }

  function restartConnection(delayMs = 0): void {
    closeConnection();
    const { accountStatus, ownerUid } = store.getState().syncProgress;
    if (loadFirebase === null || ownerUid === null) {
      reportStatus('noAccount');
    } else if (accountStatus !== 'signedIn') {
      reportStatus(accountStatus === 'deleting' ? 'error' : 'noAccount');
    } else if (!isOnline) {
      reportStatus('offline');
    } else {
      connectTimer = setTimeout(
        () => startConnection(ownerUid, loadFirebase),
        delayMs,
      );
      reportStatus('syncing');
    }
  }

  async function startConnection(
    uid: string,
    loadClient: NonNullable<Services['loadFirebase']>,
  ): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;

    function reportFailure(error: unknown): void {
      if (!signal.aborted) {
        closeConnection();
        connectTimer = setTimeout(
          () => restartConnection(),
          getRetryDelay(retryCount++),
        );
        reportStatus(
          getErrorCode(error) === 'unavailable' ? 'offline' : 'error',
        );
      }
    }

    try {
      const { auth, firestore } = await loadClient();
      const { openConnection } = await import('./openConnection');
      await openConnection(
        { store, firestore, uid, signal, reportStatus, reportFailure },
        auth,
        connectivity,
      );
    } catch (error) {
      reportFailure(error);
    }
  }

  const unsubscribeFromStore = subscribeToValues(
    store,
    ({ syncProgress, syncSession }) => [
      syncProgress.accountStatus,
      syncProgress.ownerUid,
      syncSession.retryRequestCount,
    ],
    restartConnection,
  );
  const unsubscribeFromConnectivity = connectivity.subscribe(isNowOnline => {
    // NetInfo also reports changes of signal strength.
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      retryCount = 0;
      restartConnection();
    }
  });
  restartConnection(STARTUP_DELAY_MS);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
    closeConnection();
  };
}
