import domains from '../../keyboards/domains.json';
import offensiveWords from '../../keyboards/offensiveWords.json';
import { getSearchQuery } from '../url/getSearchQuery';
import { getDisplayHost, getHost } from '../url/webUrl';
import {
  createIncrementalTask,
  forEachInSteps,
  type Steps,
} from './incrementalTask';
import { getWordLists } from './wordLists';

export interface SiteCandidate {
  /** The lower-case text that typed text must be a prefix of. */
  key: string;
  label: string;
  /** The field's new text. It keeps the `http://` or `www.` that a site may need. */
  text: string;
  isSearch: boolean;
  /** A bookmark's path is offered only after its whole host. */
  minPrefixLength: number;
}

/** Candidates by their first code unit, best first. */
export type PrefixIndex<Candidate> = Map<string, Candidate[]>;
export type SiteIndex = PrefixIndex<SiteCandidate>;
export type WordIndex = PrefixIndex<string>;

interface SiteSources {
  /** In display order. */
  bookmarks: readonly { url: string }[];
  /** Newest first. */
  history: readonly { url: string; visitedAt: number }[];
}

/** A visit counts half as much as one that is a week newer. */
const VISIT_HALF_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export const wordIndexTask = createIncrementalTask(buildWordIndex());

/** Ranks bookmarks first, then history by frequency and recency, then bundled domains. */
export function* buildSiteIndex({
  bookmarks,
  history,
}: SiteSources): Steps<SiteIndex> {
  const index: SiteIndex = new Map();
  const indexedKeys = new Set<string>();
  function addCandidate(candidate: SiteCandidate) {
    if (!indexedKeys.has(candidate.key)) {
      indexedKeys.add(candidate.key);
      addToIndex(index, candidate.key, candidate);
    }
  }

  yield* forEachInSteps(bookmarks, ({ url }) => {
    const hostCandidate = createHostCandidate(url);
    addCandidate(hostCandidate);
    const path = url.slice(url.indexOf('/', 'https://'.length));
    if (path !== '/') {
      addCandidate(createPathCandidate(hostCandidate, path));
    }
  });
  yield* forEachInSteps(yield* rankHistory(history), addCandidate);
  yield* forEachInSteps(domains, domain =>
    addCandidate(createHostCandidate(`https://${domain}/`)),
  );
  return index;
}

function* rankHistory(history: SiteSources['history']): Steps<SiteCandidate[]> {
  const entriesByKey = new Map<
    string,
    { candidate: SiteCandidate; score: number }
  >();
  yield* forEachInSteps(history, ({ url, visitedAt }) => {
    const query = getSearchQuery(url);
    const candidate =
      query === null ? createHostCandidate(url) : createSearchCandidate(query);
    const entry = entriesByKey.get(candidate.key) ?? { candidate, score: 0 };
    entry.score +=
      0.5 ** ((history[0].visitedAt - visitedAt) / VISIT_HALF_LIFE_MS);
    entriesByKey.set(candidate.key, entry);
  });
  return [...entriesByKey.values()]
    .sort((a, b) => b.score - a.score)
    .map(entry => entry.candidate);
}

function createHostCandidate(url: string): SiteCandidate {
  const label = getDisplayHost(url);
  const text = url.startsWith('http://')
    ? `http://${getHost(url)}`
    : getHost(url);
  return { key: label, label, text, isSearch: false, minPrefixLength: 1 };
}

function createPathCandidate(
  hostCandidate: SiteCandidate,
  path: string,
): SiteCandidate {
  return {
    key: hostCandidate.key + path.toLowerCase(),
    label: path,
    text: hostCandidate.text + path,
    isSearch: false,
    minPrefixLength: hostCandidate.key.length,
  };
}

function createSearchCandidate(query: string): SiteCandidate {
  return {
    key: query.toLowerCase(),
    label: query,
    text: query,
    isSearch: true,
    minPrefixLength: 1,
  };
}

/** Ranks words by list, and within the alphabetical lists by length. */
function* buildWordIndex(): Steps<WordIndex> {
  const index: WordIndex = new Map();
  const excludedWords = new Set(offensiveWords);
  function addWord(word: string) {
    if (!excludedWords.has(word)) {
      excludedWords.add(word);
      addToIndex(index, word, word);
    }
  }

  const { frequentWords, commonWords, uncommonWords } = getWordLists();
  yield* forEachInSteps(frequentWords, addWord);
  yield* forEachInSteps(yield* sortByLength(commonWords), addWord);
  yield* forEachInSteps(yield* sortByLength(uncommonWords), addWord);
  return index;
}

/** A bucket sort, because `Array.prototype.sort` cannot yield. */
function* sortByLength(words: string[]): Steps<string[]> {
  const wordsByLength: string[][] = [];
  yield* forEachInSteps(words, word =>
    (wordsByLength[word.length] ??= []).push(word),
  );
  return wordsByLength.flat();
}

function addToIndex<Candidate>(
  index: PrefixIndex<Candidate>,
  key: string,
  candidate: Candidate,
): void {
  const candidates = index.get(key[0]) ?? [];
  candidates.push(candidate);
  index.set(key[0], candidates);
}
