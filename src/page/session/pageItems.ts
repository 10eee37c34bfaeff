import type { SelectField } from '../forms/formModel';
import type { PageBlock } from '../pageModel';
import { getVisibleBlocks } from '../visibleBlocks';

export interface OptionContent {
  kind: 'option';
  field: SelectField;
  optionIndex: number;
}

/** One row of the page's list: a block, or an option of the open select field. */
export interface PageItem {
  key: string;
  /** An index into `ParsedPage.blocks`. An option has that of its field. */
  blockIndex: number;
  content: PageBlock | OptionContent;
}

export function createPageItems(
  blocks: readonly PageBlock[],
  expandedSectionIds: ReadonlySet<number>,
  openSelectId: number | null,
): PageItem[] {
  const items: PageItem[] = [];
  let blockIndex = 0;
  for (const block of getVisibleBlocks(blocks, expandedSectionIds)) {
    blockIndex = blocks.indexOf(block, blockIndex);
    items.push({ key: `${blockIndex}`, blockIndex, content: block });
    if (
      block.kind === 'field' &&
      block.field.kind === 'select' &&
      block.field.id === openSelectId
    ) {
      for (const optionIndex of block.field.options.keys()) {
        items.push({
          key: `${blockIndex}.${optionIndex}`,
          blockIndex,
          content: { kind: 'option', field: block.field, optionIndex },
        });
      }
    }
  }
  return items;
}

/** The index of the block's item. A hidden block gives the next item, or else the first. */
export function findItemIndex(
  items: readonly PageItem[],
  blockIndex: number,
): number {
  return Math.max(
    0,
    items.findIndex(item => item.blockIndex >= blockIndex),
  );
}
