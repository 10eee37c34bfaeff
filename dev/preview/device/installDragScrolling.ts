const TOUCH_SLOP = 10;

type Axis = 'x' | 'y';

interface Drag {
  start: PointerEvent;
  /** Undefined until the pointer has moved beyond `TOUCH_SLOP`. */
  scrollTo?: (event: PointerEvent) => void;
}

/**
 * Scrolls by dragging, with a finger or a mouse, and suppresses the click that
 * ends a drag. The browser's own touch scrolling is off, because it cannot
 * share a touch with gesture-handler as a device does.
 */
export function installDragScrolling(): void {
  let drag: Drag | null = null;

  function startDrag(event: PointerEvent): void {
    drag = { start: event };
  }

  function continueDrag(event: PointerEvent): void {
    if (drag === null || event.buttons === 0) {
      return;
    }
    const distanceX = Math.abs(event.x - drag.start.x);
    const distanceY = Math.abs(event.y - drag.start.y);
    if (Math.max(distanceX, distanceY) > TOUCH_SLOP) {
      drag.scrollTo ??= beginScroll(
        drag.start,
        distanceX > distanceY ? 'x' : 'y',
      );
    }
    drag.scrollTo?.(event);
  }

  function suppressClickUnlessTap(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (drag !== null && event.detail > 0 && !isTap(drag, event)) {
      event.stopPropagation();
    }
  }

  // Chromium ignores a tap during a fling, even one that scrolls nothing.
  function preventFling(event: TouchEvent): void {
    if (drag?.scrollTo !== undefined && event.cancelable) {
      event.preventDefault();
    }
  }

  window.addEventListener('touchmove', preventFling, {
    capture: true,
    passive: false,
  });
  window.addEventListener('pointerdown', startDrag, { capture: true });
  window.addEventListener('pointermove', continueDrag, { capture: true });
  window.addEventListener('click', suppressClickUnlessTap, { capture: true });
}

/** A device delivers no touch to a view that appeared under the finger. */
function isTap({ start, scrollTo }: Drag, click: MouseEvent): boolean {
  const clickedNode = click.target as Node;
  const touchedNode = start.target as Node;
  return (
    scrollTo === undefined &&
    (clickedNode.contains(touchedNode) || touchedNode.contains(clickedNode))
  );
}

function beginScroll(start: PointerEvent, axis: Axis): Drag['scrollTo'] {
  const target = start.target as Element;
  const scrollView = findScrollView(target, axis);
  if (scrollView === null || isInDragHandle(target, scrollView)) {
    return () => {};
  }
  // A scroll cancels the gestures under the pointer.
  const { pointerId, pointerType } = start;
  target.dispatchEvent(
    new PointerEvent('pointercancel', {
      bubbles: true,
      pointerId,
      pointerType,
    }),
  );
  const property = axis === 'x' ? 'scrollLeft' : 'scrollTop';
  const startOffset = scrollView[property];
  return event => {
    scrollView[property] = startOffset + start[axis] - event[axis];
  };
}

function findScrollView(element: Element | null, axis: Axis): Element | null {
  if (element === null) {
    return null;
  }
  const { overflowX, overflowY } = getComputedStyle(element);
  const isScrollable =
    axis === 'x'
      ? /auto|scroll/.test(overflowX) &&
        element.scrollWidth > element.clientWidth
      : /auto|scroll/.test(overflowY) &&
        element.scrollHeight > element.clientHeight;
  return isScrollable ? element : findScrollView(element.parentElement, axis);
}

/** A drag handle is a gesture detector under half as wide as its scroll view. */
function isInDragHandle(target: Element, scrollView: Element): boolean {
  const detector = target.closest('[style*="touch-action"]');
  if (detector === null || !scrollView.contains(detector)) {
    return false;
  }
  // A detector with `display: contents` has no width of its own.
  const width = detector.clientWidth || detector.children[0].clientWidth;
  return width < scrollView.clientWidth / 2;
}
