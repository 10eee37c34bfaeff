import type { SiteCandidate, SiteIndex, WordIndex } from './completionIndex';

export const MAX_COMPLETION_COUNT = 3;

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
  return findSites(siteIndex, prefix, isAddress).map(candidate => ({
    label: candidate.label,
    text: typedScheme
      ? typedScheme + candidate.text.replace(/^http:\/\//, '')
      : candidate.text,
  }));
}

/** Replays the typing of `prefix`, to learn which sites the user has passed over. */
function findSites(
  siteIndex: SiteIndex,
  prefix: string,
  isAddress: boolean,
): SiteCandidate[] {
  const offeredSites = new Set<SiteCandidate>();
  let candidates = siteIndex.get(prefix[0]) ?? [];
  let sites: SiteCandidate[] = [];
  for (let length = 1; length <= prefix.length; length++) {
    candidates = candidates.filter(
      ({ key }) => key[length - 1] === prefix[length - 1],
    );
    const matches = candidates.filter(
      ({ key, isSearch, minPrefixLength }) =>
        key.length > length &&
        length >= minPrefixLength &&
        !(isAddress && isSearch),
    );
    sites = selectSites(matches, offeredSites);
    sites.forEach(site => offeredSites.add(site));
  }
  return sites;
}

/**
 * The user's own sites and the best bundled domain keep their rank. Another
 * bundled domain that was already offered yields to those that were not.
 */
function selectSites(
  matches: SiteCandidate[],
  offeredSites: Set<SiteCandidate>,
): SiteCandidate[] {
  const bestMatches = matches.slice(0, MAX_COMPLETION_COUNT);
  const bestBundledIndex = bestMatches.findIndex(site => site.isBundled);
  if (bestBundledIndex === -1) {
    return bestMatches;
  }
  const otherDomains = matches.slice(bestBundledIndex + 1);
  return [
    ...matches.slice(0, bestBundledIndex + 1),
    ...otherDomains.filter(site => !offeredSites.has(site)),
    ...otherDomains.filter(site => offeredSites.has(site)),
  ].slice(0, MAX_COMPLETION_COUNT);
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
  return findWords(wordIndex, prefix).map(word => {
    const suffix = word.slice(prefix.length);
    return { label: typedWord + suffix, text: text + suffix + separator };
  });
}

function findWords(wordIndex: WordIndex, prefix: string): string[] {
  const words: string[] = [];
  for (const word of wordIndex.get(prefix[0]) ?? []) {
    if (word.startsWith(prefix) && word !== prefix) {
      words.push(word);
    }
    if (words.length === MAX_COMPLETION_COUNT) {
      break;
    }
  }
  return words;
}
