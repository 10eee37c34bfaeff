import type { Span } from '../pageModel';

/** Each pattern matches the last character before a tag and the first two after it. */
const AFTER_PUNCTUATION = /^[.:,!?)][A-Z][a-z ]/;
const BEFORE_CAPITAL = /^[a-z\d][A-Z][a-z]/;
const BEFORE_NUMBER = /^[a-z]\d|^[a-z\d][$€£¥]\d/;

/**
 * Whether `text`, which a tag but no white space separates from `previousSpan`,
 * relies on a style sheet for its space, as in `<span>May 5</span><span>Updated</span>`.
 */
export function startsNewPhrase(
  previousSpan: Span,
  text: string,
  style: Omit<Span, 'text'>,
): boolean {
  if (style.isCode || previousSpan.isSmall) {
    return false;
  }
  const boundaryText = previousSpan.text.slice(-1) + text.slice(0, 2);
  // A results page emphasizes the query inside a word, as in `<b>Java</b>Script`.
  const isEmphasisBoundary =
    previousSpan.isBold !== style.isBold ||
    previousSpan.isItalic !== style.isItalic;
  return (
    AFTER_PUNCTUATION.test(boundaryText) ||
    (!isEmphasisBoundary &&
      (BEFORE_CAPITAL.test(boundaryText) ||
        (!style.isSmall && BEFORE_NUMBER.test(boundaryText))))
  );
}
