import { getCenter } from '../../src/keyboard/bounds';
import { createEditorState, getText } from '../../src/keyboard/editorState';
import { createKeyboardGeometry } from '../../src/keyboard/keyboardGeometry';
import { createKeyboardStore } from '../../src/keyboard/keyboardStore';
import { letterModelTask } from '../../src/keyboard/letterModel';
import { createTouchTracker } from '../../src/keyboard/touchTracker';

const geometry = createKeyboardGeometry({
  width: 192,
  height: 192,
  isRound: true,
});
const getKey = value =>
  geometry.keysByMode.letters.find(key => key.value === value);
const getKeyCenter = value => getCenter(getKey(value));
/** Inside w, next to e. */
const BORDER_POINT = { x: getKey('e').x - 1, y: getKeyCenter('e').y };

function createKeyboard(text = '', isPassword = false) {
  const store = createKeyboardStore(createEditorState(text, isPassword));
  const playTick = jest.fn();
  const onBackSwipe = jest.fn();
  const tracker = createTouchTracker({
    store,
    geometry,
    haptics: { playTick },
    onBackSwipe,
  });
  return {
    ...tracker,
    store,
    playTick,
    onBackSwipe,
    readText: () => getText(store.getState().editor),
    touch(point, durationMs = 50, endPoint = point) {
      tracker.handleDown(0, point);
      jest.advanceTimersByTime(durationMs);
      tracker.handleMove(0, endPoint);
      tracker.handleUp(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('taps', () => {
  it('keeps the order of overlapping taps, whichever finger lifts first', () => {
    const keyboard = createKeyboard();
    keyboard.handleDown(0, getKeyCenter('a'));
    keyboard.handleDown(1, getKeyCenter('l'));
    keyboard.handleUp(1);
    keyboard.handleUp(0);
    expect(keyboard.readText()).toBe('al');
  });

  it('capitalizes a letter that is tapped while shift is held', () => {
    const keyboard = createKeyboard();
    keyboard.handleDown(1, getKeyCenter('shift'));
    keyboard.touch(getKeyCenter('k'));
    keyboard.handleUp(1);
    expect(keyboard.readText()).toBe('K');
  });

  it('ignores the roll of a fingertip across a border', () => {
    const keyboard = createKeyboard();
    const { x, y } = getKeyCenter('g');
    keyboard.touch({ x: x + 3, y }, 50, { x: x + 12, y });
    expect(keyboard.readText()).toBe('g');
  });

  it('inserts the key that a slide ends on', () => {
    const keyboard = createKeyboard();
    keyboard.touch(getKeyCenter('g'), 50, getKeyCenter('h'));
    expect(keyboard.readText()).toBe('h');
  });

  it('inserts nothing for a cancelled touch', () => {
    const keyboard = createKeyboard();
    keyboard.handleDown(0, getKeyCenter('g'));
    keyboard.cancelTouch();
    keyboard.handleUp(0);
    expect(keyboard.readText()).toBe('');
  });

  it('inserts a held letter that has no variants', () => {
    const keyboard = createKeyboard();
    keyboard.touch(getKeyCenter('q'), 1000);
    expect(keyboard.readText()).toBe('q');
  });
});

describe('backspace', () => {
  it.each([
    [50, 'tid', 0],
    [1999, 'tid', 0],
    [2000, '', 1],
    [5000, '', 1],
  ])(
    'held for %i ms leaves "%s" and plays %i ticks',
    (durationMs, expected, tickCount) => {
      const keyboard = createKeyboard('tide');
      keyboard.touch(getKeyCenter('backspace'), durationMs);
      jest.runAllTimers();
      expect(keyboard.readText()).toBe(expected);
      expect(keyboard.playTick).toHaveBeenCalledTimes(tickCount);
    },
  );

  it('stops clearing when the finger slides away', () => {
    const keyboard = createKeyboard('tide');
    keyboard.handleDown(0, getKeyCenter('backspace'));
    keyboard.handleMove(0, getKeyCenter('b'));
    jest.runAllTimers();
    keyboard.handleUp(0);
    expect(keyboard.readText()).toBe('tid');
  });
});

describe('variants', () => {
  function holdLetter(keyboard, letter) {
    keyboard.handleDown(0, getKeyCenter(letter));
    jest.advanceTimersByTime(500);
    return keyboard.store.getState().variantPanel;
  }

  it('inserts the variant that a slide ends on, even far to the right', () => {
    const keyboard = createKeyboard();
    const lastCell = holdLetter(keyboard, 'e').cells.at(-1);
    keyboard.handleMove(0, getCenter(lastCell));
    keyboard.handleUp(0);
    expect(keyboard.readText()).toBe('ə');
    expect(keyboard.onBackSwipe).not.toHaveBeenCalled();
  });

  it.each([
    ['without a slide', getKeyCenter('e')],
    ['outside the panel', { x: 96, y: 185 }],
  ])('stays open after a release %s', (_, endPoint) => {
    const keyboard = createKeyboard();
    keyboard.touch(getKeyCenter('e'), 500, endPoint);
    expect(keyboard.store.getState().variantPanel).not.toBeNull();
    expect(keyboard.readText()).toBe('');
  });

  it('does not open for the first finger of a rollover', () => {
    const keyboard = createKeyboard();
    keyboard.handleDown(0, getKeyCenter('e'));
    keyboard.handleDown(1, getKeyCenter('q'));
    jest.runAllTimers();
    expect(keyboard.store.getState().variantPanel).toBeNull();
  });
});

it('reports a long slide to the right as a back swipe, and inserts nothing', () => {
  const keyboard = createKeyboard();
  keyboard.touch(getKeyCenter('s'), 50, getKeyCenter('j'));
  expect(keyboard.onBackSwipe).toHaveBeenCalledTimes(1);
  expect(keyboard.readText()).toBe('');
});

it('uses the nearest key while the letter model is incomplete', async () => {
  await jest.isolateModulesAsync(async () => {
    const untrained = require('../../src/keyboard/touchTracker');
    const store = createKeyboardStore(createEditorState('th', false));
    untrained
      .createTouchTracker({ store, geometry })
      .handleDown(0, BORDER_POINT);
    expect(store.getState().pressedKey.value).toBe('w');
  });
});

describe('touch correction', () => {
  beforeAll(() => {
    letterModelTask.runToCompletion();
  });

  it('previews the letter that it inserts', () => {
    const keyboard = createKeyboard('th');
    keyboard.handleDown(0, BORDER_POINT);
    expect(keyboard.store.getState().pressedKey.value).toBe('e');
    keyboard.handleUp(0);
    expect(keyboard.readText()).toBe('the');
  });

  it('is off in a password', () => {
    const keyboard = createKeyboard('th', true);
    keyboard.touch(BORDER_POINT);
    expect(keyboard.readText()).toBe('thw');
  });

  it('is off for the tap after a backspace', () => {
    const keyboard = createKeyboard('the');
    keyboard.touch(getKeyCenter('backspace'));
    keyboard.touch(BORDER_POINT);
    expect(keyboard.readText()).toBe('thw');
  });
});
