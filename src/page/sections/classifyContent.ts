import { getBlockText } from '../blocks/blockText';
import { isMostlyLinks, isProse, type MarkedOutline } from './outline';

const MIN_RUN_LENGTH = 500;
const MIN_PROSE_RUNS_LENGTH = 450;
const MIN_DECLARED_ARTICLE_LENGTH = 200;
/** Shorter blocks are labels, dates and counts. */
const MIN_SENTENCE_LENGTH = 25;
const MAX_PLACEHOLDER_LENGTH = 60;
const MAX_NOTICE_LENGTH = 500;
const PLACEHOLDER = /^$|\bloading\b|please wait|just a moment/i;
const SCRIPT_NOTICE = /javascript|enable js\b/i;

/** The text between two blocks that are mostly links. */
interface TextRun {
  textLength: number;
  proseBlockCount: number;
}

/**
 * An article has long runs of text. A results or front page has text too, but
 * a link interrupts it after every summary.
 */
export function hasArticle(
  outline: MarkedOutline,
  isDeclaredArticle: boolean,
): boolean {
  const runs = findTextRuns(outline);
  const articleElementCount = outline.containers.filter(
    ({ name }) => name === 'article',
  ).length;
  if (isDeclaredArticle) {
    return sumTextLength(runs) >= MIN_DECLARED_ARTICLE_LENGTH;
  }
  const minRunLength =
    articleElementCount === 1 ? MIN_DECLARED_ARTICLE_LENGTH : MIN_RUN_LENGTH;
  return (
    runs.some(run => run.textLength >= minRunLength) ||
    sumTextLength(runs.filter(run => run.proseBlockCount > 1)) >=
      MIN_PROSE_RUNS_LENGTH
  );
}

function findTextRuns({ blocks, sizes, isChrome }: MarkedOutline): TextRun[] {
  let run: TextRun = { textLength: 0, proseBlockCount: 0 };
  const runs = [run];
  sizes.forEach((size, index) => {
    const { kind } = blocks[index];
    if (isChrome[index] || kind === 'note' || kind === 'tableRow') {
      return;
    }
    if (!isMostlyLinks(size)) {
      run.textLength +=
        size.textLength >= MIN_SENTENCE_LENGTH ? size.textLength : 0;
      run.proseBlockCount += isProse(size) ? 1 : 0;
    } else if (run.textLength > 0) {
      run = { textLength: 0, proseBlockCount: 0 };
      runs.push(run);
    }
  });
  return runs;
}

function sumTextLength(runs: TextRun[]): number {
  return runs.reduce((sum, run) => sum + run.textLength, 0);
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
