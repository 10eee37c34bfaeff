import type { FirebaseOptions } from 'firebase/app';
import type { Persistence } from 'firebase/auth';
import type { FirebaseClient } from '../services/Services';

export interface FirebaseLoaderOptions {
  settings: FirebaseOptions;
  /** Separates the sign-ins of several apps in one JavaScript runtime. */
  appName?: string;
  /** Asynchronous, so that `firebase/auth` is evaluated only when needed. */
  loadPersistence(): Promise<Persistence>;
  /** Runs before the client's first request. */
  configureClient?(client: FirebaseClient, sdk: FirebaseSdk): void;
}

interface FirebaseSdk {
  auth: typeof import('firebase/auth');
  firestore: typeof import('firebase/firestore');
}

/** Creates the `loadFirebase` service. */
export function createFirebaseLoader(
  options: FirebaseLoaderOptions,
): () => Promise<FirebaseClient> {
  let client: Promise<FirebaseClient> | undefined;
  return () => (client ??= initializeClient(options));
}

async function initializeClient(
  options: FirebaseLoaderOptions,
): Promise<FirebaseClient> {
  const [{ initializeApp }, auth, firestore, persistence] = await Promise.all([
    import('firebase/app'),
    import('firebase/auth'),
    import('firebase/firestore'),
    options.loadPersistence(),
  ]);
  const app = initializeApp(options.settings, options.appName);
  const client = {
    auth: auth.initializeAuth(app, { persistence }),
    firestore: firestore.getFirestore(app),
  };
  options.configureClient?.(client, { auth, firestore });
  return client;
}
