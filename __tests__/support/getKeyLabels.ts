import { getKeyRows, type KeyboardMode } from '../../src/keyboard/keyLayout';
import { strings } from '../../src/localization/strings';

const { modeNames, shiftStates, space } = strings.keyboard;

/** The mode keys that lead from letters to each mode. */
const MODE_PATHS: [KeyboardMode, string[]][] = [
  ['letters', []],
  ['digits', [modeNames.digits]],
  ['symbols', [modeNames.digits, modeNames.symbols]],
];

/**
 * The labels of the keys that type `text`, which has no accented letters. The
 * keyboard starts and ends in letters mode with shift off.
 */
export function getKeyLabels(text: string): string[] {
  return [...text].flatMap(getCharacterKeyLabels);
}

function getCharacterKeyLabels(character: string): string[] {
  if (character === ' ') {
    return [space];
  }
  if (/[A-Z]/.test(character)) {
    return [shiftStates.off, character];
  }
  for (const [mode, path] of MODE_PATHS) {
    if (
      getKeyRows(mode)
        .flat()
        .some(key => key.value === character)
    ) {
      return mode === 'letters'
        ? [character]
        : [...path, character, modeNames.letters];
    }
  }
  throw new Error(`No key has the value "${character}"`);
}
