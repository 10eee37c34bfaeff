import englishLayout from '../../keyboards/en.json';
import symbolRows from '../../keyboards/symbols.json';

export type KeyboardMode = 'letters' | 'digits' | 'symbols';

export type KeyDefinition = { relativeWidth: number } & (
  | { type: 'character' | 'space' | 'shift' | 'backspace'; value: string }
  | { type: 'mode'; value: KeyboardMode }
);

const VARIANTS: Record<string, string[] | undefined> = englishLayout.variants;

/**
 * `toUpperCase` maps ß to two letters, and ı to the I that shift already
 * gives, which would leave İ unreachable.
 */
const UPPER_CASE_OVERRIDES: Record<string, string | undefined> = {
  ß: 'ẞ',
  ı: 'İ',
};

const SIDE_KEY_WIDTH = 1.35;

export function toUpperCaseLetter(letter: string): string {
  return UPPER_CASE_OVERRIDES[letter] ?? letter.toUpperCase();
}

/** The accented forms of `letter`, in its case. */
export function getVariants(letter: string): string[] {
  const lowerCaseLetter = letter.toLowerCase();
  const variants = VARIANTS[lowerCaseLetter] ?? [];
  return letter === lowerCaseLetter
    ? variants
    : variants.map(toUpperCaseLetter);
}

export function isLetter(value: string): boolean {
  return /^[a-z]$/i.test(value);
}

/** The three character rows of `mode` with their function keys, then the space row. */
export function getKeyRows(mode: KeyboardMode): KeyDefinition[][] {
  const characterRows =
    mode === 'letters' ? englishLayout.rows : symbolRows[mode];
  const [topRow, middleRow, bottomRow] = characterRows.map(row =>
    row.map(value => createCharacterKey(value)),
  );
  return [
    topRow,
    middleRow,
    [
      createShiftSlotKey(mode),
      ...bottomRow,
      { type: 'backspace', value: 'backspace', relativeWidth: SIDE_KEY_WIDTH },
    ],
    [
      {
        type: 'mode',
        value: mode === 'letters' ? 'digits' : 'letters',
        relativeWidth: 2,
      },
      { type: 'space', value: ' ', relativeWidth: 4.4 },
      createCharacterKey('.', 1.7),
    ],
  ];
}

function createCharacterKey(value: string, relativeWidth = 1): KeyDefinition {
  return { type: 'character', value, relativeWidth };
}

function createShiftSlotKey(mode: KeyboardMode): KeyDefinition {
  if (mode === 'letters') {
    return { type: 'shift', value: 'shift', relativeWidth: SIDE_KEY_WIDTH };
  }
  const value = mode === 'digits' ? 'symbols' : 'digits';
  return { type: 'mode', value, relativeWidth: 1.6 };
}
