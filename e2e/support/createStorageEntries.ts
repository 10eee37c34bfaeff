import type { Bookmark } from '../../src/bookmarks/bookmarksSlice';
import { SORT_ORDER_GAP } from '../../src/bookmarks/sortOrder';
import type { HistoryEntry } from '../../src/history/historySlice';
import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type Settings,
} from '../../src/settings/settingsSlice';
import type { PageLink } from '../../src/store/recordFields';
import { getRecordKey, type TableName } from '../../src/store/storageFormat';

const MINUTE_MS = 60_000;

export interface Seed {
  /** In list order. */
  bookmarks?: (PageLink & Partial<Bookmark>)[];
  /** Newest first. `visitedAt` defaults to two-minute intervals before now. */
  history?: (PageLink & Partial<HistoryEntry>)[];
  settings?: Partial<Settings>;
  /** Defaults to true, so that the tip covers no page. */
  hasSeenLoginTip?: boolean;
  /** Raw storage values, which override the generated ones. */
  storageEntries?: Record<string, string>;
}

/** The storage of a device on which the records of `seed` were made without an account. */
export function createStorageEntries(seed: Seed): Record<string, string> {
  const now = Date.now();
  const entries: Record<string, string> = {
    device: JSON.stringify({ hasSeenLoginTip: seed.hasSeenLoginTip ?? true }),
  };

  function addRecord(tableName: TableName, id: string, record: object): void {
    entries[getRecordKey(tableName, id)] = JSON.stringify({
      record,
      isQueued: true,
      isAcknowledged: false,
    });
  }

  seed.bookmarks?.forEach((values, index) => {
    const bookmark: Bookmark = {
      isFavorite: false,
      sortOrder: (index + 1) * SORT_ORDER_GAP,
      createdAt: now,
      ...createCommonFields(values, now),
    };
    addRecord('bookmarks', bookmark.id, bookmark);
  });
  seed.history?.forEach((values, index) => {
    const visitedAt = values.visitedAt ?? now - (index + 1) * 2 * MINUTE_MS;
    const entry = { visitedAt, ...createCommonFields(values, visitedAt) };
    addRecord('history', entry.id, entry);
  });
  if (seed.settings !== undefined) {
    const settings = { ...DEFAULT_SETTINGS, updatedAt: now, ...seed.settings };
    addRecord('settings', SETTINGS_ID, settings);
  }
  return { ...entries, ...seed.storageEntries };
}

function createCommonFields(values: PageLink, updatedAt: number) {
  const url = new URL(values.url);
  return {
    id: crypto.randomUUID(),
    faviconKey: url.host,
    deleted: false as const,
    updatedAt,
    ...values,
    url: url.href,
  };
}
