import fc from 'fast-check';
import {
  selectBookmarks,
  selectTopFavorite,
} from '../../src/bookmarks/bookmarkSelectors';
import {
  addBookmark,
  deleteBookmark,
  editBookmark,
  moveBookmark,
  saveBookmark,
  toggleFavorite,
} from '../../src/bookmarks/bookmarkThunks';
import { createTestStore } from '../support/createTestStore';

async function createStoreWithBookmarks(titles) {
  const context = await createTestStore();
  for (const title of titles) {
    await context.dispatch(
      addBookmark({ url: `https://${title}.example/`, title }),
    );
  }
  return {
    ...context,
    bookmarks: context.select(selectBookmarks),
    getTitles: () =>
      context.select(selectBookmarks).map(bookmark => bookmark.title),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('addBookmark', () => {
  it.each([
    ['an empty title', '  ', 'example.org'],
    ['line breaks', ' Tide\n  times ', 'Tide times'],
    ['121 emoji', '🌊'.repeat(121), '🌊'.repeat(120)],
    ['a lone surrogate', 'a\ud83d', 'a\ufffd'],
    ['decomposed accents', 'e\u0301'.repeat(120), 'é'.repeat(120)],
  ])('normalizes %s', async (_description, title, expectedTitle) => {
    const { dispatch, loadStoredState } = await createTestStore();
    await dispatch(addBookmark({ url: 'https://www.example.org/', title }));
    expect(selectBookmarks(await loadStoredState())[0].title).toBe(
      expectedTitle,
    );
  });

  it('stores no credentials', async () => {
    const { dispatch, select } = await createTestStore();
    await dispatch(
      addBookmark({ url: 'https://user:secret@example.org', title: 'a' }),
    );
    expect(select(selectBookmarks)[0].url).toBe('https://example.org/');
  });

  it.each([
    ['another scheme', 'ftp://example.org/'],
    ['8,193 characters', 'https://example.org/'.padEnd(8193, 'a')],
  ])('refuses a URL with %s', async (_description, url) => {
    const { dispatch } = await createTestStore();
    expect(await dispatch(addBookmark({ url, title: 'a' }))).toBe('invalidUrl');
  });

  it('compares URLs in normalized form', async () => {
    const { dispatch } = await createStoreWithBookmarks(['a']);
    expect(
      await dispatch(addBookmark({ url: 'HTTPS://A.example:443', title: 'b' })),
    ).toBe('alreadySaved');
  });

  it('makes one record from two simultaneous calls', async () => {
    const { dispatch, select } = await createTestStore();
    const page = { url: 'https://example.org/', title: 'a' };
    await Promise.all([
      dispatch(addBookmark(page)),
      dispatch(addBookmark(page)),
    ]);
    expect(select(selectBookmarks)).toHaveLength(1);
  });

  it("accepts a deleted bookmark's URL", async () => {
    const { dispatch, bookmarks } = await createStoreWithBookmarks(['a']);
    await dispatch(deleteBookmark(bookmarks[0].id));
    expect(await dispatch(addBookmark(bookmarks[0]))).toBe('saved');
  });
});

describe('editBookmark', () => {
  it('changes the title of a bookmark that keeps its URL', async () => {
    const { dispatch, bookmarks, getTitles } = await createStoreWithBookmarks([
      'a',
    ]);
    await dispatch(
      editBookmark(bookmarks[0], { url: bookmarks[0].url, title: 'b' }),
    );
    expect(getTitles()).toEqual(['b']);
  });

  it("refuses another bookmark's URL", async () => {
    const { dispatch, bookmarks } = await createStoreWithBookmarks(['a', 'b']);
    expect(await dispatch(editBookmark(bookmarks[0], bookmarks[1]))).toBe(
      'alreadySaved',
    );
  });

  it('increases updatedAt when the clock is behind', async () => {
    const { dispatch, select, bookmarks } = await createStoreWithBookmarks([
      'a',
    ]);
    jest.spyOn(Date, 'now').mockReturnValue(1000);
    await dispatch(
      editBookmark(bookmarks[0], { url: bookmarks[0].url, title: 'b' }),
    );
    expect(select(selectBookmarks)[0].updatedAt).toBe(
      bookmarks[0].updatedAt + 1,
    );
  });
});

describe('deleteBookmark', () => {
  it('leaves a blank tombstone', async () => {
    const { dispatch, bookmarks, loadStoredState } =
      await createStoreWithBookmarks(['a']);
    await dispatch(deleteBookmark(bookmarks[0].id));
    const { record } = (await loadStoredState()).bookmarks.get(bookmarks[0].id);
    expect(record).toMatchObject({
      deleted: true,
      url: '',
      title: '',
      faviconKey: null,
    });
  });

  it('is undone, at the same index, by saveBookmark', async () => {
    const { dispatch, bookmarks, getTitles } = await createStoreWithBookmarks([
      'a',
      'b',
      'c',
    ]);
    await dispatch(deleteBookmark(bookmarks[1].id));
    await dispatch(saveBookmark(bookmarks[1]));
    expect(getTitles()).toEqual(['a', 'b', 'c']);
  });
});

describe('favourites', () => {
  it('come first', async () => {
    const { dispatch, bookmarks, getTitles } = await createStoreWithBookmarks([
      'a',
      'b',
      'c',
    ]);
    await dispatch(toggleFavorite(bookmarks[2].id));
    expect(getTitles()).toEqual(['c', 'a', 'b']);
  });

  it('have the lowest sortOrder on top', async () => {
    const { dispatch, select, bookmarks } = await createStoreWithBookmarks([
      'a',
      'b',
      'c',
    ]);
    await dispatch(toggleFavorite(bookmarks[2].id));
    await dispatch(toggleFavorite(bookmarks[1].id));
    expect(select(selectTopFavorite).title).toBe('b');
  });

  it('have no top favourite when there are none', async () => {
    const { select } = await createStoreWithBookmarks(['a']);
    expect(select(selectTopFavorite)).toBeNull();
  });
});

describe('moveBookmark', () => {
  it('changes one record', async () => {
    const { dispatch, select, bookmarks } = await createStoreWithBookmarks([
      'a',
      'b',
      'c',
    ]);
    await dispatch(moveBookmark(bookmarks[2].id, 1));
    const changedBookmarks = select(selectBookmarks).filter(
      bookmark => !bookmarks.includes(bookmark),
    );
    expect(changedBookmarks).toMatchObject([{ title: 'c' }]);
  });

  it('keeps the order after a gap is exhausted', async () => {
    const { dispatch, select, getTitles } = await createStoreWithBookmarks([
      'a',
      'b',
      'c',
      'd',
    ]);
    for (let moveCount = 0; moveCount < 61; moveCount++) {
      await dispatch(moveBookmark(select(selectBookmarks)[2].id, 1));
    }
    expect(getTitles()).toEqual(['a', 'c', 'b', 'd']);
  });

  it('matches an array splice for any sequence of moves', async () => {
    const indexes = fc.nat(4);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(indexes, indexes), { maxLength: 80, size: 'max' }),
        async moves => {
          const expectedTitles = ['a', 'b', 'c', 'd', 'e'];
          const { dispatch, select, getTitles } =
            await createStoreWithBookmarks(expectedTitles);
          for (const [fromIndex, toIndex] of moves) {
            await dispatch(
              moveBookmark(select(selectBookmarks)[fromIndex].id, toIndex),
            );
            expectedTitles.splice(
              toIndex,
              0,
              ...expectedTitles.splice(fromIndex, 1),
            );
          }
          expect(getTitles()).toEqual(expectedTitles);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});
