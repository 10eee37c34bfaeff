import { getBlockText } from '../blocks/blockText';
import type { PageBlock } from '../pageModel';
import { isNextPageLink } from './containerRoles';
import {
  getUnlinkedLength,
  isHeadlineLink,
  isMenuText,
  isProse,
  measureRange,
  MIN_CONTENT_LENGTH,
  type MarkedOutline,
  type PageOutline,
  type Section,
} from './outline';

/** Fewer links or fields before the content are no obstacle. */
const MIN_LEADING_CONTROL_COUNT = 3;
const MAX_BLOCK_COUNT_BEFORE_HEADLINE = 2;
const MIN_MENU_LINK_COUNT = 5;
const MAX_SLOGAN_LENGTH = 200;
const LEGAL_NOTICE = /©|\bcopyright\b|all rights reserved/i;

/** Everything before an article's headline, unless the article itself seems to be there. */
export function findArticleHeader(
  outline: MarkedOutline,
  headlineIndex: number,
): Section | null {
  const proseBefore = sumProseLength(outline, 0, headlineIndex);
  const proseAfter = sumProseLength(
    outline,
    headlineIndex,
    outline.blocks.length,
  );
  return headlineIndex > MAX_BLOCK_COUNT_BEFORE_HEADLINE &&
    proseBefore < proseAfter
    ? createLeadingSection(outline, headlineIndex)
    : null;
}

/** The menus and search box before the first content at or after `mainStart`. */
export function findPageHeader(
  outline: MarkedOutline,
  mainStart: number,
): Section | null {
  const { blocks, sizes, isChrome } = outline;
  const contentIndex = blocks.findIndex(
    (_, index) => index >= mainStart && isContent(outline, index),
  );
  if (contentIndex === -1) {
    return null;
  }
  // A linked heading starts a result or teaser, and only its notes belong to it.
  const firstBlock = blocks[contentIndex];
  const isTeaser =
    firstBlock.kind === 'heading' && firstBlock.href !== undefined;
  let end = contentIndex;
  while (end > mainStart && !isChrome[end - 1]) {
    const block = blocks[end - 1];
    const isPartOfContent = isTeaser
      ? block.kind === 'note' || block.kind === 'image'
      : !isControl(block) && !isMenuText(sizes[end - 1]);
    if (!isPartOfContent) {
      break;
    }
    end--;
  }
  const leadingSize = measureRange(outline, 0, end);
  const controlCount =
    leadingSize.linkCount + blocks.slice(0, end).filter(isControl).length;
  const contentLength = measureRange(outline, end).textLength;
  const isBeforeContent =
    end === mainStart ||
    contentLength >= Math.max(MIN_CONTENT_LENGTH, leadingSize.textLength / 2);
  return isBeforeContent && controlCount >= MIN_LEADING_CONTROL_COUNT
    ? createLeadingSection(outline, end)
    : null;
}

/** The links and legal notices after an article's last content. */
export function findArticleFooter(outline: MarkedOutline): Section | null {
  const { blocks, sizes, isChrome } = outline;
  let start = blocks.length;
  while (start > 0) {
    const index = start - 1;
    const isText =
      isProse(sizes[index]) ||
      isHeadlineLink(sizes[index]) ||
      isStructuredText(blocks[index]);
    if (
      !isChrome[index] &&
      isText &&
      !LEGAL_NOTICE.test(getBlockText(blocks[index]))
    ) {
      break;
    }
    start--;
  }
  // Short closing lines are still part of the article.
  while (
    start < blocks.length &&
    !isChrome[start] &&
    !isMenuText(sizes[start])
  ) {
    start++;
  }
  const followsHeading =
    blocks[start - 1]?.kind === 'heading' && !isChrome[start];
  return !followsHeading &&
    measureRange(outline, start).linkCount >= MIN_MENU_LINK_COUNT
    ? { start, end: blocks.length, role: 'footer' }
    : null;
}

/** Runs of one-word links that no heading or sentence introduces. */
export function findMenus(outline: MarkedOutline): Section[] {
  const { blocks, sizes, isChrome } = outline;
  if (getUnlinkedLength(measureRange(outline, 0)) < MIN_CONTENT_LENGTH) {
    return [];
  }
  const menus: Section[] = [];
  let start = 0;
  for (let end = 0; end <= blocks.length; end++) {
    const block = blocks[end];
    if (
      block?.kind === 'paragraph' &&
      block.href !== undefined &&
      !isChrome[end] &&
      isMenuText(sizes[end]) &&
      !isNumbered(block)
    ) {
      continue;
    }
    if (
      end - start >= MIN_MENU_LINK_COUNT &&
      !isIntroduction(blocks[start - 1]) &&
      !blocks.slice(start, end).some(isNextPageLink)
    ) {
      menus.push({ start, end, role: 'navigation' });
    }
    start = end + 1;
  }
  return menus;
}

/** Extends `header` over a date or a slogan to the first of `menus` that follows it. */
export function extendToMenu(
  outline: PageOutline,
  header: Section,
  menus: Section[],
): Section {
  const menu = menus.find(({ start }) => start > header.end);
  if (
    menu === undefined ||
    measureRange(outline, header.end, menu.start).textLength > MAX_SLOGAN_LENGTH
  ) {
    return header;
  }
  const isOnlyText = outline.blocks
    .slice(header.end, menu.start)
    .every(
      block =>
        block.kind === 'paragraph' &&
        block.href === undefined &&
        block.marker === undefined,
    );
  return isOnlyText ? { ...header, end: menu.end } : header;
}

function createLeadingSection(outline: PageOutline, end: number): Section {
  const hasTextField = outline.blocks
    .slice(0, end)
    .some(block => block.kind === 'field' && block.field.kind === 'text');
  const isSearch =
    hasTextField &&
    measureRange(outline, 0, end).linkCount < MIN_LEADING_CONTROL_COUNT;
  return { start: 0, end, role: isSearch ? 'search' : 'navigation' };
}

function isContent(
  { blocks, sizes, isChrome }: MarkedOutline,
  index: number,
): boolean {
  const block = blocks[index];
  const size = sizes[index];
  if (isChrome[index]) {
    return false;
  }
  switch (block.kind) {
    case 'heading':
      // A short linked h1 is the site's logo.
      return block.level > 1 || !isMenuText(size);
    case 'field':
      return block.field.kind === 'text' && block.field.inputKind !== 'text';
    default:
      return isProse(size) || isHeadlineLink(size) || isStructuredText(block);
  }
}

function isControl(block: PageBlock): boolean {
  return (
    block.kind === 'field' ||
    (block.kind === 'image' && block.href !== undefined)
  );
}

function isStructuredText(block: PageBlock): boolean {
  return (
    block.kind === 'code' ||
    block.kind === 'tableCell' ||
    block.kind === 'tableRow' ||
    isNumbered(block)
  );
}

function isNumbered(block: PageBlock): boolean {
  return 'marker' in block && block.marker?.endsWith('.') === true;
}

function isIntroduction(block: PageBlock | undefined): boolean {
  return (
    block !== undefined &&
    (block.kind === 'heading' || /[:：.。]$/.test(getBlockText(block)))
  );
}

function sumProseLength(
  { sizes, isChrome }: MarkedOutline,
  start: number,
  end: number,
): number {
  let proseLength = 0;
  for (let index = start; index < end; index++) {
    if (!isChrome[index] && isProse(sizes[index])) {
      proseLength += sizes[index].textLength;
    }
  }
  return proseLength;
}
