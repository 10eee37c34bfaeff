import { expect, test } from '../support/fixtures';

const FAVORITE = {
  url: 'https://example.org/',
  title: 'Tides',
  isFavorite: true,
};
const PAGE_TITLE = 'Why tides come twice a day';
const settings = { complicationTarget: 'topFavorite' } as const;

test('the complication shows and opens the top favourite while the app is running', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [FAVORITE], settings });
  await watch.showWatchFace();
  await expect(watch.complication).toHaveAccessibleName('Complication: Tides');
  await watch.tapComplication();
  await expect(watch.getText(PAGE_TITLE)).toBeVisible();
});

test('the complication opens the top favourite after the app has exited', async ({
  openWatch,
}) => {
  const watch = await openWatch({ bookmarks: [FAVORITE], settings });
  await expect(watch.getButton('Search or address')).toBeVisible();
  await watch.swipe('right');
  await expect(watch.watchFace).toBeVisible();
  await watch.tapComplication();
  await expect(watch.getText(PAGE_TITLE)).toBeVisible();
});

test('the complication opens Home when there is no favourite', async ({
  openWatch,
}) => {
  const watch = await openWatch({
    bookmarks: [{ ...FAVORITE, isFavorite: false }],
    settings,
  });
  await watch.tapButton('Settings');
  await watch.tapComplication();
  await expect(watch.getButton('Search or address')).toBeVisible();
});
