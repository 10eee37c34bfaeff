import {
  createFaviconCache,
  type FaviconCache,
} from './favicons/createFaviconCache';
import type { Services } from './services/Services';
import { createStore, type AppStore } from './store/createStore';

/** The objects that outlive every screen. */
export interface Runtime {
  store: AppStore;
  favicons: FaviconCache;
  stop(): void;
}

export async function startRuntime(services: Services): Promise<Runtime> {
  const store = await createStore(services);
  const favicons = createFaviconCache(services, store);
  return { store, favicons, stop: favicons.stop };
}
