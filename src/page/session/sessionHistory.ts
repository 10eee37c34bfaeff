import type { PageRequest } from './fetchDocument';
import type { ScrollAnchor } from './pageState';

export const MAX_BACK_ENTRY_COUNT = 50;

/** One stop of back and forward. Fragments of one page share a `documentId`. */
export interface SessionEntry {
  id: number;
  documentId: number;
  /** Loads this entry again. Its `url` is the entry's address. */
  request: PageRequest;
  /** Null until the user leaves the entry. */
  scrollAnchor: ScrollAnchor | null;
}

export interface SessionHistory {
  /** Oldest first. */
  backStack: SessionEntry[];
  currentEntry: SessionEntry | null;
  /** Nearest first. */
  forwardStack: SessionEntry[];
}

export const EMPTY_HISTORY: SessionHistory = {
  backStack: [],
  currentEntry: null,
  forwardStack: [],
};

export function getEntries({
  backStack,
  currentEntry,
  forwardStack,
}: SessionHistory): SessionEntry[] {
  return currentEntry ? [...backStack, currentEntry, ...forwardStack] : [];
}

export function pushEntry(
  history: SessionHistory,
  entry: SessionEntry,
): SessionHistory {
  const backStack = getEntries({ ...history, forwardStack: [] }).slice(
    -MAX_BACK_ENTRY_COUNT,
  );
  return { backStack, currentEntry: entry, forwardStack: [] };
}

/** Makes `entry` current, in the position of `target`. The two may be the same. */
export function replaceEntry(
  history: SessionHistory,
  target: SessionEntry,
  entry: SessionEntry,
): SessionHistory {
  const entries = getEntries(history);
  const index = entries.indexOf(target);
  return {
    backStack: entries.slice(0, index),
    currentEntry: entry,
    forwardStack: entries.slice(index + 1),
  };
}

export function filterStacks(
  history: SessionHistory,
  shouldKeep: (entry: SessionEntry) => boolean,
): SessionHistory {
  return {
    ...history,
    backStack: history.backStack.filter(shouldKeep),
    forwardStack: history.forwardStack.filter(shouldKeep),
  };
}
