import type { RootState } from '../store/createStore';

/** Automatic writes on an account's records must start from the server's versions. */
export function selectCanWriteAutomatically(state: RootState): boolean {
  return (
    state.syncProgress.ownerUid === null || state.syncSession.hasCompletedPull
  );
}
