import fc from 'fast-check';
import { findNearestKey, getDistanceToBounds } from '../../src/keyboard/bounds';
import {
  createKeyboardGeometry,
  createVariantPanel,
  positionAboveKey,
} from '../../src/keyboard/keyboardGeometry';
import { getVariants } from '../../src/keyboard/keyLayout';

const TOLERANCE = 1e-6;
const parameters = { seed: 1, numRuns: 60 };

const roundScreens = fc
  .integer({ min: 192, max: 240 })
  .map(size => ({ width: size, height: size, isRound: true }));
const rectangularScreens = fc.record({
  width: fc.integer({ min: 160, max: 240 }),
  height: fc.integer({ min: 184, max: 280 }),
  isRound: fc.constant(false),
});

function isInsideScreen({ x, y, width, height }, screen) {
  const radius = screen.width / 2;
  const corners = [x, x + width].flatMap(cornerX =>
    [y, y + height].map(cornerY => ({ x: cornerX, y: cornerY })),
  );
  return corners.every(corner =>
    screen.isRound
      ? Math.hypot(corner.x - radius, corner.y - radius) <= radius + TOLERANCE
      : getDistanceToBounds({ x: 0, y: 0, ...screen }, corner) <= TOLERANCE,
  );
}

describe.each([
  ['round', roundScreens],
  ['rectangular', rectangularScreens],
])('on a %s screen', (_, screens) => {
  function assertForEveryKey(predicate) {
    fc.assert(
      fc.property(screens, screen => {
        const geometry = createKeyboardGeometry(screen);
        return Object.values(geometry.keysByMode).every(keys =>
          keys.every(key => predicate(key, geometry, keys)),
        );
      }),
      parameters,
    );
  }

  it('keeps every key inside the screen', () => {
    assertForEveryKey((key, { screen }) => isInsideScreen(key, screen));
  });

  it('keeps every variant panel inside the screen', () => {
    assertForEveryKey((key, geometry) => {
      const variants = getVariants(key.value);
      return (
        variants.length === 0 ||
        isInsideScreen(
          createVariantPanel(variants, key, geometry),
          geometry.screen,
        )
      );
    });
  });

  it('keeps every key preview inside the screen', () => {
    assertForEveryKey((key, geometry) =>
      isInsideScreen(positionAboveKey(36, 36, key, geometry), geometry.screen),
    );
  });

  it('joins each key to the next one in its row', () => {
    assertForEveryKey((key, _geometry, keys) => {
      const nextKey = keys[keys.indexOf(key) + 1];
      return (
        nextKey?.y !== key.y ||
        Math.abs(key.x + key.width - nextKey.x) < TOLERANCE
      );
    });
  });
});

describe('on a 192 dp circle', () => {
  const geometry = createKeyboardGeometry({
    width: 192,
    height: 192,
    isRound: true,
  });
  const keys = geometry.keysByMode.letters;
  const getKey = value => keys.find(key => key.value === value);

  it('gives each of the 24 variants of o a cell wider than a key', () => {
    const { cells } = createVariantPanel(
      getVariants('o'),
      getKey('o'),
      geometry,
    );
    expect(cells.filter(cell => cell.width > getKey('o').width)).toHaveLength(
      24,
    );
  });

  it.each([
    ['a', 0],
    ['l', 192],
  ])('extends the hit area of %s to the bezel', (value, x) => {
    expect(findNearestKey(keys, { x, y: 96 }).value).toBe(value);
  });
});
