import type { Locator } from '@playwright/test';
import { expect, test, type Watch } from '../support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 40;
const SCREEN_CENTER_Y = 96;
const TIDES = { url: 'https://tides.example/', title: 'Tide times' };
const NEWS = { url: 'https://news.example/', title: 'Morning news' };

function createPages(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    url: `https://example.org/${index}`,
    title: `Page ${index}`,
  }));
}

function getRows(watch: Watch): Locator {
  return watch.page.getByTestId('page-row');
}

async function getCenterY(locator: Locator): Promise<number> {
  const box = await locator.boundingBox();
  return box ? box.y + box.height / 2 : NaN;
}

function isHitAtCenter(element: Element): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(
    document.elementFromPoint(x + width / 2, y + height / 2),
  );
}

/** Resolves once the list's opening transition has ended. */
async function openList(watch: Watch, name: string): Promise<void> {
  await watch.tapButton(name);
  // A trial tap would scroll the list each time Playwright retries it.
  const firstRow = getRows(watch).first();
  await expect.poll(() => firstRow.evaluate(isHitAtCenter)).toBe(true);
  await (await firstRow.elementHandle())!.waitForElementState('stable');
}

test('bookmarking a saved URL from history says "Already saved" and adds nothing', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [TIDES], history: [TIDES] });
  await openList(watch, 'History');
  await watch.swipe('left', watch.getButton(/^Tide times/));
  await watch.tapButton('Bookmark');
  await expect(watch.getText('Already saved')).toBeVisible();
  await watch.restart();
  await openList(watch, 'Bookmarks');
  await expect(getRows(watch)).toHaveCount(1);
});

test('a swiped bookmark is deleted, and restored by Undo', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [TIDES, NEWS] });
  await openList(watch, 'Bookmarks');
  await watch.swipe('left', watch.getButton(/^Tide times/));
  await watch.tapButton('Delete');
  await expect(watch.getButton(/^Tide times/)).toBeHidden();
  await watch.tapButton('Undo');
  await expect(watch.getButton(/^Tide times/)).toBeVisible();
});

test('a new favourite moves above the other bookmarks', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [TIDES, NEWS] });
  await openList(watch, 'Bookmarks');
  await watch.swipe('left', watch.getButton(/^Morning news/));
  await watch.tapButton('Add to favourites');
  await expect
    .poll(() => getCenterY(watch.getButton(/^Morning news.*Favourite$/)))
    .toBeLessThan(SCREEN_CENTER_Y);
});

test('a right swipe closes an open row, and then leaves the list', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [TIDES] });
  await openList(watch, 'Bookmarks');
  const rowCenter = { x: 0, y: await getCenterY(getRows(watch)) };
  await watch.swipe('left', rowCenter);
  await watch.getButton('Delete').tap({ trial: true });
  await watch.swipe('right', rowCenter);
  await expect(watch.getButton('Delete')).toBeHidden();
  await expect(watch.getButton(/^Tide times/)).toBeVisible();
  await watch.swipe('right', rowCenter);
  await expect(watch.getButton('Search or address')).toBeVisible();
});

test('a recycled row is not open', async ({ openWatch }) => {
  const watch = await openWatch({ bookmarks: createPages(100) });
  await openList(watch, 'Bookmarks');
  await watch.swipe('left', watch.getButton(/^Page 0,/));
  await watch.rotateCrown(2800);
  await expect(watch.getButton(/^Page 50,/)).toBeInViewport();
  const getLeftmostX = () =>
    getRows(watch).evaluateAll(rows =>
      Math.min(...rows.map(row => row.getBoundingClientRect().x)),
    );
  await expect.poll(getLeftmostX).toBeGreaterThan(0);
});

for (const [name, seed] of [
  ['History', { history: createPages(1000) }],
  ['Bookmarks', { bookmarks: createPages(1000) }],
] as const) {
  test(`${name} mounts a bounded number of its 1,000 rows`, async ({
    openWatch,
  }) => {
    const watch = await openWatch(seed);
    await openList(watch, name);
    const rowCounts = [await getRows(watch).count()];
    await expect(async () => {
      await watch.rotateCrown(20_000);
      rowCounts.push(await getRows(watch).count());
      await expect(watch.getButton(/^Page 999,/)).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [0] });
    await watch.tapButton(/^Page 999,/);
    await expect(watch.getButton(/page actions$/)).toBeVisible();
    rowCounts.push(await getRows(watch).count());
    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });
}

test('the crown scrolls the last row to the centre of a round screen', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: createPages(5) });
  await openList(watch, 'Bookmarks');
  await watch.rotateCrown(1000);
  await expect
    .poll(async () =>
      Math.abs(
        (await getCenterY(watch.getButton(/^Page 4,/))) - SCREEN_CENTER_Y,
      ),
    )
    .toBeLessThan(8);
});

test('a row shrinks toward the edge of a round screen', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: createPages(5) });
  await openList(watch, 'Bookmarks');
  // Rows take their scale after the first layout.
  await expect(async () => {
    const centerBox = await watch.getButton(/^Page 0,/).boundingBox();
    const edgeBox = await watch.getButton(/^Page 2,/).boundingBox();
    expect(edgeBox!.width).toBeLessThan(centerBox!.width * 0.8);
  }).toPass();
});

test('the crown does not scroll a covered list', async ({ openWatch }) => {
  const watch = await openWatch({ bookmarks: createPages(20) });
  await openList(watch, 'Bookmarks');
  await watch.tapButton(/^Page 0,/);
  await expect(watch.getButton(/page actions$/)).toBeVisible();
  await watch.rotateCrown(500);
  await watch.pressBackButton();
  await expect(watch.getButton(/^Page 0,/)).toBeInViewport();
});
