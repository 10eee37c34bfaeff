/** The distance from a list's edge within which a dragged row scrolls it. */
const SCROLL_ZONE_HEIGHT = 56;
/** In dp per millisecond, at the list's edge. */
const BASE_SCROLL_SPEED = 0.5;
const SPEED_DOUBLING_MS = 1000;
const MAX_SPEED_FACTOR = 32;

/** The list when a drag starts. Offsets are in dp from the top of its content. */
export interface DragLayout {
  rowOffset: number;
  rowHeight: number;
  indexInGroup: number;
  groupSize: number;
  scrollOffset: number;
  viewportHeight: number;
}

/** The index in its group at which the row drops, after moving `distance` through the content. */
export function getDropIndex(layout: DragLayout, distance: number): number {
  const index = layout.indexInGroup + Math.round(distance / layout.rowHeight);
  return clamp(index, 0, layout.groupSize - 1);
}

/**
 * The scroll speed in dp per millisecond. Only the edge that the finger has
 * moved toward scrolls. The speed grows with `scrollDurationMs`, to cross long lists.
 */
export function getScrollSpeed(
  layout: DragLayout,
  fingerDistance: number,
  scrollDurationMs: number,
): number {
  const rowTop = layout.rowOffset - layout.scrollOffset + fingerDistance;
  const edgeDistance =
    fingerDistance < 0
      ? rowTop
      : layout.viewportHeight - rowTop - layout.rowHeight;
  const zoneFraction = clamp(1 - edgeDistance / SCROLL_ZONE_HEIGHT, 0, 1);
  const speedFactor = Math.min(
    2 ** (scrollDurationMs / SPEED_DOUBLING_MS),
    MAX_SPEED_FACTOR,
  );
  return (
    Math.sign(fingerDistance) * zoneFraction * BASE_SCROLL_SPEED * speedFactor
  );
}

/** Stops the scrolling once an end of the row's group is in view. */
export function clampScrollOffset(
  layout: DragLayout,
  scrollOffset: number,
): number {
  const groupTop = layout.rowOffset - layout.indexInGroup * layout.rowHeight;
  const groupBottom = groupTop + layout.groupSize * layout.rowHeight;
  const minOffset = Math.max(groupTop - SCROLL_ZONE_HEIGHT, 0);
  const maxOffset = groupBottom + SCROLL_ZONE_HEIGHT - layout.viewportHeight;
  return clamp(
    scrollOffset,
    Math.min(minOffset, layout.scrollOffset),
    Math.max(maxOffset, layout.scrollOffset),
  );
}

/**
 * The number of rows by which a row moves to make room: -1, 0 or 1. Both
 * indices are relative to where the dragged row started.
 */
export function getRowShift(rowIndex: number, dropIndex: number): number {
  if (rowIndex > 0 && rowIndex <= dropIndex) {
    return -1;
  }
  return rowIndex < 0 && rowIndex >= dropIndex ? 1 : 0;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
