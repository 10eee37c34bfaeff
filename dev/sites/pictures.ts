import {
  createBox,
  createCircle,
  createEllipse,
  createOutline,
  createWave,
  intersectShapes,
  uniteShapes,
  type Picture,
} from './drawing';

export const PICTURE_SIZE = { width: 360, height: 200 };

export const tidalBulgesPicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#0b1026', '#1e2a5a'],
  layers: [
    ['#39477f', createOutline(createCircle(130, 100, 175), 2)],
    ['#38bdf8', createEllipse(130, 100, 96, 62)],
    ['#1d4ed8', createCircle(130, 100, 54)],
    [
      '#4ade80',
      intersectShapes(
        createCircle(130, 100, 54),
        uniteShapes(
          createEllipse(108, 74, 26, 18),
          createEllipse(118, 102, 12, 24),
          createEllipse(166, 120, 22, 26),
        ),
      ),
    ],
    ['#e5e7eb', createCircle(305, 100, 22)],
    [
      '#b6bcc8',
      uniteShapes(createCircle(298, 93, 5), createCircle(312, 108, 4)),
    ],
  ],
};

export const moonlitSeaPicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#111a44', '#6d5bd0'],
  layers: [
    ['#fef9c3', createCircle(250, 62, 30)],
    ['#3b4bb0', createWave(128, 4, 90)],
    ['#27348b', createWave(150, 6, 130, 2)],
    ['#172160', createWave(176, 8, 170, 4)],
  ],
};

export const tideCurvePicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#082f49', '#0c4a6e'],
  layers: [
    ['#0e7490', createWave(105, 55, 186, 2.6)],
    ['#67e8f9', createOutline(createWave(105, 55, 186, 2.6), 7)],
    ['#fde68a', createBox(150, 16, 3, 184)],
    ['#fde68a', createCircle(151, 160, 9)],
  ],
};

export const harbourPicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#7c3aed', '#fdba74'],
  layers: [
    ['#fef3c7', createCircle(110, 122, 34)],
    ['#5b21b6', createWave(134, 2, 60)],
    ['#f8fafc', createBox(262, 58, 24, 84, 2)],
    [
      '#dc2626',
      uniteShapes(createBox(262, 78, 24, 14), createBox(262, 108, 24, 14)),
    ],
    ['#fde047', createBox(266, 42, 16, 16, 4)],
    ['#1e1b4b', createBox(200, 136, 180, 16, 4)],
    ['#3b0f8c', createWave(168, 5, 120, 1)],
  ],
};

export const soupPicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#fde7c8', '#f5c98f'],
  layers: [
    ['#dcae72', createCircle(166, 106, 86)],
    ['#fffbeb', createCircle(160, 100, 86)],
    ['#ea580c', createCircle(160, 100, 68)],
    ['#fed7aa', createOutline(createEllipse(160, 100, 34, 28), 4)],
    [
      '#15803d',
      uniteShapes(
        createEllipse(150, 94, 14, 7),
        createEllipse(170, 104, 7, 13),
      ),
    ],
    [
      '#64748b',
      uniteShapes(
        createEllipse(296, 58, 17, 25),
        createBox(291, 70, 10, 104, 5),
      ),
    ],
  ],
};

export const sunAndCloudPicture: Picture = {
  ...PICTURE_SIZE,
  background: ['#0284c7', '#bae6fd'],
  layers: [
    ['#fde047', createCircle(215, 70, 40)],
    [
      '#ffffff',
      uniteShapes(
        createCircle(150, 88, 34),
        createCircle(190, 104, 24),
        createBox(92, 94, 132, 38, 19),
      ),
    ],
    ['#4ade80', createWave(168, 12, 380, 1)],
    ['#16a34a', createWave(184, 10, 300, 4)],
  ],
};
