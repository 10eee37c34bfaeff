import { MAX_HISTORY_ENTRY_COUNT } from '../../src/history/historySlice';
import {
  createPages,
  getDragHandle,
  getInput,
  getRow,
  openSection,
} from '../phone/phoneActions';
import { expect, test, type DeviceOptions } from '../support/fixtures';
import { tapSheetButton } from '../support/openBrowser';
import { openKeyboard, typeOnKeyboard } from '../support/typeOnKeyboard';
import { compareDataSizes } from './compareDataSizes';

function createSeed(recordCount: number): DeviceOptions {
  return {
    bookmarks: createPages(recordCount),
    history: createPages(Math.min(recordCount, MAX_HISTORY_ENTRY_COUNT)),
  };
}

test('watch actions', async ({ openWatch }) => {
  await compareDataSizes(
    'Watch',
    recordCount => openWatch(createSeed(recordCount)),
    async (watch, timeAction) => {
      await expect(watch.getButton('Bookmarks')).toBeVisible();
      await timeAction('Open the keyboard', () => openKeyboard(watch));
      await timeAction('Type 11 characters', () =>
        typeOnKeyboard(watch, 'example.org'),
      );
      await timeAction('Load a page', async () => {
        await watch.tapButton('Go');
        await expect(watch.getText('Why tides come twice a day')).toBeVisible();
      });
      await timeAction('Reader mode', () =>
        tapSheetButton(watch, 'Reader mode'),
      );
      await timeAction('Add a bookmark', () =>
        tapSheetButton(watch, 'Add bookmark'),
      );
      await timeAction('Close the browser', () =>
        tapSheetButton(watch, 'Close'),
      );

      await timeAction('Open Bookmarks', () => watch.tapButton('Bookmarks'));
      await watch.swipe('left', watch.getButton(/^Page 1\b/));
      await timeAction('Delete a bookmark', () => watch.tapButton('Delete'));
      await timeAction('Scroll 300 dp', () => watch.rotateCrown(300));
      await watch.pressBackButton();

      await timeAction('Open History', () => watch.tapButton('History'));
      await watch.pressBackButton();
      await timeAction('Open Settings', () => watch.tapButton('Settings'));
      await timeAction('Change a setting', () =>
        watch.tap(watch.page.getByRole('switch').first()),
      );
    },
  );
});

test('phone actions', async ({ openPhone }) => {
  await compareDataSizes(
    'Phone',
    recordCount => openPhone(createSeed(recordCount)),
    async (phone, timeAction) => {
      await expect(getRow(phone, 'Page 1')).toBeVisible();
      await timeAction('Make a favourite', () =>
        phone.tapButton('Add to favourites: Page 2'),
      );
      await timeAction('Drag a bookmark', () =>
        phone.drag(
          getDragHandle(phone, 'Page 1'),
          getDragHandle(phone, 'Page 4'),
        ),
      );
      await timeAction('Delete a bookmark', () =>
        phone.swipe('left', getRow(phone, 'Page 3')),
      );
      await timeAction('Open the editor', () => phone.tapButton(/^Page 5\b/));
      await getInput(phone, 'Title').fill('Tides');
      await timeAction('Save an edit', () => phone.tapButton('Save'));
      await timeAction('Search', () =>
        getInput(phone, 'Search bookmarks').fill('page 7'),
      );

      await timeAction('Open History', () => openSection(phone, 'History'));
      await phone.tapButton('Clear all');
      await timeAction('Clear history', () =>
        phone.tap(phone.getButton('Clear all').last()),
      );
      await timeAction('Open Settings', () => openSection(phone, 'Settings'));
    },
  );
});
