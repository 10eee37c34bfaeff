import {
  createFaviconCache,
  type FaviconCache,
} from './favicons/createFaviconCache';
import type { Services } from './services/Services';
import { createStore, type AppStore } from './store/createStore';
import { purgeLocalTombstones, runMaintenance } from './sync/maintenance';
import { startSync } from './sync/startSync';

/** Maintenance scans every record, which the first screen does not wait for. */
export const MAINTENANCE_DELAY_MS = 2000;

/** The objects that outlive every screen. */
export interface Runtime {
  store: AppStore;
  favicons: FaviconCache;
  stop(): void;
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const store = await createStore(services);
  const favicons = createFaviconCache(services, store);
  const stopSync = startSync(store, services);
  const maintenanceTimer = setTimeout(() => {
    store.dispatch(purgeLocalTombstones());
    store.dispatch(runMaintenance());
  }, MAINTENANCE_DELAY_MS);

  function stop(): void {
    clearTimeout(maintenanceTimer);
    stopSync();
    favicons.stop();
  }

  return { store, favicons, stop };
}
