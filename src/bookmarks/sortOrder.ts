import { getAutomaticEditTime } from '../store/versioning';
import type { Bookmark } from './bookmarksSlice';

/** Allows 20 insertions at one index before a renumbering. */
export const SORT_ORDER_GAP = 2 ** 20;
/** Smaller than the usual gap, so that a renumbering ends after a few records. */
const RENUMBERED_GAP = 2 ** 16;

export interface Insertion {
  sortOrder: number;
  /** The following bookmarks that had to move, when the gap was exhausted. */
  renumberedBookmarks: Bookmark[];
}

export function getNextSortOrder(bookmarks: readonly Bookmark[]): number {
  const highestSortOrder = bookmarks.reduce(
    (highest, { sortOrder }) => Math.max(highest, sortOrder),
    0,
  );
  return highestSortOrder + SORT_ORDER_GAP;
}

/** Finds the `sortOrder` that puts a bookmark at `index` of the sorted `siblings`. */
export function planInsertion(
  siblings: readonly Bookmark[],
  index: number,
): Insertion {
  if (index >= siblings.length) {
    return { sortOrder: getNextSortOrder(siblings), renumberedBookmarks: [] };
  }
  if (index <= 0) {
    const sortOrder = siblings[0].sortOrder - SORT_ORDER_GAP;
    return { sortOrder, renumberedBookmarks: [] };
  }
  const previousOrder = siblings[index - 1].sortOrder;
  const gap = siblings[index].sortOrder - previousOrder;
  if (gap >= 2) {
    const sortOrder = previousOrder + Math.floor(gap / 2);
    return { sortOrder, renumberedBookmarks: [] };
  }
  const sortOrder = previousOrder + RENUMBERED_GAP;
  return {
    sortOrder,
    renumberedBookmarks: renumberAbove(sortOrder, siblings.slice(index)),
  };
}

function renumberAbove(lowerBound: number, bookmarks: Bookmark[]): Bookmark[] {
  const renumberedBookmarks: Bookmark[] = [];
  let sortOrder = lowerBound;
  for (const bookmark of bookmarks) {
    sortOrder += RENUMBERED_GAP;
    if (bookmark.sortOrder >= sortOrder) {
      break;
    }
    const updatedAt = getAutomaticEditTime(bookmark);
    renumberedBookmarks.push({ ...bookmark, sortOrder, updatedAt });
  }
  return renumberedBookmarks;
}
