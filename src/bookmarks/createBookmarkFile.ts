import type { Bookmark } from './bookmarksSlice';
import { FAVORITE_ATTRIBUTE } from './parseBookmarkFile';

/** Writes `bookmarks`, in order, in the Netscape format that browsers import. */
export function createBookmarkFile(bookmarks: readonly Bookmark[]): string {
  return [
    '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
    '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
    '<TITLE>Bookmarks</TITLE>',
    '<H1>Bookmarks</H1>',
    '<DL><p>',
    ...bookmarks.map(formatBookmark),
    '</DL><p>',
    '',
  ].join('\n');
}

function formatBookmark({
  url,
  title,
  createdAt,
  isFavorite,
}: Bookmark): string {
  const attributes = [
    `HREF="${escapeHtml(url)}"`,
    `ADD_DATE="${Math.floor(createdAt / 1000)}"`,
  ];
  if (isFavorite) {
    attributes.push(`${FAVORITE_ATTRIBUTE.toUpperCase()}="true"`);
  }
  return `    <DT><A ${attributes.join(' ')}>${escapeHtml(title)}</A>`;
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Uses only the four entities that every browser's importer decodes. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}
