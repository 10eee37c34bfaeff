import { selectBookmarks } from '../../src/bookmarks/bookmarkSelectors';
import {
  addBookmark,
  toggleFavorite,
} from '../../src/bookmarks/bookmarkThunks';
import { createBookmarkFile } from '../../src/bookmarks/createBookmarkFile';
import { importBookmarkFile } from '../../src/bookmarks/importBookmarkFile';
import { readBookmarkFile } from '../../src/bookmarks/readBookmarkFile';
import { createTestStore } from '../support/createTestStore';

const HEADER = '<!DOCTYPE NETSCAPE-Bookmark-file-1>\n';
const EXPORT = `${HEADER}<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<DL><p>
  <DT><H3>Coast</H3>
  <DL><p>
    <DT><A HREF="https://tides.example/?a=1&amp;b=2">Marées &amp; tides</A>
    <DD>A description
    <DT><A HREF="place:sort=8">Most visited</A>
  </DL><p>
  <DT><A HREF="https://news.example/">News</A>
</DL>`;
const EXPECTED_BOOKMARKS = [
  { url: 'https://tides.example/?a=1&b=2', title: 'Marées & tides' },
  { url: 'https://news.example/', title: 'News' },
];

function createFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

function createExport(bookmarkCount) {
  const links = Array.from(
    { length: bookmarkCount },
    (_, index) => `<DT><A HREF="https://a.example/${index}">A</A>`,
  );
  return HEADER + links.join('\n');
}

async function importIntoEmptyStore(file, onProgress = () => {}) {
  const { dispatch, select } = await createTestStore();
  const result = await dispatch(importBookmarkFile(file, onProgress));
  return { result, bookmarks: select(selectBookmarks) };
}

describe('readBookmarkFile', () => {
  const readExport = html => readBookmarkFile(createFile(html), () => {});

  it('flattens directories and counts links of other schemes', async () => {
    expect(await readExport(EXPORT)).toMatchObject({
      bookmarks: EXPECTED_BOOKMARKS,
      skippedCount: 1,
    });
  });

  it('ends a link without a closing tag at the next item', async () => {
    const { bookmarks } = await readExport(EXPORT.replaceAll('</A>', ''));
    expect(bookmarks).toMatchObject(EXPECTED_BOOKMARKS);
  });
});

describe('importBookmarkFile', () => {
  it.each([
    ['CRLF line ends', EXPORT.replaceAll('\n', '\r\n')],
    ['CR line ends', EXPORT.replaceAll('\n', '\r')],
    ['lower-case tags', EXPORT.replace(/<[^>]+>/g, tag => tag.toLowerCase())],
    ['a UTF-8 byte-order mark', `\ufeff${EXPORT}`],
    ['UTF-16 text', Buffer.from(`\ufeff${EXPORT}`, 'utf16le')],
    [
      'windows-1252 text',
      Buffer.from(EXPORT.replace('UTF-8', 'windows-1252'), 'latin1'),
    ],
    ['no doctype', EXPORT.replace(HEADER, '')],
  ])('reads a file with %s', async (_description, content) => {
    const { bookmarks } = await importIntoEmptyStore(createFile(content));
    expect(bookmarks).toMatchObject(EXPECTED_BOOKMARKS);
  });

  it("reads Pocket's list format", async () => {
    const html =
      '<title>Pocket Export</title><ul><li><a href="https://a.example/" time_added="1">A</a></li></ul>';
    const { bookmarks } = await importIntoEmptyStore(createFile(html));
    expect(bookmarks).toMatchObject([
      { url: 'https://a.example/', title: 'A' },
    ]);
  });

  it('counts added, already saved and skipped links', async () => {
    const { dispatch } = await createTestStore();
    await dispatch(addBookmark({ url: 'https://NEWS.example', title: 'Mine' }));
    const result = await dispatch(
      importBookmarkFile(createFile(EXPORT), () => {}),
    );
    expect(result).toEqual({
      kind: 'imported',
      addedCount: 1,
      alreadySavedCount: 1,
      skippedCount: 1,
    });
  });

  it('adds a URL that the file repeats once', async () => {
    const { bookmarks } = await importIntoEmptyStore(
      createFile(EXPORT + EXPORT),
    );
    expect(bookmarks).toHaveLength(2);
  });

  it('accepts 10,000 bookmarks', async () => {
    const { result } = await importIntoEmptyStore(
      createFile(createExport(10_000)),
    );
    expect(result.addedCount).toBe(10_000);
  });

  it('reports progress partway through a large file', async () => {
    const fractions = [];
    await importIntoEmptyStore(createFile(createExport(2000)), fraction =>
      fractions.push(fraction),
    );
    expect(fractions.some(fraction => fraction > 0 && fraction < 1)).toBe(true);
  });

  it.each([
    ['emptyFile', createFile(' \n')],
    ['zipArchive', createFile('PK\u0003\u0004data')],
    [
      'notBookmarkFile',
      createFile('<html><a href="https://a.example/">A page</a>'),
    ],
    ['notBookmarkFile', createFile('{"roots": {}}')],
    ['noBookmarks', createFile(createExport(0))],
    ['tooManyBookmarks', createFile(createExport(10_001))],
    ['tooLarge', { ...createFile(EXPORT), byteCount: 20 * 1024 * 1024 + 1 }],
    [
      'tooLarge',
      {
        byteCount: null,
        readBytes: async () => new Uint8Array(20 * 1024 * 1024 + 1),
      },
    ],
    [
      'unreadable',
      { byteCount: 1, readBytes: () => Promise.reject(new Error('Denied')) },
    ],
  ])('refuses a file as %s and changes nothing', async (kind, file) => {
    expect(await importIntoEmptyStore(file)).toEqual({
      result: { kind },
      bookmarks: [],
    });
  });
});

it('reproduces an exported list on import', async () => {
  const { dispatch, select } = await createTestStore();
  await dispatch(
    addBookmark({
      url: "https://a.example/'?x=1&copy=2&lt;",
      title: '</A><script>"&amp;',
    }),
  );
  await dispatch(
    addBookmark({ url: 'https://b.example/', title: 'مد وجزر 🌊' }),
  );
  await dispatch(toggleFavorite(select(selectBookmarks)[1].id));
  const exportedBookmarks = select(selectBookmarks);

  const { bookmarks } = await importIntoEmptyStore(
    createFile(createBookmarkFile(exportedBookmarks)),
  );

  expect(bookmarks).toMatchObject(
    exportedBookmarks.map(({ url, title, isFavorite }) => ({
      url,
      title,
      isFavorite,
    })),
  );
});
