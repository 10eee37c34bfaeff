import { expect, test, type Phone } from '../support/fixtures';
import { getPoint } from '../support/Touchscreen';
import {
  createPages,
  expectRowTitles,
  getDragHandle,
  getRow,
  getRows,
  getRowTitles,
  openSection,
} from './phoneActions';

const MAX_MOUNTED_ROW_COUNT = 40;

async function dragRow(
  phone: Phone,
  title: string,
  targetTitle: string,
): Promise<void> {
  await phone.drag(
    getDragHandle(phone, title),
    getDragHandle(phone, targetTitle),
  );
}

async function holdRowAt(
  phone: Phone,
  title: string,
  y: number,
): Promise<void> {
  const handle = await getPoint(getDragHandle(phone, title));
  await phone.touchDown(handle);
  await phone.touchMove({ x: handle.x, y });
}

async function isAboveDraggedRow(
  phone: Phone,
  title: string,
): Promise<boolean> {
  const row = await getRow(phone, title).boundingBox();
  const draggedRow = await phone.page.getByTestId('dragged-row').boundingBox();
  return row!.y + row!.height <= draggedRow!.y;
}

async function scrollListToEnd(phone: Phone, lastTitle: string): Promise<void> {
  // The content's height is an estimate until its rows are measured.
  await expect(async () => {
    await phone.page.getByTestId('page-list').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(getRow(phone, lastTitle)).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

test('a dragged order survives a restart', async ({ openPhone }) => {
  const phone = await openPhone({ bookmarks: createPages(4) });
  await dragRow(phone, 'Page 1', 'Page 3');
  await expectRowTitles(phone, ['Page 2', 'Page 3', 'Page 1', 'Page 4']);
  await phone.restart();
  await expectRowTitles(phone, ['Page 2', 'Page 3', 'Page 1', 'Page 4']);
});

test('a row held at the bottom edge scrolls to the end of the list', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks: createPages(50) });
  await holdRowAt(phone, 'Page 1', phone.page.viewportSize()!.height - 5);
  // The last row makes room once the drop position is past it.
  await expect.poll(() => isAboveDraggedRow(phone, 'Page 50')).toBe(true);
  await phone.touchUp();
  await expect
    .poll(async () => (await getRowTitles(phone)).slice(-2))
    .toEqual(['Page 50', 'Page 1']);
});

test('a row held at the top edge scrolls to the start of the list', async ({
  openPhone,
}) => {
  const phone = await openPhone({ bookmarks: createPages(50) });
  await scrollListToEnd(phone, 'Page 50');
  await holdRowAt(phone, 'Page 50', 60);
  await expect(phone.getText('All bookmarks')).toBeInViewport();
  await phone.touchUp();
  await expect
    .poll(async () => (await getRowTitles(phone)).slice(0, 2))
    .toEqual(['Page 50', 'Page 1']);
});

test('10,000 bookmarks mount at most 40 rows', async ({ openPhone }) => {
  const phone = await openPhone({ bookmarks: createPages(10_000) });
  await holdRowAt(phone, 'Page 1', phone.page.viewportSize()!.height - 5);
  await expect
    .poll(() =>
      phone.page.getByTestId('page-list').evaluate(list => list.scrollTop),
    )
    .toBeGreaterThan(3000);
  await phone.touchUp();
  await scrollListToEnd(phone, 'Page 10000');
  expect(await getRows(phone).count()).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
});

test('1,000 history entries mount at most 40 rows', async ({ openPhone }) => {
  const phone = await openPhone({ history: createPages(1000) });
  await openSection(phone, 'History');
  await scrollListToEnd(phone, 'Page 1000');
  expect(await getRows(phone).count()).toBeLessThanOrEqual(
    MAX_MOUNTED_ROW_COUNT,
  );
});
