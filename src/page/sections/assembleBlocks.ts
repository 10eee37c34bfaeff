import type { BlockWriter } from '../blocks/BlockWriter';
import type { PageBlock } from '../pageModel';
import type { Section } from './outline';

/**
 * Builds the page's final list: leaves out discarded blocks and puts a row
 * before each of `sections`, which must be ordered and must not overlap.
 */
export function assembleBlocks(
  { blocks, discardedBlocks }: BlockWriter,
  sections: Section[],
): PageBlock[] {
  const result: PageBlock[] = [];
  let sectionId = 0;
  let inheritedAnchorIds: string[] = [];
  blocks.forEach((block, index) => {
    if (index === sections[sectionId]?.end) {
      sectionId++;
    }
    const isRedundantRule =
      block.kind === 'rule' && (result.at(-1)?.kind ?? 'rule') === 'rule';
    if (isRedundantRule || discardedBlocks.has(block)) {
      block.anchorIds?.forEach(id => inheritedAnchorIds.push(id));
      return;
    }
    if (inheritedAnchorIds.length > 0) {
      block.anchorIds = inheritedAnchorIds.concat(block.anchorIds ?? []);
      inheritedAnchorIds = [];
    }
    const section = sections[sectionId];
    if (section !== undefined && index >= section.start) {
      if (result.at(-1)?.sectionId !== sectionId) {
        result.push({
          kind: 'section',
          id: sectionId,
          role: section.role,
          label: section.label,
        });
      }
      block.sectionId = sectionId;
    }
    result.push(block);
  });
  return result;
}
