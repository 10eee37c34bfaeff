import { expect, test } from '../support/fixtures';
import { getPoint } from '../support/Touchscreen';
import {
  createPages,
  expectRowTitles,
  getRow,
  openSection,
} from './phoneActions';

test('a left swipe deletes a bookmark, and Undo restores its position', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks: createPages(3) });
  await phone.swipe('left', getRow(phone, 'Page 2'));
  // A click, because Chromium drops a tap that closely follows a fling.
  await phone.getButton('Undo').click();
  await expectRowTitles(phone, ['Page 1', 'Page 2', 'Page 3']);
  await expect(getRow(phone, 'Page 2')).toBeInViewport({ ratio: 1 });
});

test('a left swipe deletes a history entry without opening it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ history: createPages(2) });
  await openSection(phone, 'History');
  await phone.swipe('left', getRow(phone, 'Page 1'));
  await expectRowTitles(phone, ['Page 2']);
  expect(await phone.getOpenedUrls()).toEqual([]);
});

test('an edge swipe opens the drawer, and a left swipe closes it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks: createPages(10) });
  const { y } = await getPoint(getRow(phone, 'Page 3'));
  const historyTab = phone.page.getByRole('tab', { name: 'History' });
  await phone.drag({ x: 24, y }, { x: 260, y });
  await expect(historyTab).toBeInViewport({ ratio: 1 });
  await phone.drag({ x: 260, y }, { x: 24, y });
  await expect(historyTab).toBeHidden();
});

test('a right swipe away from the edge leaves the drawer closed', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks: createPages(3) });
  await phone.swipe('right', getRow(phone, 'Page 2'));
  await phone.getButton('Add to favourites: Page 2').click();
  await expectRowTitles(phone, ['Page 2', 'Page 1', 'Page 3']);
});
