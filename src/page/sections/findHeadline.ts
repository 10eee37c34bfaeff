import { getBlockText } from '../blocks/blockText';
import type { PageBlock } from '../pageModel';
import type { PageOutline } from './outline';

const MIN_TITLE_SHARE = 0.3;
const MIN_SHARED_WORD_SHARE = 0.6;
const MAX_HEADLINE_LENGTH = 250;
/** A shorter link or paragraph that matches the title is the site's name. */
const MIN_UNMARKED_LENGTH = 20;
/** How strongly each kind of evidence marks a headline. A matching h1 or h2 adds its title share. */
const SCORES = {
  matchingParagraph: 0.5,
  unrelatedH1: 0.6,
  matchingSubheading: 0.75,
  matchingH2: 0.5,
  matchingH1: 0.75,
};
const WORD_SEPARATOR = /[\s!-/:-@[-`{-~\u2010-\u2027«»]+/;

/** The index of the block that best repeats the page's title, or -1. */
export function findHeadline({ title, blocks, sizes }: PageOutline): number {
  const titleWords = new Set(splitWords(title));
  let headlineIndex = -1;
  let bestScore = 0;
  blocks.forEach((block, index) => {
    const { textLength } = sizes[index];
    if (textLength === 0 || textLength > MAX_HEADLINE_LENGTH) {
      return;
    }
    const score = scoreHeadline(block, textLength, title, titleWords);
    if (score > bestScore) {
      bestScore = score;
      headlineIndex = index;
    }
  });
  return headlineIndex;
}

function scoreHeadline(
  block: PageBlock,
  textLength: number,
  title: string,
  titleWords: Set<string>,
): number {
  const isLong = textLength >= MIN_UNMARKED_LENGTH;
  if (block.kind === 'paragraph') {
    return isLong &&
      block.spans[0].text.length <= title.length &&
      block.href === undefined &&
      title.startsWith(getBlockText(block))
      ? SCORES.matchingParagraph
      : 0;
  }
  if (block.kind !== 'heading' || (block.href !== undefined && !isLong)) {
    return 0;
  }
  const text = getBlockText(block);
  if (block.level > 2) {
    return isLong && title.startsWith(text) ? SCORES.matchingSubheading : 0;
  }
  const share = getTitleShare(text, title, titleWords);
  if (share === 0) {
    // Many sites write a different title for search engines.
    return block.level === 1 && isLong && block.href === undefined
      ? SCORES.unrelatedH1
      : 0;
  }
  return share + (block.level === 1 ? SCORES.matchingH1 : SCORES.matchingH2);
}

/** The share of `title` that `text` repeats, or 0 when they are unrelated. */
function getTitleShare(
  text: string,
  title: string,
  titleWords: Set<string>,
): number {
  if (title.startsWith(text)) {
    return Math.max(text.length / title.length, MIN_TITLE_SHARE);
  }
  const words = splitWords(text);
  const sharedCount = words.filter(word => titleWords.has(word)).length;
  const share = Math.min(1, sharedCount / titleWords.size);
  return sharedCount >= words.length * MIN_SHARED_WORD_SHARE &&
    share >= MIN_TITLE_SHARE
    ? share
    : 0;
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter(word => word !== '');
}
