import type { PrefixIndex, SiteIndex, WordIndex } from './completionIndex';

const MAX_COMPLETION_COUNT = 3;

export interface Completion {
  label: string;
  /** The field's whole text after a tap on the completion. */
  text: string;
}

/** A null index is not built yet, or does not apply to the field. */
export interface CompletionIndexes {
  siteIndex: SiteIndex | null;
  wordIndex: WordIndex | null;
}

const ADDRESS_PREFIX = /^(https?:\/\/)?(www\.)?/i;
const MIN_WORD_PREFIX_LENGTH = 2;

export function getCompletions(
  text: string,
  { siteIndex, wordIndex }: CompletionIndexes,
): Completion[] {
  const sites =
    siteIndex === null ? [] : getSiteCompletions(text.trimStart(), siteIndex);
  if (wordIndex === null || sites.length === MAX_COMPLETION_COUNT) {
    return sites;
  }
  const words = getWordCompletions(text, wordIndex).filter(
    word => !sites.some(site => site.label === word.label),
  );
  return [...sites, ...words].slice(0, MAX_COMPLETION_COUNT);
}

function getSiteCompletions(text: string, siteIndex: SiteIndex): Completion[] {
  const prefix = text.replace(ADDRESS_PREFIX, '').toLowerCase();
  const isAddress = prefix.length < text.length;
  const typedScheme = ADDRESS_PREFIX.exec(text)?.[1];
  return findMatches(
    siteIndex,
    prefix,
    ({ key, isSearch, minPrefixLength }) =>
      key.startsWith(prefix) &&
      key !== prefix &&
      prefix.length >= minPrefixLength &&
      !(isAddress && isSearch),
  ).map(candidate => ({
    label: candidate.label,
    text: typedScheme
      ? typedScheme + candidate.text.replace(/^http:\/\//, '')
      : candidate.text,
  }));
}

function getWordCompletions(text: string, wordIndex: WordIndex): Completion[] {
  const wordStartIndex = text.lastIndexOf(' ') + 1;
  const typedWord = text.slice(wordStartIndex);
  if (typedWord.length < MIN_WORD_PREFIX_LENGTH) {
    return [];
  }
  const prefix = typedWord.toLowerCase();
  // The first word may still become a domain, so it gets no space.
  const separator = wordStartIndex > 0 ? ' ' : '';
  return findMatches(
    wordIndex,
    prefix,
    word => word.startsWith(prefix) && word !== prefix,
  ).map(word => {
    const suffix = word.slice(prefix.length);
    return { label: typedWord + suffix, text: text + suffix + separator };
  });
}

function findMatches<Candidate>(
  index: PrefixIndex<Candidate>,
  prefix: string,
  isMatch: (candidate: Candidate) => boolean,
): Candidate[] {
  const matches: Candidate[] = [];
  for (const candidate of index.get(prefix[0]) ?? []) {
    if (isMatch(candidate)) {
      matches.push(candidate);
    }
    if (matches.length === MAX_COMPLETION_COUNT) {
      break;
    }
  }
  return matches;
}
