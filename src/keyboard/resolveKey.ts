import {
  findNearestKey,
  getCenter,
  getDistanceToBounds,
  type Bounds,
  type Point,
} from './bounds';
import { isLetter } from './keyLayout';
import {
  getLetterProbabilities,
  getSymbol,
  letterModelTask,
} from './letterModel';

export interface KeyBounds extends Bounds {
  value: string;
}

/** The standard deviation of a tap, in key widths and key heights. */
const TOUCH_SIGMA_X = 0.3;
const TOUCH_SIGMA_Y = 0.25;
/** A key farther from the touch than this many of its widths is no candidate. */
const MAX_CANDIDATE_DISTANCE = 0.6;

const SCHEME = /^[a-z]+:\/\//i;
/** A path, query or fragment delimiter, or an accented Latin letter. */
const UNMODELED_CHARACTER = /[/?#\u00c0-\u02af\u1e00-\u1eff]/;

/**
 * Returns the key that a tap at `touchPoint` most probably aimed at. The first
 * call completes `letterModelTask` if nothing has yet.
 */
export function resolveKey<Key extends KeyBounds>(
  keyBounds: readonly Key[],
  touchPoint: Point,
  precedingText: string,
): Key {
  const nearestKey = findNearestKey(keyBounds, touchPoint);
  if (
    !isLetter(nearestKey.value) ||
    isInCentralHalf(nearestKey, touchPoint) ||
    !isPredictable(precedingText)
  ) {
    return nearestKey;
  }

  const probabilities = getLetterProbabilities(
    letterModelTask.runToCompletion(),
    precedingText,
  );
  function getScore(key: Key): number {
    const prior = probabilities[getSymbol(key.value.toLowerCase(), 0)];
    return prior * getTouchLikelihood(key, touchPoint);
  }

  return keyBounds
    .filter(
      key =>
        getDistanceToBounds(key, touchPoint) <=
          key.width * MAX_CANDIDATE_DISTANCE && isLetter(key.value),
    )
    .reduce(
      (best, key) => (getScore(key) > getScore(best) ? key : best),
      nearestKey,
    );
}

function isInCentralHalf(key: Bounds, point: Point): boolean {
  const center = getCenter(key);
  return (
    Math.abs(point.x - center.x) <= key.width / 4 &&
    Math.abs(point.y - center.y) <= key.height / 4
  );
}

/** The model knows English words and domains, but no URL paths or other languages. */
function isPredictable(precedingText: string): boolean {
  const token = precedingText.slice(precedingText.lastIndexOf(' ') + 1);
  return !UNMODELED_CHARACTER.test(token.replace(SCHEME, ''));
}

function getTouchLikelihood(key: Bounds, point: Point): number {
  const center = getCenter(key);
  const offsetX = (point.x - center.x) / (key.width * TOUCH_SIGMA_X);
  const offsetY = (point.y - center.y) / (key.height * TOUCH_SIGMA_Y);
  return (
    Math.exp(-(offsetX ** 2 + offsetY ** 2) / 2) / (key.width * key.height)
  );
}
