import {
  findNearestKey,
  getDistance,
  getDistanceToBounds,
  type Point,
} from './bounds';
import { getPrecedingText, insertText, replaceText } from './editorState';
import type { Key, KeyboardGeometry, VariantPanel } from './keyboardGeometry';
import type { KeyboardStore } from './keyboardStore';
import { letterModelTask } from './letterModel';
import { resolveKey } from './resolveKey';

const LONG_PRESS_DURATION_MS = 500;
export const CLEAR_HOLD_DURATION_MS = 2000;

/** A fingertip rolls by up to this many dp during a tap. */
const TOUCH_SLOP = 10;
/** As a fraction of the screen's width: more than three keys, so no slide to a neighbour. */
const BACK_SWIPE_DISTANCE = 0.35;

/** Receives the pointers of the key area, in screen coordinates. */
export interface TouchTracker {
  handleDown(pointerId: number, point: Point): void;
  handleMove(pointerId: number, point: Point): void;
  handleUp(pointerId: number): void;
  cancelTouch(): void;
}

interface TouchTrackerOptions {
  store: KeyboardStore;
  geometry: KeyboardGeometry;
  haptics: { playTick(): void };
  onBackSwipe(): void;
}

interface Touch {
  pointerId: number;
  startPoint: Point;
  isSliding: boolean;
  isBackSwipe: boolean;
}

/** Turns taps, holds and slides into edits of `store`. */
export function createTouchTracker({
  store,
  geometry,
  haptics,
  onBackSwipe,
}: TouchTrackerOptions): TouchTracker {
  let touch: Touch | null = null;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function getKeys(): Key[] {
    return geometry.keysByMode[store.getState().editor.mode];
  }

  function findTappedKey(point: Point): Key {
    const { editor } = store.getState();
    const isCorrectionEnabled =
      letterModelTask.getResult() !== null &&
      !editor.isPassword &&
      // The deleted letter may have been a wrong correction.
      editor.lastKeyPress?.type !== 'backspace';
    return isCorrectionEnabled
      ? resolveKey(getKeys(), point, getPrecedingText(editor))
      : findNearestKey(getKeys(), point);
  }

  function setPressedKey(key: Key | null) {
    clearTimeout(holdTimer);
    store.setState({ pressedKey: key });
    if (key?.type === 'backspace') {
      holdTimer = setTimeout(clearText, CLEAR_HOLD_DURATION_MS);
    } else if (key?.type === 'character') {
      holdTimer = setTimeout(() => openVariants(key), LONG_PRESS_DURATION_MS);
    }
  }

  function clearText() {
    cancelTouch();
    store.edit(editor => replaceText(editor, ''));
    haptics.playTick();
  }

  function openVariants(key: Key) {
    if (store.openVariants(key, geometry)) {
      haptics.playTick();
    }
  }

  function highlightVariant(panel: VariantPanel, point: Point) {
    const cell = findNearestKey(panel.cells, point);
    const isOnCell = getDistanceToBounds(cell, point) <= TOUCH_SLOP;
    const highlightedVariant = isOnCell ? cell.value : null;
    if (highlightedVariant !== store.getState().highlightedVariant) {
      store.setState({ highlightedVariant });
    }
  }

  /** A slide is deliberate, so it gets no correction. It never deletes. */
  function slideToKey(point: Point) {
    const { pressedKey } = store.getState();
    if (pressedKey !== null && getDistanceToBounds(pressedKey, point) === 0) {
      return;
    }
    if (pressedKey?.type === 'backspace') {
      if (getDistanceToBounds(pressedKey, point) > TOUCH_SLOP) {
        cancelTouch();
      }
      return;
    }
    const key = findNearestKey(getKeys(), point);
    if (key !== pressedKey && key.type !== 'backspace') {
      setPressedKey(key);
    }
  }

  function commitTouch() {
    const { pressedKey, highlightedVariant } = store.getState();
    cancelTouch();
    if (highlightedVariant !== null) {
      store.edit(editor => insertText(editor, highlightedVariant));
    } else if (pressedKey !== null && pressedKey.type !== 'backspace') {
      store.pressKey(pressedKey);
    }
  }

  function cancelTouch() {
    touch = null;
    clearTimeout(holdTimer);
    store.setState({ pressedKey: null, highlightedVariant: null });
  }

  return {
    handleDown(pointerId, point) {
      // Rollover: a second finger commits the first, which keeps the order of the taps.
      if (touch !== null) {
        commitTouch();
      }
      if (store.getState().variantPanel !== null) {
        return;
      }
      touch = {
        pointerId,
        startPoint: point,
        isSliding: false,
        isBackSwipe: false,
      };
      const key = findTappedKey(point);
      setPressedKey(key);
      if (key.type === 'backspace') {
        store.pressKey(key);
      }
    },

    handleMove(pointerId, point) {
      if (touch?.pointerId !== pointerId) {
        return;
      }
      touch.isSliding ||= getDistance(touch.startPoint, point) > TOUCH_SLOP;
      if (!touch.isSliding) {
        return;
      }
      const { variantPanel } = store.getState();
      if (variantPanel !== null) {
        highlightVariant(variantPanel, point);
        return;
      }
      touch.isBackSwipe =
        point.x - touch.startPoint.x >=
        geometry.screen.width * BACK_SWIPE_DISTANCE;
      if (touch.isBackSwipe) {
        setPressedKey(null);
      } else {
        slideToKey(point);
      }
    },

    handleUp(pointerId) {
      if (touch?.pointerId !== pointerId) {
        return;
      }
      const { isBackSwipe } = touch;
      commitTouch();
      if (isBackSwipe) {
        onBackSwipe();
      }
    },

    cancelTouch,
  };
}
