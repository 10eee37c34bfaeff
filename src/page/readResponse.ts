import type { HttpResponse } from '../services/HttpClient';
import { BlockWriter } from './blocks/BlockWriter';
import { decodeDocument, decodeHtml } from './decodeHtml';
import {
  createEmptyPage,
  MAX_BLOCK_COUNT,
  type PageBlock,
  type ParsedPage,
} from './pageModel';
import { parsePage } from './parsePage';

export const PAGE_ACCEPT_HEADER =
  'text/html,application/xhtml+xml,text/plain;q=0.9,*/*;q=0.8';

export type ResponseContent =
  /** `html` is the source for reader mode, and null for text and images. */
  | { kind: 'page'; page: ParsedPage; html: string | null }
  | { kind: 'httpError'; status: number }
  | { kind: 'unsupportedType'; mimeType: string }
  | { kind: 'emptyPage' };

const HTML_TYPE = /^(?:text\/html|application\/xhtml\+xml)$/;
const IMAGE_TYPE = /^image\/(?:png|jpe?g|gif|webp|bmp)$/;
const PROSE_TYPE = /^text\/(?:plain|markdown)$/;
const SOURCE_CODE_TYPE =
  /^text\/|^application\/(?:.+\+)?(?:json|xml|javascript)$/;
const SNIFFED_BYTE_COUNT = 512;

export function readResponse(response: HttpResponse): ResponseContent {
  const content = readBody(response);
  const hasErrorPage =
    content.kind === 'page' && content.page.blocks.length > 0;
  return response.status >= 400 && !hasErrorPage
    ? { kind: 'httpError', status: response.status }
    : content;
}

function readBody({ url, contentType, bytes }: HttpResponse): ResponseContent {
  if (bytes.length === 0) {
    return { kind: 'emptyPage' };
  }
  const mimeType =
    contentType?.split(';')[0].trim().toLowerCase() || sniffMimeType(bytes);
  if (HTML_TYPE.test(mimeType)) {
    const { text: html, encoding } = decodeDocument(bytes, contentType);
    return wrapPage({ ...parsePage(html, url), encoding }, html);
  }
  if (IMAGE_TYPE.test(mimeType)) {
    return wrapBlocks(
      [{ kind: 'image', source: url, caption: '', isCaptionVisible: false }],
      url,
    );
  }
  if (PROSE_TYPE.test(mimeType)) {
    return wrapBlocks(createProseBlocks(decodeHtml(bytes, contentType)), url);
  }
  if (SOURCE_CODE_TYPE.test(mimeType)) {
    return wrapBlocks(createCodeBlocks(decodeHtml(bytes, contentType)), url);
  }
  return { kind: 'unsupportedType', mimeType };
}

/** For a response without a Content-Type header. */
function sniffMimeType(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, SNIFFED_BYTE_COUNT));
  if (start.includes('\0') || start.startsWith('%PDF-')) {
    return 'application/octet-stream';
  }
  return /<[a-z!]/i.test(start) ? 'text/html' : 'text/plain';
}

function wrapBlocks(blocks: PageBlock[], url: string): ResponseContent {
  return wrapPage({ ...createEmptyPage(url), blocks }, null);
}

function wrapPage(page: ParsedPage, html: string | null): ResponseContent {
  const isEmpty =
    page.blocks.length === 0 &&
    page.refresh === null &&
    !page.needsJavaScript &&
    !page.isTruncated;
  return isEmpty
    ? { kind: 'emptyPage' }
    : { kind: 'page', page: limitBlockCount(page), html };
}

function limitBlockCount(page: ParsedPage): ParsedPage {
  return page.blocks.length > MAX_BLOCK_COUNT
    ? {
        ...page,
        blocks: page.blocks.slice(0, MAX_BLOCK_COUNT),
        isTruncated: true,
      }
    : page;
}

/** Keeps the line breaks of `text`, and starts a block at each blank line. */
function createProseBlocks(text: string): PageBlock[] {
  const writer = new BlockWriter();
  for (const line of text.split('\n')) {
    writer.addText(line);
    writer.addLineBreak();
  }
  writer.endTextBlock();
  return writer.blocks;
}

function createCodeBlocks(text: string): PageBlock[] {
  const writer = new BlockWriter();
  writer.format = { kind: 'code' };
  writer.addText(text);
  writer.endTextBlock();
  return writer.blocks;
}
