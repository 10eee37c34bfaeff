import type { PageBlock } from './pageModel';

export function getVisibleBlocks(
  blocks: readonly PageBlock[],
  expandedSectionIds: ReadonlySet<number>,
): PageBlock[] {
  return blocks.filter(
    ({ sectionId }) =>
      sectionId === undefined || expandedSectionIds.has(sectionId),
  );
}

/**
 * The block that `fragment` (without `#`, percent-encoded or not) scrolls to.
 * It may lie in a collapsed section. Null when the page has no such anchor.
 */
export function findAnchorBlock(
  blocks: readonly PageBlock[],
  fragment: string,
): PageBlock | null {
  const decodedFragment = decodeFragment(fragment);
  const anchorBlock = blocks.find(({ anchorIds }) =>
    anchorIds?.some(id => id === fragment || id === decodedFragment),
  );
  const isTopOfPage = fragment === '' || fragment.toLowerCase() === 'top';
  return anchorBlock ?? (isTopOfPage ? blocks[0] : null) ?? null;
}

function decodeFragment(fragment: string): string {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return fragment;
  }
}
