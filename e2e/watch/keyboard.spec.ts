import type { Watch } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { getPoint } from '../support/Touchscreen';
import {
  getField,
  getKey,
  openKeyboard,
  typeOnKeyboard,
} from '../support/typeOnKeyboard';

const THIRTY_CHARACTERS = 'abcdefghijklmnopqrstuvwxyzabcd';

let watch: Watch;

test.beforeEach(async ({ openWatch }) => {
  watch = await openWatch();
  await openKeyboard(watch);
});

async function holdUntilVariantsOpen(letter: string): Promise<void> {
  await watch.touchDown(getKey(watch, letter));
  await expect(watch.getButton('Close accents')).toBeVisible();
}

/** Queues the taps at once, faster than any finger. */
async function typeRapidly(letters: string): Promise<void> {
  await watch.tapRapidly([...letters].map(letter => getKey(watch, letter)));
}

test('holding e and tapping é types é', async () => {
  await holdUntilVariantsOpen('e');
  await watch.touchUp();
  await watch.tapButton('é');
  await expect(getField(watch)).toHaveText('é');
});

test('sliding right onto a variant types it instead of going back', async () => {
  await holdUntilVariantsOpen('a');
  await watch.touchMove(watch.getButton('ạ'));
  await watch.touchUp();
  await expect(getField(watch)).toHaveText('ạ');
});

test('a mouse types letters and variants', async () => {
  const { mouse } = watch.page;
  await getKey(watch, 'n').click();
  await getKey(watch, 'e').hover();
  await mouse.down();
  const variant = await getPoint(watch.getButton('ê'));
  await mouse.move(variant.x, variant.y, { steps: 4 });
  await mouse.up();
  await expect(getField(watch)).toHaveText('nê');
});

test('a double tap on space after www types a dot', async () => {
  await typeOnKeyboard(watch, 'www');
  await watch.tapRapidly([getKey(watch, 'Space'), getKey(watch, 'Space')]);
  await expect(getField(watch)).toHaveText('www.');
});

test('holding backspace for 2.5 s clears 30 characters, with progress and a tick', async () => {
  await typeRapidly(THIRTY_CHARACTERS);
  await expect(getField(watch)).toHaveText(THIRTY_CHARACTERS);
  await Promise.all([
    watch.hold(getKey(watch, 'Backspace'), 2500),
    watch.page.getByRole('progressbar', { name: 'Hold to clear' }).waitFor(),
  ]);
  await expect(getField(watch)).toHaveAccessibleName('Search or address');
  expect(await watch.getHapticTickCount()).toBe(1);
});

test('holding backspace for 1 s deletes one character', async () => {
  await typeRapidly(THIRTY_CHARACTERS);
  await watch.hold(getKey(watch, 'Backspace'), 1000);
  await expect(getField(watch)).toHaveText(THIRTY_CHARACTERS.slice(0, -1));
});

test('overlapping taps of two fingers lose no character', async () => {
  const session = await watch.page.context().newCDPSession(watch.page);
  const left = { id: 0, ...(await getPoint(getKey(watch, 'f'))) };
  const right = { id: 1, ...(await getPoint(getKey(watch, 'p'))) };
  // `touchStart` lists the fingers that are down, and `touchEnd` those that lift.
  const events = [
    { type: 'touchStart', touchPoints: [left] },
    { type: 'touchStart', touchPoints: [left, right] },
    { type: 'touchEnd', touchPoints: [left] },
    { type: 'touchStart', touchPoints: [left, right] },
    { type: 'touchEnd', touchPoints: [right] },
    { type: 'touchStart', touchPoints: [left, right] },
    { type: 'touchEnd', touchPoints: [] },
  ] as const;
  for (const { type, touchPoints } of events) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...touchPoints],
    });
  }
  await expect(getField(watch)).toHaveText('fpfp');
});

test('a tap in the field moves the caret', async () => {
  await typeOnKeyboard(watch, 'tie');
  await watch.tap(getField(watch).getByText('i'));
  await typeOnKeyboard(watch, 'd');
  await expect(getField(watch)).toHaveText('tide');
});

test('long text keeps the caret and the last letter in view', async () => {
  await typeRapidly('mmmmmmmmmmmmmmmmmmmx');
  await expect(getField(watch).getByText('x')).toBeInViewport({ ratio: 0.9 });
  await expect(watch.page.getByTestId('caret')).toBeInViewport({ ratio: 1 });
});

test('the completion row scrolls to a completion that one tap enters', async () => {
  await typeOnKeyboard(watch, 'wik');
  const completion = watch.getButton('wiktionary.org');
  await completion.waitFor({ state: 'attached' });
  const start = await getPoint(watch.getButton('wikipedia.org'));
  await watch.drag(
    { x: start.x + 30, y: start.y },
    { x: start.x - 45, y: start.y },
  );
  await expect(completion).toBeInViewport({ ratio: 0.7 });
  await watch.tap(completion);
  await expect(getField(watch)).toHaveText('wiktionary.org');
});

test('a right swipe across the keys closes the keyboard', async () => {
  await watch.swipe('right', getKey(watch, 'g'));
  await expect(watch.getButton('Bookmarks')).toBeVisible();
});
