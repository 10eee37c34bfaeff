import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '../../../src/settings/updateSettings';
import { getFieldLabel, openKeyboard } from './support/openKeyboard';
import { renderWatchApp, swipeScreen } from './support/renderWatchApp';
import {
  activateKey,
  submitText,
  touchKey,
  typeOnKeyboard,
} from './support/typeOnKeyboard';
import { pressButton } from './support/watchActions';

const UNSUPPORTED_SCHEME = 'Use an address that starts with http or https.';
const chooseSystemKeyboard = store =>
  store.dispatch(updateSettings({ keyboard: 'system' }));
const getRequestedUrls = ({ http }) =>
  http.requests.map(request => request.url);
const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Go', () => {
  it('loads the typed address', async () => {
    const app = await openKeyboard();
    await submitText('example.org');
    expect(getRequestedUrls(app)).toEqual(['https://example.org/']);
  });

  it.each([
    ['htp://example.org', UNSUPPORTED_SCHEME],
    ['https://a b', "That address isn't valid."],
  ])('rejects %s with a message and keeps the text', async (text, message) => {
    await openKeyboard();
    await submitText(text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getFieldLabel()).toBe(`Search or address, ${text}`);
  });

  it('shows its message until the next edit', async () => {
    await openKeyboard();
    await submitText('ftp://a');
    activateKey('Backspace');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('going back', () => {
  it('closes an empty keyboard', async () => {
    await openKeyboard();
    await swipeScreen('right');
    await advanceTime();
    expect(screen.queryByTestId('keys')).toBeNull();
  });

  it('keeps typed text when the question is cancelled', async () => {
    await openKeyboard();
    await typeOnKeyboard('tide');
    await swipeScreen('right');
    await pressButton('Cancel');
    expect(getFieldLabel()).toBe('Search or address, tide');
  });

  it('returns to Home when the text is discarded', async () => {
    await openKeyboard();
    await typeOnKeyboard('tide');
    await swipeScreen('right');
    await pressButton('Discard');
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Bookmarks' })).toBeTruthy();
  });

  it('closes only the variants while they are open', async () => {
    const { device } = await openKeyboard();
    activateKey('e', 'longpress');
    act(() => device.pressBackButton());
    await advanceTime();
    expect(screen.getByTestId('keys')).toBeTruthy();
  });
});

describe('the system keyboard', () => {
  function openSystemKeyboard(requestText) {
    return openKeyboard({
      seedStore: chooseSystemKeyboard,
      services: { systemKeyboard: requestText && { requestText } },
    });
  }

  it('submits its text', async () => {
    const app = await openSystemKeyboard(async () => 'example.org');
    expect(getRequestedUrls(app)).toEqual(['https://example.org/']);
  });

  it.each([null, ' '])('stays on Home after the result %p', async text => {
    await openSystemKeyboard(async () => text);
    expect(screen.getByRole('button', { name: 'Bookmarks' })).toBeTruthy();
  });

  it('opens once on a double tap', async () => {
    const requestText = jest.fn(() => new Promise(() => {}));
    await openSystemKeyboard(requestText);
    await pressButton('Search or address');
    expect(requestText).toHaveBeenCalledTimes(1);
  });

  it('hands rejected text to the custom keyboard', async () => {
    await openSystemKeyboard(async () => 'htp://example.org');
    expect(screen.getByRole('alert')).toHaveTextContent(UNSUPPORTED_SCHEME);
    expect(getFieldLabel()).toBe('Search or address, htp://example.org');
  });

  it.each([
    ['is absent', null],
    ['fails to start', () => Promise.reject(new Error('No activity'))],
  ])('is a TextInput where RemoteInput %s', async (_, requestText) => {
    const app = await openSystemKeyboard(requestText);
    const input = screen.getByDisplayValue('');
    fireEvent.changeText(input, 'example.org');
    await act(async () => fireEvent(input, 'submitEditing'));
    expect(getRequestedUrls(app)).toEqual(['https://example.org/']);
  });

  it('keeps rejected text in the TextInput', async () => {
    await openSystemKeyboard(null);
    fireEvent.changeText(screen.getByDisplayValue(''), 'htp://example.org');
    await pressButton('Go');
    expect(screen.getByRole('alert')).toHaveTextContent(UNSUPPORTED_SCHEME);
    expect(screen.getByDisplayValue('htp://example.org')).toBeTruthy();
  });
});

describe('a password, with the system keyboard chosen', () => {
  const getField = () => screen.getByTestId('text-entry-field');

  beforeEach(async () => {
    await renderWatchApp({
      seedStore: chooseSystemKeyboard,
      services: {
        loadFirebase: jest.fn(),
        systemKeyboard: { requestText: jest.fn() },
      },
    });
    for (const name of ['Settings', /^Account/, 'Sign in', /^Password/]) {
      await pressButton(name);
    }
    await typeOnKeyboard('wik');
  });

  it('is masked on the custom keyboard', () => {
    expect(getField()).toHaveTextContent('•••');
    expect(getFieldLabel()).toBe('Password, 3 characters');
  });

  it('gets no completions', async () => {
    await advanceTime();
    expect(screen.queryByTestId('completions')).toBeNull();
  });

  it('gets no key preview', () => {
    touchKey('g', 'onTouchesDown');
    expect(screen.queryByTestId('key-preview', { hidden: true })).toBeNull();
  });

  it('is revealed on request', async () => {
    await pressButton('Show password');
    expect(getField()).toHaveTextContent('wik');
  });
});
