import {
  createBox,
  createCircle,
  createEllipse,
  createOutline,
  createWave,
  intersectShapes,
  uniteShapes,
  type Picture,
  type Shape,
} from './drawing';

function createFavicon(color: string, ...shapes: Shape[]): Picture {
  return {
    width: 64,
    height: 64,
    background: [color, color],
    layers: [['#ffffff', uniteShapes(...shapes)]],
  };
}

export const moonIcon = createFavicon(
  '#4338ca',
  intersectShapes(
    createCircle(32, 32, 18),
    (x, y) => -createCircle(42, 25, 15)(x, y),
  ),
);

export const wavesIcon = createFavicon(
  '#0e7490',
  ...[21, 32, 43].map(level =>
    intersectShapes(
      createOutline(createWave(level, 2.5, 20), 5),
      createBox(12, 0, 40, 64),
    ),
  ),
);

export const busIcon = createFavicon(
  '#c2410c',
  createOutline(createBox(18, 15, 28, 29, 5), 4),
  createBox(18, 32, 28, 12, 2),
  createBox(20, 42, 7, 9, 2),
  createBox(37, 42, 7, 9, 2),
);

export const newspaperIcon = createFavicon(
  '#6d28d9',
  createBox(15, 17, 14, 13, 2),
  createBox(33, 17, 16, 4, 2),
  createBox(33, 26, 16, 4, 2),
  createBox(15, 35, 34, 4, 2),
  createBox(15, 44, 26, 4, 2),
);

export const bowlIcon = createFavicon(
  '#be185d',
  intersectShapes(createCircle(32, 30, 20), createBox(0, 31, 64, 33)),
  ...[22, 30, 38].map(left => createBox(left, 14, 4, 12, 2)),
);

export const podiumIcon = createFavicon(
  '#047857',
  createBox(13, 29, 11, 18, 2),
  createBox(26.5, 16, 11, 31, 2),
  createBox(40, 35, 11, 12, 2),
);

export const cloudIcon = createFavicon(
  '#0284c7',
  createCircle(30, 29, 12),
  createCircle(42, 35, 9),
  createBox(12, 30, 36, 14, 7),
);

export const globeIcon = createFavicon(
  '#475569',
  createOutline(createCircle(32, 32, 18), 3.5),
  createOutline(createEllipse(32, 32, 8, 18), 2.5),
  createBox(14, 30.5, 36, 3),
);
