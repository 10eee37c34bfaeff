import type { Bookmark } from '../../src/bookmarks/bookmarksSlice';
import { SORT_ORDER_GAP } from '../../src/bookmarks/sortOrder';
import type { HistoryEntry } from '../../src/history/historySlice';
import type { PageFields } from '../../src/store/recordFields';

const MINUTE_MS = 60_000;
const FAVORITE_COUNT = 2;

const TITLES_BY_HOST = {
  'tides.example': 'Tide times',
  'transit.example': 'Live departures',
  'news.example': 'Morning news',
  'weather.example': 'Weather today',
  'recipes.example': 'Weeknight recipes',
  'scores.example': 'Live scores',
  'example.org': 'Example Domain',
};

type SampleHost = keyof typeof TITLES_BY_HOST;

const BOOKMARKED_HOSTS: SampleHost[] = [
  'tides.example',
  'transit.example',
  'news.example',
  'weather.example',
  'recipes.example',
];

const VISITS: [host: SampleHost, ageMinutes: number][] = [
  ['scores.example', 4],
  ['transit.example', 26],
  ['news.example', 71],
  ['tides.example', 1452],
  ['example.org', 1490],
  ['recipes.example', 1533],
  ['weather.example', 4340],
  ['scores.example', 4395],
];

export function createSampleBookmarks(now: number): Bookmark[] {
  return BOOKMARKED_HOSTS.map((host, index) => ({
    id: `sample-bookmark-${index}`,
    ...createSamplePage(host),
    isFavorite: index < FAVORITE_COUNT,
    sortOrder: (index + 1) * SORT_ORDER_GAP,
    createdAt: now,
    updatedAt: now,
  }));
}

export function createSampleHistory(now: number): HistoryEntry[] {
  return VISITS.map(([host, ageMinutes], index) => ({
    id: `sample-visit-${index}`,
    ...createSamplePage(host),
    visitedAt: now - ageMinutes * MINUTE_MS,
    updatedAt: now,
  }));
}

function createSamplePage(host: SampleHost): PageFields {
  return {
    url: `https://${host}/`,
    title: TITLES_BY_HOST[host],
    faviconKey: host,
    deleted: false,
  };
}
