import type { AppStore } from '../store/createStore';
import type { RemoteAccount } from './remoteFormat';
import type { SyncStatus } from './syncSlice';

/**
 * One attempt to sync one account. Once `signal` is aborted the store may
 * belong to another account, so code checks it after every `await`.
 */
export interface Connection extends RemoteAccount {
  store: AppStore;
  signal: AbortSignal;
  /** A `syncing` status that is not reported again in time becomes `offline`. */
  reportStatus(status: SyncStatus): void;
  /** Ends this connection, and opens another after a backoff. */
  reportFailure(error: unknown): void;
}
