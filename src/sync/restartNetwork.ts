import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';

/**
 * Reconnects without waiting for the SDK's own backoff. Never call
 * `enableNetwork` alone: on an open stream it starts a second one, and the SDK
 * then fails an internal assertion and stays unusable.
 */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  // Both join the SDK's queue at once, so no other call comes between them.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
