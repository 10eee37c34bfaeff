import { decodeHtml } from '../page/decodeHtml';
import type { PickedFile } from '../services/Services';
import {
  createBookmarkFileParser,
  type BookmarkFile,
} from './parseBookmarkFile';

const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_FILE_BOOKMARK_COUNT = 10_000;

/** Characters parsed between two updates of the screen. */
const CHUNK_LENGTH = 64 * 1024;
const HEADER_LENGTH = 4096;
/** Tells an export from a saved web page, whose links are not bookmarks. */
const EXPORT_MARKER =
  /NETSCAPE-Bookmark-file|<title>\s*(Pocket Export|Bookmarks)\s*<|<dl>\s*<p>\s*<dt>|\s(add_date|time_added)=/i;

export type FileProblem =
  | 'tooLarge'
  | 'tooManyBookmarks'
  | 'emptyFile'
  | 'zipArchive'
  | 'notBookmarkFile'
  | 'noBookmarks'
  | 'unreadable';

/** Resolves to the file's bookmarks, or to the reason for refusing it. */
export async function readBookmarkFile(
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<BookmarkFile | FileProblem> {
  if (file.byteCount !== null && file.byteCount > MAX_FILE_BYTE_COUNT) {
    return 'tooLarge';
  }
  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) {
    return 'unreadable';
  }
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return 'tooLarge';
  }
  const html = decodeHtml(bytes, 'text/html');
  if (html.trim() === '') {
    return 'emptyFile';
  }
  // Safari on iOS exports a ZIP archive that contains the HTML file.
  if (html.startsWith('PK\u0003\u0004')) {
    return 'zipArchive';
  }
  if (!EXPORT_MARKER.test(html.slice(0, HEADER_LENGTH))) {
    return 'notBookmarkFile';
  }
  return parseInChunks(html, onProgress);
}

async function parseInChunks(
  html: string,
  onProgress: (fraction: number) => void,
): Promise<BookmarkFile | FileProblem> {
  const parser = createBookmarkFileParser();
  const { bookmarks } = parser.file;
  for (
    let offset = 0;
    offset < html.length && bookmarks.length <= MAX_FILE_BOOKMARK_COUNT;
    offset += CHUNK_LENGTH
  ) {
    onProgress(offset / html.length);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  if (bookmarks.length > MAX_FILE_BOOKMARK_COUNT) {
    return 'tooManyBookmarks';
  }
  return bookmarks.length === 0 ? 'noBookmarks' : parser.file;
}
