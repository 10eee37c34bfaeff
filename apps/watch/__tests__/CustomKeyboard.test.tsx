import { act, screen, within } from '@testing-library/react-native';
import { addBookmark } from '../../../src/bookmarks/bookmarkThunks';
import { clearHistory, recordVisit } from '../../../src/history/historyThunks';
import { getFieldLabel, openKeyboard } from './support/openKeyboard';
import {
  activateKey,
  getKey,
  touchKey,
  typeOnKeyboard,
} from './support/typeOnKeyboard';
import { pressButton } from './support/watchActions';

const queryButton = name => screen.queryByRole('button', { name });
const runBackgroundTasks = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['', true],
  [' ', true],
  ['a', false],
])('with the text "%s", Go is disabled: %s', async (text, disabled) => {
  await openKeyboard();
  await typeOnKeyboard(text);
  expect(screen.getByRole('button', { name: 'Go', disabled })).toBeTruthy();
});

it('types from all three modes', async () => {
  const text = 'Tide 7~';
  await openKeyboard();
  await typeOnKeyboard(text);
  expect(getFieldLabel()).toBe(`Search or address, ${text}`);
});

it('inserts the quick keys', async () => {
  await openKeyboard();
  await pressButton('https://');
  await typeOnKeyboard('qq');
  await pressButton('.com');
  await pressButton('/');
  expect(getFieldLabel()).toBe('Search or address, https://qq.com/');
});

it('re-renders no other key on a letter keystroke', async () => {
  await openKeyboard();
  await typeOnKeyboard('a');
  const keys = [
    ...within(screen.getByTestId('keys')).getAllByRole('button'),
    queryButton('Go'),
    queryButton('.com'),
  ];
  // A render gives a host view a new props object.
  const previousProps = keys.map(key => key.props);

  touchKey('g', 'onTouchesDown');
  touchKey('g', 'onTouchesUp');

  expect(getFieldLabel()).toBe('Search or address, ag');
  const renderedKeys = keys.filter(
    (key, index) => key.props !== previousProps[index],
  );
  expect(renderedKeys.map(key => key.props['aria-label'])).toEqual(['g']);
});

it('previews a pressed letter', async () => {
  await openKeyboard();
  touchKey('g', 'onTouchesDown');
  expect(screen.getByTestId('key-preview', { hidden: true })).toHaveTextContent(
    'g',
  );
});

it('moves the caret with the crown', async () => {
  const { device } = await openKeyboard();
  await typeOnKeyboard('tie');
  act(() => device.rotateCrown(-60));
  await typeOnKeyboard('d');
  expect(getFieldLabel()).toBe('Search or address, tide');
});

describe('with a screen reader', () => {
  it('offers and inserts İ after shift', async () => {
    await openKeyboard();
    activateKey('Shift');
    activateKey('I', 'longpress');
    await pressButton('İ');
    expect(getFieldLabel()).toBe('Search or address, İ');
  });

  it('hides the keys behind the variants', async () => {
    await openKeyboard();
    activateKey('e', 'longpress');
    expect(queryButton('q')).toBeNull();
  });

  it('closes the variants without inserting', async () => {
    await openKeyboard();
    activateKey('e', 'longpress');
    await pressButton('Close accents');
    expect(getFieldLabel()).toBe('Search or address');
    expect(getKey('q')).toBeTruthy();
  });

  it('clears the text from backspace', async () => {
    await openKeyboard();
    await typeOnKeyboard('tide');
    activateKey('Backspace', 'longpress');
    expect(getFieldLabel()).toBe('Search or address');
  });
});

describe('completions', () => {
  const page = { url: 'https://tidal.example/', title: 'Tidal' };

  async function typeAndWait(text, seedStore?) {
    await openKeyboard({ seedStore });
    await typeOnKeyboard(text);
    await runBackgroundTasks();
  }

  it('replace only the https:// key, and leave the text alone', async () => {
    await typeAndWait('wik');
    const labels = ['wikipedia.org', 'https://', '.com', '/'];
    expect(labels.filter(queryButton)).toEqual(['wikipedia.org', '.com', '/']);
    expect(getFieldLabel()).toBe('Search or address, wik');
  });

  it('give way to the https:// key when nothing matches', async () => {
    await typeAndWait('wik');
    await typeOnKeyboard('q');
    expect(queryButton('https://')).not.toBeNull();
  });

  it('fill the field with one tap', async () => {
    await typeAndWait('tid', store => store.dispatch(addBookmark(page)));
    await pressButton('tidal.example');
    expect(getFieldLabel()).toBe('Search or address, tidal.example');
  });

  it('include history', async () => {
    await typeAndWait('tid', store => store.dispatch(recordVisit(page)));
    expect(queryButton('tidal.example')).not.toBeNull();
  });

  it('exclude deleted history', async () => {
    await typeAndWait('tid', async store => {
      await store.dispatch(recordVisit(page));
      await store.dispatch(clearHistory());
    });
    expect(queryButton('tidal.example')).toBeNull();
  });
});
