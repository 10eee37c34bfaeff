import {
  toUpperCaseLetter,
  type KeyboardMode,
  type KeyDefinition,
} from './keyLayout';
import { splitCharacters } from './splitCharacters';

const DOUBLE_SPACE_INTERVAL_MS = 300;
const CAPS_LOCK_INTERVAL_MS = 500;

export type ShiftState = 'off' | 'once' | 'locked';

export interface EditorState {
  characters: string[];
  /** The number of characters before the caret. */
  caretIndex: number;
  mode: KeyboardMode;
  shiftState: ShiftState;
  isPassword: boolean;
  /** Null unless the latest edit was a key press. */
  lastKeyPress: { type: KeyDefinition['type']; time: number } | null;
}

export function createEditorState(
  text: string,
  isPassword: boolean,
): EditorState {
  const characters = splitCharacters(text);
  return {
    characters,
    caretIndex: characters.length,
    mode: 'letters',
    shiftState: 'off',
    isPassword,
    lastKeyPress: null,
  };
}

export function getText(state: EditorState): string {
  return state.characters.join('');
}

export function getPrecedingText(state: EditorState): string {
  return state.characters.slice(0, state.caretIndex).join('');
}

/** The character that a key with `value` shows and inserts. */
export function applyShift(value: string, shiftState: ShiftState): string {
  return shiftState === 'off' ? value : toUpperCaseLetter(value);
}

export function insertText(state: EditorState, text: string): EditorState {
  return {
    ...replaceBeforeCaret(state, 0, text),
    shiftState: state.shiftState === 'once' ? 'off' : state.shiftState,
  };
}

export function replaceText(state: EditorState, text: string): EditorState {
  return insertText({ ...state, characters: [], caretIndex: 0 }, text);
}

export function moveCaret(state: EditorState, index: number): EditorState {
  const caretIndex = Math.max(0, Math.min(index, state.characters.length));
  return { ...state, caretIndex, lastKeyPress: null };
}

/** `time` is in milliseconds, and serves to detect double taps. */
export function pressKey(
  state: EditorState,
  key: KeyDefinition,
  time: number,
): EditorState {
  const { lastKeyPress } = state;
  const repeatInterval =
    lastKeyPress?.type === key.type ? time - lastKeyPress.time : Infinity;
  return {
    ...applyKey(state, key, repeatInterval),
    lastKeyPress: { type: key.type, time },
  };
}

function applyKey(
  state: EditorState,
  key: KeyDefinition,
  repeatInterval: number,
): EditorState {
  switch (key.type) {
    case 'character':
      return insertText(state, applyShift(key.value, state.shiftState));
    case 'space':
      return repeatInterval <= DOUBLE_SPACE_INTERVAL_MS && canInsertDot(state)
        ? replaceSpaceWithDot(state)
        : insertText(state, ' ');
    case 'backspace':
      return replaceBeforeCaret(state, Math.min(1, state.caretIndex), '');
    case 'shift':
      return {
        ...state,
        shiftState: getNextShiftState(state.shiftState, repeatInterval),
      };
    case 'mode':
      return { ...state, mode: key.value };
  }
}

function getNextShiftState(
  shiftState: ShiftState,
  repeatInterval: number,
): ShiftState {
  if (shiftState === 'off') {
    return 'once';
  }
  return shiftState === 'once' && repeatInterval <= CAPS_LOCK_INTERVAL_MS
    ? 'locked'
    : 'off';
}

/** A run of space taps gives one dot, and a password is typed literally. */
function canInsertDot(state: EditorState): boolean {
  return !state.isPassword && /(^|[^ .]) $/.test(getPrecedingText(state));
}

function replaceSpaceWithDot(state: EditorState): EditorState {
  const stateWithoutSpace = replaceBeforeCaret(state, 1, '');
  const isAddress = !stateWithoutSpace.characters.includes(' ');
  return insertText(stateWithoutSpace, isAddress ? '.' : '. ');
}

function replaceBeforeCaret(
  state: EditorState,
  deleteCount: number,
  text: string,
): EditorState {
  const { characters, caretIndex } = state;
  const precedingCharacters = characters
    .slice(0, caretIndex - deleteCount)
    .concat(splitCharacters(text));
  return {
    ...state,
    characters: precedingCharacters.concat(characters.slice(caretIndex)),
    caretIndex: precedingCharacters.length,
    lastKeyPress: null,
  };
}
