import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { GroupedListRef } from '../list/GroupedList';
import type { ListItem, RowItem } from '../list/listItems';
import {
  clampScrollOffset,
  getDropIndex,
  getScrollSpeed,
  type DragLayout,
} from './dragGeometry';

/** A late frame scrolls no further than this one would. */
const MAX_FRAME_DURATION_MS = 100;

export interface Drag<Value> {
  /** The list as it was at the start, so that a sync cannot move rows under the finger. */
  items: ListItem<Value>[];
  item: RowItem<Value>;
  listIndex: number;
  layout: DragLayout;
}

export interface DragControls {
  /** The finger's vertical distance from where the drag started. */
  fingerOffset: SharedValue<number>;
  startDrag(listIndex: number): void;
  endDrag(isCanceled: boolean): void;
}

interface DragReorder<Value> {
  controls: DragControls;
  drag: Drag<Value> | null;
  /** The index in its group at which the dragged row would drop. */
  dropIndex: number;
}

/**
 * The drag's state lives here and not in a row, because scrolling recycles the
 * dragged row's cell.
 */
export function useDragReorder<Value>(
  listRef: GroupedListRef<Value>,
  items: ListItem<Value>[],
  onMove: (value: Value, indexInGroup: number) => void,
): DragReorder<Value> {
  const fingerOffset = useSharedValue(0);
  const [drag, setDrag] = useState<Drag<Value> | null>(null);
  const [dropIndex, setDropIndex] = useState(0);
  // A quick drag can end before the render that follows its start.
  const dragRef = useRef<Drag<Value> | null>(null);
  const scrollDistanceRef = useRef(0);

  const startDrag = useCallback(
    (listIndex: number) => {
      const list = listRef.current;
      const item = items[listIndex];
      const rowLayout = list?.getLayout(listIndex);
      if (!list || !rowLayout || item?.kind !== 'row') {
        return;
      }
      const layout = {
        rowOffset: rowLayout.y + list.getFirstItemOffset(),
        rowHeight: rowLayout.height,
        indexInGroup: item.indexInGroup,
        groupSize: item.groupSize,
        scrollOffset: list.getAbsoluteLastScrollOffset(),
        viewportHeight: list.getWindowSize().height,
      };
      dragRef.current = { items, item, listIndex, layout };
      scrollDistanceRef.current = 0;
      setDrag(dragRef.current);
      setDropIndex(item.indexInGroup);
    },
    [items, listRef],
  );

  const endDrag = useCallback(
    (isCanceled: boolean) => {
      if (dragRef.current !== null && !isCanceled) {
        const { item, layout } = dragRef.current;
        const index = getDropIndex(
          layout,
          fingerOffset.get() + scrollDistanceRef.current,
        );
        if (index !== item.indexInGroup) {
          onMove(item.value, index);
        }
      }
      dragRef.current = null;
      setDrag(null);
    },
    [fingerOffset, onMove],
  );

  // Runs on every frame, because a finger that rests at an edge sends no events.
  useEffect(() => {
    if (drag === null) {
      return undefined;
    }
    const { layout } = drag;
    let previousTime = Date.now();
    let scrollDurationMs = 0;
    let frameId = requestAnimationFrame(trackFinger);

    function trackFinger(): void {
      const time = Date.now();
      const frameDurationMs = Math.min(
        time - previousTime,
        MAX_FRAME_DURATION_MS,
      );
      previousTime = time;

      const fingerDistance = fingerOffset.get();
      const speed = getScrollSpeed(layout, fingerDistance, scrollDurationMs);
      scrollDurationMs = speed === 0 ? 0 : scrollDurationMs + frameDurationMs;
      if (speed !== 0) {
        const offset = clampScrollOffset(
          layout,
          layout.scrollOffset +
            scrollDistanceRef.current +
            speed * frameDurationMs,
        );
        scrollDistanceRef.current = offset - layout.scrollOffset;
        listRef.current?.scrollToOffset({ offset, animated: false });
      }
      setDropIndex(
        getDropIndex(layout, fingerDistance + scrollDistanceRef.current),
      );
      frameId = requestAnimationFrame(trackFinger);
    }

    return () => cancelAnimationFrame(frameId);
  }, [drag, fingerOffset, listRef]);

  const controls = useMemo(
    () => ({ fingerOffset, startDrag, endDrag }),
    [fingerOffset, startDrag, endDrag],
  );
  return { drag, dropIndex, controls };
}
