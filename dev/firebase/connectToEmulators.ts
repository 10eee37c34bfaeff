import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { initializeFirebase } from '../../src/account/initializeFirebase';
import type { FirebaseClient } from '../../src/services/Services';
import {
  DEFAULT_EMULATOR_HOSTS,
  EMULATOR_PROJECT_ID,
  type EmulatorHosts,
} from './emulatorSettings';

export function connectToEmulators(
  appName: string,
  hosts: EmulatorHosts = DEFAULT_EMULATOR_HOSTS,
  persistence: Persistence = inMemoryPersistence,
): FirebaseClient {
  const settings = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
  const client = initializeFirebase(settings, persistence, appName);
  connectAuthEmulator(client.auth, `http://${hosts.auth}`, {
    disableWarnings: true,
  });
  const [host, port] = hosts.firestore.split(':');
  connectFirestoreEmulator(client.firestore, host, Number(port));
  return client;
}
