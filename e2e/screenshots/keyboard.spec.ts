import { expect, test } from '../support/fixtures';
import {
  getKey,
  openKeyboard,
  submitText,
  typeOnKeyboard,
} from '../support/typeOnKeyboard';

test('modes', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await openKeyboard(watch);
  await captureScreenshot(watch, 'keyboard-empty');
  await watch.tapRapidly([getKey(watch, 'Shift'), getKey(watch, 'Shift')]);
  await captureScreenshot(watch, 'keyboard-caps-lock');
  await watch.tap(getKey(watch, 'Digits'));
  await captureScreenshot(watch, 'keyboard-digits');
  await watch.tap(getKey(watch, 'Symbols'));
  await captureScreenshot(watch, 'keyboard-symbols');
});

test('completions and key preview', async ({
  openWatch,
  captureScreenshot,
}) => {
  const watch = await openWatch();
  await openKeyboard(watch);
  await typeOnKeyboard(watch, 'wik');
  await expect(watch.getButton('wikipedia.org')).toBeVisible();
  await captureScreenshot(watch, 'keyboard-completions');
  await watch.touchDown(getKey(watch, 'p'));
  await captureScreenshot(watch, 'keyboard-key-preview');
});

test('variants', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await openKeyboard(watch);
  await typeOnKeyboard(watch, 'caf');
  await watch.touchDown(getKey(watch, 'e'));
  await watch.touchMove(watch.getButton('ê'));
  await captureScreenshot(watch, 'keyboard-variants-e');
  await watch.touchUp();
  for (const letter of ['o', 'z']) {
    await watch.touchDown(getKey(watch, letter));
    await expect(watch.getButton('Close accents')).toBeVisible();
    await watch.touchUp();
    await captureScreenshot(watch, `keyboard-variants-${letter}`);
    await watch.pressBackButton();
  }
});

test('long text', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await openKeyboard(watch);
  await typeOnKeyboard(watch, 'when is high tide tomorrow mor');
  await captureScreenshot(watch, 'keyboard-long-text');
  await watch.touchDown(getKey(watch, 'Backspace'));
  await watch.page.waitForTimeout(600);
  await captureScreenshot(watch, 'keyboard-clear-progress');
});

test('rejected address', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch();
  await openKeyboard(watch);
  await submitText(watch, 'htp://a.org');
  await captureScreenshot(watch, 'keyboard-message');
  await watch.pressBackButton();
  await captureScreenshot(watch, 'keyboard-discard');
});

test('text input', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({
    settings: { keyboard: 'system' },
    hasSystemKeyboard: false,
  });
  await watch.tapButton('Search or address');
  await watch.page.getByRole('textbox').tap();
  await captureScreenshot(watch, 'keyboard-text-input');
  await watch.page.getByRole('textbox').fill('htp://example.org');
  await watch.tapButton('Go');
  await captureScreenshot(watch, 'keyboard-text-input-message');
});

test('email and password', async ({ openWatch, captureScreenshot }) => {
  const watch = await openWatch({ hasFirebase: true });
  for (const name of ['Settings', /^Account/, 'Sign in', /^Email/]) {
    await watch.tapButton(name);
  }
  await typeOnKeyboard(watch, 'sam');
  await captureScreenshot(watch, 'keyboard-email');
  await submitText(watch, '@example.org');
  await watch.tapButton(/^Password/);
  await typeOnKeyboard(watch, 'tides');
  await captureScreenshot(watch, 'keyboard-password');
});

test('right-to-left text', async ({ openWatch, captureScreenshot }) => {
  const searches = {
    'keyboard-right-to-left': '7 مواقيت المد والجزر في الساحل اليوم',
    'keyboard-mixed-directions': 'gb מזג האוויר',
  };
  for (const [name, query] of Object.entries(searches)) {
    const url = `https://html.duckduckgo.com/html/?q=${encodeURIComponent(query)}`;
    const watch = await openWatch({ history: [{ url, title: query }] });
    await openKeyboard(watch);
    await typeOnKeyboard(watch, query[0]);
    await watch.tapButton(query);
    await captureScreenshot(watch, name);
  }
});
