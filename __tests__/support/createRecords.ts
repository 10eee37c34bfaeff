import { SORT_ORDER_GAP } from '../../src/bookmarks/sortOrder';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function createPage(name) {
  return { url: `https://example.org/${name}`, title: name };
}

function createLiveFields(id) {
  return { id, ...createPage(id), faviconKey: 'example.org', deleted: false };
}

export function createBookmarkRecord(id, overrides = {}) {
  const time = Date.now() - DAY_MS;
  return {
    ...createLiveFields(id),
    isFavorite: false,
    sortOrder: SORT_ORDER_GAP,
    createdAt: time,
    updatedAt: time,
    ...overrides,
  };
}

export function createHistoryRecord(id, overrides = {}) {
  const time = Date.now() - DAY_MS;
  return {
    ...createLiveFields(id),
    visitedAt: time,
    updatedAt: time,
    ...overrides,
  };
}

/** Newest first, with the ids `<prefix>0`, `<prefix>1` and so on. */
export function createHistoryRecords(count, prefix = 'visit') {
  const newestTime = Date.now() - DAY_MS;
  return Array.from({ length: count }, (_, index) =>
    createHistoryRecord(`${prefix}${index}`, { visitedAt: newestTime - index }),
  );
}

export function getTitles(records) {
  return records.map(({ title }) => title);
}
