import type { ImageBlock, PageBlock } from '../pageModel';
import { hasLink, joinBlockText } from './blockText';
import type { BlockWriter } from './BlockWriter';

/** A longer element that is named like a caption is a wrapper around other content. */
const MAX_CAPTION_BLOCK_COUNT = 6;
const MAX_CAPTION_LENGTH = 600;

/** Treats the blocks from `start` on as the caption of the image before or among them. */
export function attachCaption(
  { blocks, discardedBlocks }: BlockWriter,
  start: number,
  isFigureCaption: boolean,
): void {
  if (blocks.length - start > MAX_CAPTION_BLOCK_COUNT) {
    return;
  }
  const captionBlocks = blocks
    .slice(start)
    .filter(block => block.kind === 'paragraph' && !discardedBlocks.has(block));
  const caption = joinBlockText(captionBlocks);
  if (caption === '' || caption.length > MAX_CAPTION_LENGTH) {
    return;
  }
  const image = findCaptionedImage(blocks, start, discardedBlocks);
  if (image === null && !isFigureCaption) {
    // Pages also give the name to a result's summary.
    return;
  }
  // A caption with a link stays a block of its own, since it may be a headline.
  if (image === null || captionBlocks.some(hasLink)) {
    captionBlocks.forEach(block => Object.assign(block, { kind: 'note' }));
  } else {
    appendCaption(image, caption);
    captionBlocks.forEach(block => discardedBlocks.add(block));
  }
}

export function appendCaption(image: ImageBlock, caption: string): void {
  if (!image.isCaptionVisible) {
    image.caption = caption;
    image.isCaptionVisible = true;
  } else if (!image.caption.includes(caption)) {
    image.caption += ` ${caption}`;
  }
}

function findCaptionedImage(
  blocks: PageBlock[],
  start: number,
  discardedBlocks: Set<PageBlock>,
): ImageBlock | null {
  const earliestIndex = Math.max(0, start - MAX_CAPTION_BLOCK_COUNT);
  for (let index = blocks.length - 1; index >= earliestIndex; index--) {
    const block = blocks[index];
    if (discardedBlocks.has(block)) {
      continue;
    }
    if (block.kind === 'image') {
      return block;
    }
    if (index < start) {
      break;
    }
  }
  return null;
}
