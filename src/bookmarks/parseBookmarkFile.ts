import { Parser } from 'htmlparser2';
import { createPageFields, type PageFields } from '../store/recordFields';

export interface ParsedBookmark extends PageFields {
  isFavorite: boolean;
}

export interface BookmarkFile {
  bookmarks: ParsedBookmark[];
  /** Links that cannot be stored: other schemes, and invalid or overlong URLs. */
  skippedCount: number;
}

export interface BookmarkFileParser {
  /** What has been read so far. */
  file: BookmarkFile;
  write(htmlChunk: string): void;
  end(): void;
}

/** Marks a favourite in Porthole's exports. Browsers ignore it. */
export const FAVORITE_ATTRIBUTE = 'porthole_favorite';

/** Tags that end a link whose `</A>` is missing. */
const ITEM_TAGS = new Set(['a', 'dd', 'dl', 'dt', 'li']);

/** Exports never close `<DT>` or `<p>`, so the parser's stack would grow with each. */
class FlatParser extends Parser {
  protected isVoidElement(name: string): boolean {
    return name !== 'a';
  }
}

/** Reads a browser's or Pocket's HTML export, in document order. */
export function parseBookmarkFile(html: string): BookmarkFile {
  const parser = createBookmarkFileParser();
  parser.write(html);
  parser.end();
  return parser.file;
}

/** The incremental form of `parseBookmarkFile`, for showing progress. */
export function createBookmarkFileParser(): BookmarkFileParser {
  const file: BookmarkFile = { bookmarks: [], skippedCount: 0 };
  let openLink: { url: string; title: string; isFavorite: boolean } | null =
    null;

  function closeLink(): void {
    if (openLink === null) {
      return;
    }
    const fields = createPageFields(openLink);
    if (fields === null) {
      file.skippedCount += 1;
    } else {
      file.bookmarks.push({ ...fields, isFavorite: openLink.isFavorite });
    }
    openLink = null;
  }

  const parser = new FlatParser({
    onopentag(name, attributes) {
      if (ITEM_TAGS.has(name)) {
        closeLink();
      }
      if (name === 'a' && attributes.href !== undefined) {
        const isFavorite = FAVORITE_ATTRIBUTE in attributes;
        openLink = { url: attributes.href, title: '', isFavorite };
      }
    },
    ontext(text) {
      if (openLink !== null) {
        openLink.title += text;
      }
    },
    onclosetag(name) {
      if (name === 'a') {
        closeLink();
      }
    },
  });
  return { file, write: chunk => parser.write(chunk), end: () => parser.end() };
}
