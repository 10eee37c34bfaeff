import type { ViewStyle } from 'react-native';
import type { Bounds, Point } from '../../../../../src/keyboard/bounds';

const SCREEN_ORIGIN = { x: 0, y: 0 };

/** Positions a view at `bounds`, inside a parent at `parentOrigin`. Both are in screen coordinates. */
export function getBoundsStyle(
  { x, y, width, height }: Bounds,
  parentOrigin: Point = SCREEN_ORIGIN,
): ViewStyle {
  return {
    position: 'absolute',
    left: x - parentOrigin.x,
    top: y - parentOrigin.y,
    width,
    height,
  };
}
