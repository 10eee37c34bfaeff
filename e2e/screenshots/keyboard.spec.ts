import { expect, test } from '../support/fixtures';
import type { Watch } from '../support/Device';
import { getKey, submitText, typeOnKeyboard } from '../support/typeOnKeyboard';

async function openKeyboard(watch: Watch): Promise<Watch> {
  await watch.tapButton('Search or address');
  return watch;
}

test('modes', async ({ openWatch, captureScreenshot }) => {
  const watch = await openKeyboard(await openWatch());
  await getKey(watch, 'q').tap({ trial: true });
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
  const watch = await openKeyboard(await openWatch());
  await typeOnKeyboard(watch, 'wik');
  await expect(watch.getButton('wikipedia.org')).toBeVisible();
  await captureScreenshot(watch, 'keyboard-completions');
  await watch.page.clock.install();
  await watch.page.clock.pauseAt(Date.now() + 1000);
  await watch.touchDown(getKey(watch, 'p'));
  await captureScreenshot(watch, 'keyboard-key-preview');
});

test('variants', async ({ openWatch, captureScreenshot }) => {
  const watch = await openKeyboard(await openWatch());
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
  const watch = await openKeyboard(await openWatch());
  await typeOnKeyboard(watch, 'when is high tide tomorrow mor');
  await captureScreenshot(watch, 'keyboard-long-text');
  await watch.touchDown(getKey(watch, 'Backspace'));
  await watch.page.waitForTimeout(600);
  await captureScreenshot(watch, 'keyboard-clear-progress');
});

test('rejected address', async ({ openWatch, captureScreenshot }) => {
  const watch = await openKeyboard(await openWatch());
  await submitText(watch, 'htp://a.org');
  await captureScreenshot(watch, 'keyboard-message');
  await watch.pressBackButton();
  await captureScreenshot(watch, 'keyboard-discard');
});

test('text input', async ({ openWatch, captureScreenshot }) => {
  const watch = await openKeyboard(
    await openWatch({
      settings: { keyboard: 'system' },
      hasSystemKeyboard: false,
    }),
  );
  await watch.page.getByRole('textbox').tap();
  await captureScreenshot(watch, 'keyboard-text-input');
  await watch.page.getByRole('textbox').fill('htp://example.org');
  await watch.tapButton('Go');
  await captureScreenshot(watch, 'keyboard-text-input-message');
});
