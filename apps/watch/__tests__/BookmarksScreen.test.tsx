import { screen } from '@testing-library/react-native';
import {
  createBookmarkRecord,
  getTitles,
} from '../../../__tests__/support/createRecords';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import { renderWatchApp } from './support/renderWatchApp';
import {
  createSeed,
  getPageRequestUrls,
  pressButton,
  queryButton,
  runScreenReaderAction,
  swipeRow,
} from './support/watchActions';

jest.useFakeTimers();

const BOOKMARKS = [
  createBookmarkRecord('news', { sortOrder: 1 }),
  createBookmarkRecord('tides', { sortOrder: 2, isFavorite: true }),
];

async function openBookmarks(bookmarks = BOOKMARKS) {
  const app = await renderWatchApp({ seedStore: createSeed({ bookmarks }) });
  await pressButton('Bookmarks');
  return {
    ...app,
    readBookmarks: async () => selectBookmarks(await app.readStoredState()),
  };
}

describe('Bookmarks', () => {
  it('explains an empty list', async () => {
    await openBookmarks([]);
    expect(
      screen.getByText('No bookmarks yet — add one from a page or history.'),
    ).toBeOnTheScreen();
  });

  it('lists favourites first', async () => {
    await openBookmarks();
    const [firstRow, secondRow] = screen.getAllByTestId('page-row');
    expect(firstRow).toHaveAccessibleName('tides, example.org, Favourite');
    expect(secondRow).toHaveAccessibleName('news, example.org');
  });

  it('opens a pressed bookmark', async () => {
    const { http } = await openBookmarks();
    await pressButton(/^news/);
    expect(getPageRequestUrls(http)).toEqual(['https://example.org/news']);
  });

  it('deletes a bookmark from its swipe action', async () => {
    const { readBookmarks } = await openBookmarks();
    await swipeRow('news');
    await pressButton('Delete');
    expect(getTitles(await readBookmarks())).toEqual(['tides']);
  });

  it('restores a deleted favourite on Undo', async () => {
    await openBookmarks();
    await runScreenReaderAction(/^tides/, 'Delete');
    await pressButton('Undo');
    expect(queryButton('tides, example.org, Favourite')).toBeOnTheScreen();
  });

  it('reports a delete that cannot be stored', async () => {
    const { storage } = await openBookmarks();
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await runScreenReaderAction(/^tides/, 'Delete');
    expect(screen.getByRole('button', { name: 'Retry' })).toHaveTextContent(
      /Couldn't save/,
    );
  });

  it.each([
    ['news', 'Add to favourites', true],
    ['tides', 'Remove from favourites', false],
  ])(
    'toggles %s with the screen-reader action "%s"',
    async (id, actionName, isFavorite) => {
      const { readBookmarks } = await openBookmarks();
      await runScreenReaderAction(new RegExp(`^${id}`), actionName);
      expect(await readBookmarks()).toContainEqual(
        expect.objectContaining({ id, isFavorite }),
      );
    },
  );
});

describe('a swiped row', () => {
  it('stays closed after a short swipe', async () => {
    await openBookmarks();
    await swipeRow('news', -12);
    expect(queryButton('Delete')).toBeNull();
  });

  it('closes when another row opens', async () => {
    await openBookmarks();
    await swipeRow('news');
    await swipeRow('tides');
    expect(queryButton('Add to favourites')).toBeNull();
    expect(queryButton('Remove from favourites')).toBeOnTheScreen();
  });

  it('closes on a press without opening its page', async () => {
    const { http } = await openBookmarks();
    await swipeRow('news');
    await pressButton(/^news/);
    expect(queryButton('Delete')).toBeNull();
    expect(getPageRequestUrls(http)).toEqual([]);
  });
});
