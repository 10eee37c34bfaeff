import type { Services, Unsubscribe } from '../services/Services';
import type { AppStore } from '../store/createStore';
import { subscribeToValues } from '../store/subscribeToValues';
import { getHost } from '../url/webUrl';
import {
  createFaviconStorage,
  MAX_STORED_ICON_COUNT,
  type StoredFavicon,
} from './createFaviconStorage';
import { downloadFavicon } from './downloadFavicon';
import { selectIsHostUsed } from './selectIsHostUsed';

const DAY_MS = 24 * 60 * 60 * 1000;
const ICON_LIFETIME_MS = 7 * DAY_MS;
const FAILURE_LIFETIME_MS = DAY_MS;
/** Leaves most of a Bluetooth link to page loads. */
const MAX_DOWNLOAD_COUNT = 2;
const CLEANUP_DELAY_MS = 500;

export interface FaviconCache {
  /** The loaded icon of the URL's host, as a base64 PNG. */
  getIcon(url: string): string | null;
  /** Loads the icon, and calls `onChange` when it arrives. Only subscribed hosts are downloaded. */
  subscribe(url: string, onChange: () => void): Unsubscribe;
  /** Keeps a loaded page's icon links for when its icon is needed. */
  setIconLinks(pageUrl: string, iconUrls: string[]): void;
  stop(): void;
}

interface Subscription {
  url: string;
  host: string;
  onChange(): void;
}

/** Holds icons only for hosts that a live bookmark or history entry uses. */
export function createFaviconCache(
  { storage, http, connectivity }: Services,
  store: AppStore,
): FaviconCache {
  const iconStorage = createFaviconStorage(storage);
  /** Null marks a host that storage has no icon for. */
  const icons = new Map<string, StoredFavicon | null>();
  const iconLinks = new Map<string, string[]>();
  const subscriptions = new Set<Subscription>();
  const downloadingHosts = new Set<string>();
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined;

  const isUnused = (host: string) => !selectIsHostUsed(store.getState(), host);

  function isSubscribed(host: string): boolean {
    return [...subscriptions].some(subscription => subscription.host === host);
  }

  function setIcon(host: string, icon: StoredFavicon | null): void {
    icons.set(host, icon);
    evictOldest(icons, isSubscribed);
    for (const subscription of subscriptions) {
      if (subscription.host === host) {
        subscription.onChange();
      }
    }
  }

  async function loadStoredIcon(host: string): Promise<void> {
    if (!icons.has(host)) {
      const icon = await iconStorage.readIcon(host).catch(() => null);
      setIcon(host, icons.get(host) ?? icon);
    }
    startDownloads();
  }

  function startDownloads(): void {
    for (const { url, host } of subscriptions) {
      if (
        downloadingHosts.size >= MAX_DOWNLOAD_COUNT ||
        !connectivity.isOnline()
      ) {
        return;
      }
      const icon = icons.get(host);
      const needsDownload =
        icon !== undefined && (icon === null || isExpired(icon));
      if (needsDownload && !downloadingHosts.has(host) && !isUnused(host)) {
        downloadIcon(url, host);
      }
    }
  }

  async function downloadIcon(url: string, host: string): Promise<void> {
    downloadingHosts.add(host);
    const pngBase64 = await downloadFavicon(http, url, iconLinks.get(host));
    const wasInterrupted = pngBase64 === null && !connectivity.isOnline();
    if (!wasInterrupted && !isUnused(host)) {
      const icon = { pngBase64, fetchedAt: Date.now() };
      setIcon(host, icon);
      // An icon that cannot be stored is downloaded again after a restart.
      await iconStorage.writeIcon(host, icon).catch(() => {});
    }
    downloadingHosts.delete(host);
    startDownloads();
  }

  function removeUnusedIcons(): void {
    [...icons.keys()].filter(isUnused).forEach(host => setIcon(host, null));
    // The next cleanup retries a failed removal.
    iconStorage.removeIcons(isUnused).catch(() => {});
    startDownloads();
  }

  function scheduleCleanup(): void {
    clearTimeout(cleanupTimer);
    cleanupTimer = setTimeout(removeUnusedIcons, CLEANUP_DELAY_MS);
  }

  const unsubscribeFromStore = subscribeToValues(
    store,
    state => [state.bookmarks, state.history],
    scheduleCleanup,
  );
  const unsubscribeFromConnectivity = connectivity.subscribe(startDownloads);
  // The app may have been killed between a deletion and its cleanup.
  scheduleCleanup();

  return {
    getIcon: url => icons.get(getHost(url))?.pngBase64 ?? null,
    subscribe(url, onChange) {
      const subscription = { url, host: getHost(url), onChange };
      subscriptions.add(subscription);
      loadStoredIcon(subscription.host);
      return () => subscriptions.delete(subscription);
    },
    setIconLinks(pageUrl, iconUrls) {
      iconLinks.set(getHost(pageUrl), iconUrls);
      evictOldest(iconLinks, isSubscribed);
    },
    stop() {
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
      clearTimeout(cleanupTimer);
      subscriptions.clear();
    },
  };
}

function isExpired({ pngBase64, fetchedAt }: StoredFavicon): boolean {
  const lifetime = pngBase64 === null ? FAILURE_LIFETIME_MS : ICON_LIFETIME_MS;
  return Math.abs(Date.now() - fetchedAt) > lifetime;
}

/** Once `map` is full, removes its earliest host that is not subscribed. */
function evictOldest(
  map: Map<string, unknown>,
  isSubscribed: (host: string) => boolean,
): void {
  if (map.size > MAX_STORED_ICON_COUNT) {
    const evictedHost = [...map.keys()].find(host => !isSubscribed(host));
    if (evictedHost !== undefined) {
      map.delete(evictedHost);
    }
  }
}
