import { getBlockText, hasLink } from '../blocks/blockText';
import type { BlockWriter } from '../blocks/BlockWriter';
import type { PageBlock, ParagraphBlock } from '../pageModel';
import type { Section } from './outline';

const LINK_SEPARATOR = /^[\s|·•/,›»>–-]*$/;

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
  let lastRowId: number | null = null;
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
    if (section === undefined || index < section.start) {
      result.push(block);
      return;
    }
    const isFirstInSection = lastRowId !== sectionId;
    // The row of a `<details>` shows its summary, which would otherwise appear twice.
    const isSummary =
      isFirstInSection &&
      section.label === getBlockText(block) &&
      !hasLink(block);
    if (isFirstInSection) {
      lastRowId = sectionId;
      result.push({
        kind: 'section',
        id: sectionId,
        role: section.role,
        label: section.label,
      });
    }
    if (isSummary) {
      inheritedAnchorIds = block.anchorIds ?? [];
    } else {
      block.sectionId = sectionId;
      splitLinkRow(block).forEach(part => result.push(part));
    }
  });
  return result;
}

/** Gives each link of a one-line menu a block, and with it a full-width touch target. */
function splitLinkRow(block: PageBlock): PageBlock[] {
  if (
    block.kind !== 'paragraph' ||
    block.href !== undefined ||
    !block.spans.every(
      span => span.href !== undefined || LINK_SEPARATOR.test(span.text),
    )
  ) {
    return [block];
  }
  const { anchorIds, marker, ...format } = block;
  const linkBlocks: ParagraphBlock[] = [];
  for (const span of block.spans) {
    const lastBlock = linkBlocks.at(-1);
    if (lastBlock !== undefined && lastBlock.href === span.href) {
      lastBlock.spans.push(span);
    } else if (span.href !== undefined) {
      linkBlocks.push({ ...format, spans: [span], href: span.href });
    }
  }
  const [firstBlock = block, ...otherBlocks] = linkBlocks;
  return [{ ...firstBlock, anchorIds, marker }, ...otherBlocks];
}
