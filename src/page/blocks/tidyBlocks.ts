import type { PageBlock, TextBlock } from '../pageModel';
import { getBlockText } from './blockText';
import type { BlockWriter } from './BlockWriter';
import { resemblesBeacon } from './createImageBlock';

/** A shorter line beside a teaser's heading is its source or date, not its summary. */
const MIN_SUMMARY_LENGTH = 80;

/** Removes repetition that only a style sheet or a large screen makes bearable. */
export function tidyBlocks({ blocks, discardedBlocks }: BlockWriter): void {
  blocks.forEach((block, index) => {
    if (block.kind === 'heading' && block.href !== undefined) {
      const neighbors = [
        ...findSameLinkBlocks(blocks, index, -1, block.href),
        ...findSameLinkBlocks(blocks, index, 1, block.href),
      ];
      for (const neighbor of neighbors) {
        if (getBlockText(neighbor) === getBlockText(block)) {
          discardedBlocks.add(neighbor);
        }
        removeLink(neighbor);
      }
    }
  });
  const lastBlock = blocks.at(-1);
  if (
    blocks.length > 1 &&
    lastBlock?.kind === 'image' &&
    resemblesBeacon(lastBlock)
  ) {
    discardedBlocks.add(lastBlock);
  }
}

/** The paragraphs that link to `href`, going from `headingIndex` in the direction of `step`. */
function findSameLinkBlocks(
  blocks: PageBlock[],
  headingIndex: number,
  step: number,
  href: string,
): TextBlock[] {
  const sameLinkBlocks: TextBlock[] = [];
  for (let index = headingIndex + step; ; index += step) {
    const block = blocks[index];
    if (block?.kind !== 'paragraph' || block.spans[0].href !== href) {
      return sameLinkBlocks;
    }
    sameLinkBlocks.push(block);
  }
}

/** A result then has one touch target, its heading, and its summary reads as text. */
function removeLink(block: TextBlock): void {
  const { href } = block.spans[0];
  const text = getBlockText(block);
  if (text.length < MIN_SUMMARY_LENGTH || !text.includes(' ')) {
    block.kind = 'note';
  }
  delete block.href;
  block.spans
    .filter(span => span.href === href)
    .forEach(span => delete span.href);
}
