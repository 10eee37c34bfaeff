// The entry of the bundle that checkDomainModules.ts runs.
import { parseBookmarkFile } from '../../src/bookmarks/parseBookmarkFile';
import { createFaviconPng } from '../../src/favicons/createFaviconPng';
import { resolveKey } from '../../src/keyboard/resolveKey';
import { decodeHtml } from '../../src/page/decodeHtml';
import { extractArticle } from '../../src/page/extractArticle';
import { encodeEntries } from '../../src/page/forms/encodeEntries';
import { parsePage } from '../../src/page/parsePage';
import { classifyInput } from '../../src/url/classifyInput';

global.entryPoints = {
  classifyInput,
  createFaviconPng,
  decodeHtml,
  encodeEntries,
  extractArticle,
  parseBookmarkFile,
  parsePage,
  resolveKey,
};
