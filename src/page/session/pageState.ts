import type { FormEdits } from '../forms/formModel';
import type { ParsedPage } from '../pageModel';
import { findAnchorBlock } from '../visibleBlocks';

export interface ImageSize {
  width: number;
  height: number;
}

/** What changed in a document since it loaded. */
export interface PageState {
  expandedSectionIds: ReadonlySet<number>;
  formEdits: FormEdits;
  /** The natural size of each loaded image by URL, which fixes the layout on return. */
  imageSizes: Readonly<Record<string, ImageSize | undefined>>;
}

/** Relative to a block, because a virtualized list only estimates absolute offsets. */
export interface ScrollAnchor {
  /** An index into `ParsedPage.blocks`. */
  blockIndex: number;
  /** From the top of that block to the top of the viewport, in dp. */
  offset: number;
}

export interface PageViewState {
  pageState: PageState;
  /** Null is the top of the page. */
  scrollAnchor: ScrollAnchor | null;
}

export const INITIAL_PAGE_STATE: PageState = {
  expandedSectionIds: new Set(),
  formEdits: {},
  imageSizes: {},
};

export function setSectionExpanded(
  state: PageState,
  sectionId: number,
  isExpanded: boolean,
): PageState {
  const expandedSectionIds = new Set(state.expandedSectionIds);
  if (isExpanded) {
    expandedSectionIds.add(sectionId);
  } else {
    expandedSectionIds.delete(sectionId);
  }
  return { ...state, expandedSectionIds };
}

/** Scrolls to `fragment` and expands its section, or to the top without such an anchor. */
export function revealFragment(
  page: ParsedPage,
  pageState: PageState,
  fragment: string | null,
): PageViewState {
  const block =
    fragment === null ? null : findAnchorBlock(page.blocks, fragment);
  if (block === null) {
    return { pageState, scrollAnchor: null };
  }
  return {
    pageState:
      block.sectionId === undefined
        ? pageState
        : setSectionExpanded(pageState, block.sectionId, true),
    scrollAnchor: { blockIndex: page.blocks.indexOf(block), offset: 0 },
  };
}
