import type { Persistence } from 'firebase/auth';
import type { FirebaseClient } from '../../src/services/Services';
import type { EmulatorHosts } from './emulatorSettings';

export interface EmulatorLoaderOptions {
  appName: string;
  hosts?: EmulatorHosts;
  /** By default the sign-in is held in memory only. */
  loadPersistence?(): Promise<Persistence>;
}

/** Creates a `loadFirebase` service that uses the local emulators. */
export function createEmulatorLoader({
  appName,
  hosts,
  loadPersistence,
}: EmulatorLoaderOptions): () => Promise<FirebaseClient> {
  async function loadClient(): Promise<FirebaseClient> {
    const { connectToEmulators } = await import('./connectToEmulators');
    return connectToEmulators(appName, hosts, await loadPersistence?.());
  }

  let client: Promise<FirebaseClient> | undefined;
  return () => (client ??= loadClient());
}
