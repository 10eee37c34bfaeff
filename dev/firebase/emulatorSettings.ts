import { emulators } from '../../firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and SDK away from real services. */
export const EMULATOR_PROJECT_ID = 'demo-porthole';

/** Each is `host:port`. */
export interface EmulatorHosts {
  auth: string;
  firestore: string;
}

export const DEFAULT_EMULATOR_HOSTS: EmulatorHosts = {
  auth: `${emulators.auth.host}:${emulators.auth.port}`,
  firestore: `${emulators.firestore.host}:${emulators.firestore.port}`,
};

/** Reads the variables that `firebase emulators:exec` sets. */
export function readEmulatorHosts(
  environment: Record<string, string | undefined>,
): EmulatorHosts {
  return {
    auth:
      environment.FIREBASE_AUTH_EMULATOR_HOST ?? DEFAULT_EMULATOR_HOSTS.auth,
    firestore:
      environment.FIRESTORE_EMULATOR_HOST ?? DEFAULT_EMULATOR_HOSTS.firestore,
  };
}
