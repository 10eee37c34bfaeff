import type { ImageBlock, PageBlock, TextBlock } from '../pageModel';
import { getBlockText, hasLink } from './blockText';
import type { BlockWriter } from './BlockWriter';
import { resemblesBeacon } from './createImageBlock';

/** A shorter line beside a teaser's heading is its source or date, not its summary. */
const MIN_SUMMARY_LENGTH = 80;

/** Results show their date as a machine timestamp. */
const ISO_TIME = /(?<=\d{4}-\d\d-\d\d)T[\d:.]+Z?/;
const SEPARATOR_TEXT = /^[•·|/\u200b\ufeff]$/;
/** Responsive pages repeat an image for each layout, with its caption in between. */
const IMAGE_REPEAT_DISTANCE = 3;

/** Removes repetition that only a style sheet or a large screen makes bearable. */
export function removeRepetition(writer: BlockWriter, pageUrl: string): void {
  const { blocks, discardedBlocks } = writer;
  blocks.forEach((block, index) => {
    if (block.kind === 'heading' && isSelfLink(block, pageUrl)) {
      removeLink(block);
    } else if (block.kind === 'heading' && block.href !== undefined) {
      removeRepeatedLinks(writer, index, block.href);
    } else if (block.kind === 'heading' && block.level === 1) {
      discardRepeatedHeadline(writer, index);
    } else if (block.kind === 'image') {
      removeRepeatedImage(writer, index, block);
    } else if (block.kind === 'paragraph' && isSeparator(block)) {
      discardedBlocks.add(block);
    }
  });
}

/** Blogs link a headline to its post, and manuals link each heading to its own anchor. */
function isSelfLink({ href, anchorIds }: TextBlock, pageUrl: string): boolean {
  return (
    href === pageUrl || (anchorIds?.some(id => href === `#${id}`) ?? false)
  );
}

function isSeparator({ spans, href }: TextBlock): boolean {
  return (
    spans.length === 1 &&
    spans[0].text.length === 1 &&
    href === undefined &&
    SEPARATOR_TEXT.test(spans[0].text)
  );
}

function discardRepeatedHeadline(
  { blocks, discardedBlocks }: BlockWriter,
  headlineIndex: number,
): void {
  const nextBlock = blocks[headlineIndex + 1];
  if (
    nextBlock !== undefined &&
    getBlockText(nextBlock) === getBlockText(blocks[headlineIndex])
  ) {
    discardedBlocks.add(nextBlock);
  }
}

function removeRepeatedImage(
  { blocks, discardedBlocks }: BlockWriter,
  index: number,
  image: ImageBlock,
): void {
  const isRepeated = blocks
    .slice(Math.max(0, index - IMAGE_REPEAT_DISTANCE), index)
    .some(
      block =>
        block.kind === 'image' &&
        !discardedBlocks.has(block) &&
        getImageKey(block) === getImageKey(image),
    );
  const nextBlock = blocks[index + 1];
  const isTrailingBeacon =
    index > 0 && nextBlock === undefined && resemblesBeacon(image);
  if (isRepeated || isTrailingBeacon) {
    discardedBlocks.add(image);
  }
  if (
    nextBlock?.kind === 'paragraph' &&
    !hasLink(nextBlock) &&
    getBlockText(nextBlock) === image.caption
  ) {
    image.isCaptionVisible = true;
    discardedBlocks.add(nextBlock);
  }
}

function getImageKey({ source, sourceSet, caption }: ImageBlock): string {
  return source || sourceSet || caption;
}

/** Leaves a result or teaser one touch target, its heading, so that its summary reads as text. */
function removeRepeatedLinks(
  { blocks, discardedBlocks }: BlockWriter,
  headingIndex: number,
  href: string,
): void {
  let laterText = getBlockText(blocks[headingIndex]);
  for (const block of findSameLinkBlocks(blocks, headingIndex, -1, href)) {
    const text = getBlockText(block);
    // For example, a site's name above its address.
    if (laterText.includes(text)) {
      discardedBlocks.add(block);
    }
    laterText = text;
    convertToSummary(block);
  }
  findSameLinkBlocks(blocks, headingIndex, 1, href).forEach(convertToSummary);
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

function convertToSummary(block: TextBlock): void {
  const [{ text }] = block.spans;
  const isAddress = text.includes('/') && !text.trim().includes(' ');
  if (isAddress || getBlockText(block).length < MIN_SUMMARY_LENGTH) {
    block.kind = 'note';
    block.spans.forEach(span => {
      span.text = span.text.replace(ISO_TIME, '');
    });
  }
  removeLink(block);
}

function removeLink(block: TextBlock): void {
  const [{ href }] = block.spans;
  delete block.href;
  block.spans
    .filter(span => span.href === href)
    .forEach(span => delete span.href);
}
