import {
  letterTileColors,
  phoneDarkColors,
  phoneLightColors,
  watchColors,
} from '../../src/styles/colors';

const TEXT_ON_SURFACE = [
  ...['background', 'card', 'inset'].flatMap(surface =>
    ['text', 'secondaryText', 'accent', 'danger', 'success'].map(text => [
      text,
      surface,
    ]),
  ),
  ['onAccent', 'accent'],
  ['onAccentContainer', 'accentContainer'],
  ['onDanger', 'danger'],
  ['onDangerContainer', 'dangerContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(
  Object.entries({ phoneLightColors, phoneDarkColors, watchColors }),
)('%s', (_name, palette) => {
  it.each(TEXT_ON_SURFACE)(
    'has a contrast of 4.5 for %s on %s',
    (text, surface) => {
      expect(
        getContrast(palette[text], palette[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it.each(letterTileColors.backgrounds)(
  'has a contrast of 4.5 for a letter on %s',
  background => {
    expect(
      getContrast(letterTileColors.letter, background),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
