import { getImageFrame } from '../../src/page/session/getImageFrame';

const MAX_SIZE = { width: 160, height: 200 };

it.each([
  ['reserves 16:9 for an unknown size', {}, undefined, [160, 90]],
  ['shrinks a wide image', { width: 800, height: 400 }, undefined, [160, 80]],
  ['shrinks a tall image', { width: 100, height: 400 }, undefined, [50, 200]],
  ['keeps a small image small', {}, { width: 32, height: 16 }, [32, 16]],
  [
    'derives the width from a height',
    { height: 20 },
    { width: 300, height: 100 },
    [60, 20],
  ],
  [
    'prefers the natural proportions',
    { width: 100, height: 100 },
    { width: 400, height: 200 },
    [100, 50],
  ],
])('%s', (_name, declaredSize, naturalSize, [width, height]) => {
  expect(getImageFrame(declaredSize, naturalSize, MAX_SIZE)).toEqual({
    width,
    height,
  });
});
