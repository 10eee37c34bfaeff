import { getBlockText } from '../blocks/blockText';
import type { ImageBlock, PageBlock, ParsedPage } from '../pageModel';

/** The lead image is among this many blocks after the headline. */
const MAX_LEAD_DISTANCE = 8;
/** A narrower image there is the author's portrait. */
const MIN_LEAD_WIDTH = 250;

/** The picture under the headline usually lies outside the element that holds the text. */
export function addLeadImage(
  articleBlocks: PageBlock[],
  page: ParsedPage,
): PageBlock[] {
  if (
    articleBlocks
      .slice(0, MAX_LEAD_DISTANCE)
      .some(block => block.kind === 'image')
  ) {
    return articleBlocks;
  }
  const visibleBlocks = page.blocks.filter(
    block => block.sectionId === undefined,
  );
  const headlineIndex = visibleBlocks.findIndex(
    block => getBlockText(block) === page.headline,
  );
  const leadImage = visibleBlocks
    .slice(headlineIndex + 1, headlineIndex + 1 + MAX_LEAD_DISTANCE)
    .find(isLeadImage);
  const isRepeated = articleBlocks.some(
    block => block.kind === 'image' && block.source === leadImage?.source,
  );
  return headlineIndex === -1 || leadImage === undefined || isRepeated
    ? articleBlocks
    : [leadImage, ...articleBlocks];
}

function isLeadImage(block: PageBlock): block is ImageBlock {
  return (
    block.kind === 'image' &&
    block.href === undefined &&
    (block.width === undefined
      ? block.isCaptionVisible
      : block.width >= MIN_LEAD_WIDTH)
  );
}
