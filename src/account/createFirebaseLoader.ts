import type { FirebaseOptions } from 'firebase/app';
import type { Persistence } from 'firebase/auth';
import type { FirebaseClient } from '../services/Services';

export interface FirebaseLoaderOptions {
  settings: FirebaseOptions;
  /** Asynchronous, so that `firebase/auth` is evaluated only when needed. */
  loadPersistence(): Promise<Persistence>;
}

/** Creates the `loadFirebase` service. */
export function createFirebaseLoader({
  settings,
  loadPersistence,
}: FirebaseLoaderOptions): () => Promise<FirebaseClient> {
  async function loadClient(): Promise<FirebaseClient> {
    const { initializeFirebase } = await import('./initializeFirebase');
    return initializeFirebase(settings, await loadPersistence());
  }

  let client: Promise<FirebaseClient> | undefined;
  return () => (client ??= loadClient());
}
