import { getBlockText } from '../blocks/blockText';
import { isMostlyLinks, type MarkedOutline } from './outline';

const MIN_ARTICLE_LENGTH = 500;
const MIN_DECLARED_ARTICLE_LENGTH = 200;
/** Shorter blocks are labels, dates and counts. */
const MIN_SENTENCE_LENGTH = 25;
const MAX_PLACEHOLDER_LENGTH = 60;
const MAX_NOTICE_LENGTH = 500;
const PLACEHOLDER = /^$|\bloading\b|please wait|just a moment/i;
const SCRIPT_NOTICE = /javascript|enable js\b/i;

/**
 * An article is a long run of sentences. A results or front page has sentences
 * too, but a link interrupts them after every summary.
 */
export function hasArticle(
  { sizes, isChrome, containers }: MarkedOutline,
  isDeclaredArticle: boolean,
): boolean {
  const hasOneArticleElement =
    containers.filter(({ name }) => name === 'article').length === 1;
  const minRunLength =
    isDeclaredArticle || hasOneArticleElement
      ? MIN_DECLARED_ARTICLE_LENGTH
      : MIN_ARTICLE_LENGTH;
  let runLength = 0;
  return sizes.some((size, index) => {
    if (isChrome[index]) {
      return false;
    }
    if (isMostlyLinks(size)) {
      runLength = 0;
    } else if (size.textLength >= MIN_SENTENCE_LENGTH) {
      runLength += size.textLength;
    }
    return runLength >= minRunLength;
  });
}

/** Whether the content is absent, a loading message or a request to enable scripts. */
export function isNearlyEmpty({ blocks, isChrome }: MarkedOutline): boolean {
  let text = '';
  let hasImageOrField = false;
  for (
    let index = 0;
    index < blocks.length && text.length <= MAX_NOTICE_LENGTH;
    index++
  ) {
    const block = blocks[index];
    if (!isChrome[index]) {
      text += getBlockText(block);
      hasImageOrField ||= block.kind === 'image' || block.kind === 'field';
    }
  }
  return (
    (text.length <= MAX_NOTICE_LENGTH && SCRIPT_NOTICE.test(text)) ||
    (text.length <= MAX_PLACEHOLDER_LENGTH &&
      !hasImageOrField &&
      PLACEHOLDER.test(text))
  );
}
