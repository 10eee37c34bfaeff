export interface Point {
  x: number;
  y: number;
}

/** A rectangle in dp, with a top-left origin. */
export interface Bounds extends Point {
  width: number;
  height: number;
}

export function getCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Zero for a `point` inside `bounds`. */
export function getDistanceToBounds(bounds: Bounds, point: Point): number {
  return Math.hypot(
    Math.max(bounds.x - point.x, 0, point.x - bounds.x - bounds.width),
    Math.max(bounds.y - point.y, 0, point.y - bounds.y - bounds.height),
  );
}

/** Every `point` has a nearest key, so hit areas have no gaps. */
export function findNearestKey<Key extends Bounds>(
  keys: readonly Key[],
  point: Point,
): Key {
  let nearestKey = keys[0];
  let minDistance = Infinity;
  for (const key of keys) {
    const distance = getDistanceToBounds(key, point);
    if (distance < minDistance) {
      nearestKey = key;
      minDistance = distance;
    }
  }
  return nearestKey;
}
