import { writeBookmarks } from '../../src/bookmarks/bookmarkThunks';
import { mergeDocuments } from '../../src/sync/mergeDocuments';
import { createBookmarkRecord } from '../support/createRecords';
import { createTestStore } from '../support/createTestStore';
import { getStoredRecords } from '../support/getStoredRecords';

function mergeBookmark(id, overrides) {
  return mergeDocuments('bookmarks', [
    { id, data: createBookmarkRecord(id, overrides) },
  ]);
}

it.each([
  [9, 'local', true],
  [10, 'remote', false],
  [11, 'remote', false],
])(
  'merges a remote updatedAt of %i into a queued one of 10',
  async (updatedAt, title, isQueued) => {
    const { dispatch, select } = await createTestStore();
    await dispatch(
      writeBookmarks([
        createBookmarkRecord('a', { title: 'local', updatedAt: 10 }),
      ]),
    );

    dispatch(mergeBookmark('a', { title: 'remote', updatedAt }));

    expect(select(state => state.bookmarks.get('a'))).toMatchObject({
      record: { title },
      isQueued,
      isAcknowledged: true,
    });
  },
);

it('leaves the table untouched by a version that it already holds', async () => {
  const { dispatch, select } = await createTestStore();
  const times = { createdAt: 1, updatedAt: 1 };
  dispatch(mergeBookmark('a', times));
  const table = select(state => state.bookmarks);

  dispatch(mergeBookmark('a', times));

  expect(select(state => state.bookmarks)).toBe(table);
});

it('normalizes the URL, title and faviconKey, and drops unknown fields', async () => {
  const { dispatch, select } = await createTestStore();
  const times = { createdAt: 1, updatedAt: 1 };

  dispatch(
    mergeBookmark('a', {
      ...times,
      url: 'https://user:secret@EXAMPLE.org/b/../a',
      title: ' a\n',
      faviconKey: 'other.example',
      role: 'admin',
    }),
  );

  expect(select(state => state.bookmarks.get('a').record)).toEqual(
    createBookmarkRecord('a', times),
  );
});

it.each([
  ['another scheme', 'a', { url: 'file:///a' }],
  ['a URL that does not parse', 'a', { url: 'https://[/' }],
  ["an id that differs from the document's", 'a', { id: 'b' }],
  ['an id that every object inherits', 'constructor', {}],
  ['a tombstone with a URL', 'a', { deleted: true }],
  ['a fractional time', 'a', { updatedAt: 0.5 }],
])('skips a document with %s', async (_, id, overrides) => {
  const { dispatch, select } = await createTestStore();

  dispatch(mergeBookmark(id, overrides));

  expect(getStoredRecords(select(state => state.bookmarks))).toEqual({});
});
