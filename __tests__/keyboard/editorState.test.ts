import {
  createEditorState,
  getText,
  insertText,
  moveCaret,
  pressKey,
} from '../../src/keyboard/editorState';
import { getKeyRows } from '../../src/keyboard/keyLayout';

const keys = getKeyRows('letters').flat();

function pressKeys(state, values, intervalMs = 100) {
  return values.reduce(
    (current, value, index) =>
      pressKey(
        current,
        keys.find(key => key.value === value),
        index * intervalMs,
      ),
    state,
  );
}

function typeAfter(text, values, intervalMs?) {
  return getText(pressKeys(createEditorState(text, false), values, intervalMs));
}

describe('double space', () => {
  it.each([
    ['inserts only a dot in an address', 'www', [' ', ' '], 300, 'www.'],
    [
      'ends a sentence in text with a space',
      'rain boots',
      [' ', ' '],
      300,
      'rain boots. ',
    ],
    ['needs both taps within 300 ms', 'www', [' ', ' '], 301, 'www  '],
    ['is interrupted by a letter', 'www', [' ', 'a', ' '], 100, 'www a '],
    [
      'deletes no letter in a run of five taps',
      'www',
      [...'     '],
      50,
      'www.   ',
    ],
    ['ignores a space that was already there', 'www ', [' '], 100, 'www  '],
    ['works again after the next label', 'www', [...'  a  '], 100, 'www.a.'],
  ])('%s', (_, text, values, intervalMs, expected) => {
    expect(typeAfter(text, values, intervalMs)).toBe(expected);
  });

  it('is off in a password', () => {
    expect(getText(pressKeys(createEditorState('a', true), [' ', ' ']))).toBe(
      'a  ',
    );
  });
});

describe('shift', () => {
  it.each([
    ['capitalizes one letter', ['shift', 'a', 'b'], 100, 'Ab'],
    ['locks on a double tap', ['shift', 'shift', 'a', 'b'], 500, 'AB'],
    ['turns off on a slow second tap', ['shift', 'shift', 'a'], 501, 'a'],
    [
      'unlocks on a further tap',
      ['shift', 'shift', 'a', 'shift', 'b'],
      100,
      'Ab',
    ],
  ])('%s', (_, values, intervalMs, expected) => {
    expect(typeAfter('', values, intervalMs)).toBe(expected);
  });
});

describe('backspace', () => {
  it.each([
    ['a letter', 'b'],
    ['a letter with combining marks', 'e\u0302\u0301'],
    ['an emoji', '🌊'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a joined emoji', '👨‍👩‍👧'],
    ['a keycap', '1️⃣'],
    ['a flag', '🇵🇱'],
    ['a flag with tags', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ])('removes the whole of %s', (_, character) => {
    expect(typeAfter(`a${character}${character}`, ['backspace'])).toBe(
      `a${character}`,
    );
  });

  it('does nothing at the start of the text', () => {
    const state = moveCaret(createEditorState('ab', false), 0);
    expect(getText(pressKeys(state, ['backspace']))).toBe('ab');
  });
});

describe('caret', () => {
  const state = moveCaret(createEditorState('tde', false), 1);

  it('marks where letters are inserted', () => {
    expect(getText(pressKeys(state, ['i', 'r']))).toBe('tirde');
  });

  it('marks where backspace deletes', () => {
    expect(getText(pressKeys(state, ['backspace']))).toBe('de');
  });

  it('follows inserted text', () => {
    expect(insertText(state, '.com').caretIndex).toBe(5);
  });

  it.each([
    [-1, 0],
    [9, 3],
  ])('clamps index %i to %i', (index, expected) => {
    expect(moveCaret(state, index).caretIndex).toBe(expected);
  });
});
