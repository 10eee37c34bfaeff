import type { PageBlock } from '../pageModel';
import { measureBlock } from './blockText';
import type { Container } from './buildState';

const BYLINE_CLASS = /byline|dateline|timestamp|subtext|meta(?:data)?\b/i;
const MAX_BYLINE_BLOCK_COUNT = 3;
const MAX_BYLINE_LENGTH = 120;

/** Turns author, date and score lines into notes, so that they do not outweigh headlines. */
export function convertBylinesToNotes(
  blocks: PageBlock[],
  containers: Container[],
): void {
  for (const { attributes, start, end } of containers) {
    if (
      attributes.class === undefined ||
      end - start > MAX_BYLINE_BLOCK_COUNT ||
      !BYLINE_CLASS.test(attributes.class)
    ) {
      continue;
    }
    for (const block of blocks.slice(start, end)) {
      if (
        block.kind === 'paragraph' &&
        measureBlock(block).textLength <= MAX_BYLINE_LENGTH
      ) {
        block.kind = 'note';
      }
    }
  }
}
