import type { KeyValueStorage } from '../services/Services';

/** Keys are `favicon/<fetchedAt>/<host>`, so eviction reads no icon data. */
const KEY_PREFIX = 'favicon/';
export const MAX_STORED_ICON_COUNT = 500;

export interface StoredFavicon {
  /** Null records a failed download. */
  pngBase64: string | null;
  fetchedAt: number;
}

export interface FaviconStorage {
  readIcon(host: string): Promise<StoredFavicon | null>;
  writeIcon(host: string, icon: StoredFavicon): Promise<void>;
  removeIcons(isUnused: (host: string) => boolean): Promise<void>;
}

interface IndexEntry {
  key: string;
  host: string;
  fetchedAt: number;
}

export function createFaviconStorage(storage: KeyValueStorage): FaviconStorage {
  let cachedIndex: Set<IndexEntry> | undefined;

  async function loadIndex(): Promise<Set<IndexEntry>> {
    if (cachedIndex === undefined) {
      const keys = await storage.getAllKeys();
      cachedIndex ??= new Set(
        keys.filter(key => key.startsWith(KEY_PREFIX)).map(parseKey),
      );
    }
    return cachedIndex;
  }

  async function removeEntries(
    index: Set<IndexEntry>,
    entries: IndexEntry[],
  ): Promise<void> {
    if (entries.length > 0) {
      await storage.removeMany(entries.map(entry => entry.key));
      entries.forEach(entry => index.delete(entry));
    }
  }

  return {
    async readIcon(host) {
      const entry = [...(await loadIndex())].find(other => other.host === host);
      if (entry === undefined) {
        return null;
      }
      const values = await storage.getMany([entry.key]);
      return {
        pngBase64: values[entry.key] || null,
        fetchedAt: entry.fetchedAt,
      };
    },

    async writeIcon(host, { pngBase64, fetchedAt }) {
      const index = await loadIndex();
      const newestFirst = [...index].sort((a, b) => b.fetchedAt - a.fetchedAt);
      await removeEntries(
        index,
        newestFirst.filter(
          (entry, rank) =>
            entry.host === host || rank >= MAX_STORED_ICON_COUNT - 1,
        ),
      );
      const key = `${KEY_PREFIX}${fetchedAt}/${host}`;
      index.add({ key, host, fetchedAt });
      await storage.setMany({ [key]: pngBase64 ?? '' });
    },

    async removeIcons(isUnused) {
      const index = await loadIndex();
      await removeEntries(
        index,
        [...index].filter(entry => isUnused(entry.host)),
      );
    },
  };
}

function parseKey(key: string): IndexEntry {
  const [, fetchedAt, host] = key.split('/');
  return { key, host, fetchedAt: Number(fetchedAt) };
}
