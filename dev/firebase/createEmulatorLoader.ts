import type { Persistence } from 'firebase/auth';
import { createFirebaseLoader } from '../../src/account/createFirebaseLoader';
import type { FirebaseClient } from '../../src/services/Services';
import {
  DEFAULT_EMULATOR_HOSTS,
  EMULATOR_PROJECT_ID,
  type EmulatorHosts,
} from './emulatorSettings';

export interface EmulatorLoaderOptions {
  appName: string;
  hosts?: EmulatorHosts;
  /** By default the sign-in is held in memory only. */
  loadPersistence?(): Promise<Persistence>;
}

/** Creates a `loadFirebase` service that uses the local emulators. */
export function createEmulatorLoader({
  appName,
  hosts = DEFAULT_EMULATOR_HOSTS,
  loadPersistence = loadMemoryPersistence,
}: EmulatorLoaderOptions): () => Promise<FirebaseClient> {
  return createFirebaseLoader({
    settings: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
    appName,
    loadPersistence,
    configureClient({ auth, firestore }, sdk) {
      sdk.auth.connectAuthEmulator(auth, `http://${hosts.auth}`, {
        disableWarnings: true,
      });
      const [host, port] = hosts.firestore.split(':');
      sdk.firestore.connectFirestoreEmulator(firestore, host, Number(port));
    },
  });
}

async function loadMemoryPersistence(): Promise<Persistence> {
  return (await import('firebase/auth')).inMemoryPersistence;
}
