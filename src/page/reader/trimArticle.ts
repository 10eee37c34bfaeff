import { appendCaption } from '../blocks/attachCaption';
import { getBlockText, hasLink, measureBlock } from '../blocks/blockText';
import { resemblesBeacon } from '../blocks/createImageBlock';
import type { PageBlock } from '../pageModel';
import { isProse } from '../sections/outline';

/** Above this share of linked text, a block points to another page instead of saying something. */
const MAX_LINK_SHARE = 0.7;
const MAX_NOTICE_LENGTH = 250;
const MAX_BUTTON_LABEL_LENGTH = 25;
const MAX_DATELINE_LENGTH = 110;
/** A heading like "Related" ends the article only when at least this share precedes it. */
const MIN_SHARE_BEFORE_APPENDIX = 0.6;

const SENTENCE_END = /[.!?…。！？"”’»)]$/;
/** An author line, a time of day, or a year beside a day of the month. */
const DATELINE =
  /^by\b|\b\d{1,2}:\d\d\b|\b\d{1,2}\D{1,14}(?:19|20)\d\d\b|\b(?:19|20)\d\d\D\d{1,2}\D|\b(?:minutes?|hours?|days?) ago\b/i;
const IMAGE_CREDIT =
  /^\(?(?:©|(?:image|photo|photograph|picture)s?(?: credits?| source)?\s*(?::|by\b|courtesy|copyright))|\((?:image|photo)[^()]*\)$/i;
const CROSS_REFERENCE =
  /^\W*(?:related|read (?:more|also|next)|see (?:more|also)|also (?:read|see)|don.t miss|more|watch)\b[^:]{0,15}:/i;
const SITE_NOTICE =
  /^\W*(?:advertisement|sponsored(?: content)?|loading)\W*$|^\W*(?:click here|follow (?:us|me) on|share this)\b|\b(?:subscribe|sign up)\b.{0,40}\bnewsletters?\b|all rights reserved|^copyright\W+(?:c\W+)?\d{4}|enable javascript/i;
/** Without a link, these words start ordinary sentences too. */
const CALL_TO_ACTION =
  /^\W*(?:subscribe|sign up|follow)\b|\bnewsletters?\b|\byour inbox\b/i;
const WIDGET_LABEL =
  /^(?:(?:\d+ )?comments?|share|tags?|topics?|related|like this)\W*$/i;
const APPENDIX_HEADING =
  /^(?:related(?: \w+)?|you (?:may|might) (?:also )?like|recommended(?: for you)?|read (?:more|next)|more (?:from .+|.*stories|news)|about the authors?|(?:\d+ )?comments?|leave a (?:reply|comment)|most (?:read|popular))\W*$/i;

/** Removes what Readability leaves around and inside the text: links, notices and labels. */
export function trimArticle(blocks: PageBlock[], title: string): PageBlock[] {
  const contentBlocks = mergeCaptions(removeAppendix(blocks)).filter(
    (block, index, allBlocks) =>
      !isBoilerplateBlock(block, title) || isInTextList(allBlocks, index),
  );
  return trimEnd(trimStart(contentBlocks));
}

function removeAppendix(blocks: PageBlock[]): PageBlock[] {
  const texts = blocks.map(getBlockText);
  const minLength = texts.join('').length * MIN_SHARE_BEFORE_APPENDIX;
  let length = 0;
  for (const [index, text] of texts.entries()) {
    if (
      length >= minLength &&
      blocks[index].kind === 'heading' &&
      APPENDIX_HEADING.test(text)
    ) {
      return blocks.slice(0, index);
    }
    length += text.length;
  }
  return blocks;
}

/** Moves captions out of the running text: into their image, or away when it is gone. */
function mergeCaptions(blocks: PageBlock[]): PageBlock[] {
  const keptBlocks: PageBlock[] = [];
  blocks.forEach((block, index) => {
    const text = getBlockText(block);
    const isTableHeader = blocks[index + 1]?.kind === 'tableCell';
    const isCredit =
      block.kind === 'paragraph' &&
      text.length <= MAX_NOTICE_LENGTH &&
      IMAGE_CREDIT.test(text);
    const previousBlock = keptBlocks.at(-1);
    if (!isCredit && (block.kind !== 'note' || isTableHeader)) {
      keptBlocks.push(block);
    } else if (previousBlock?.kind === 'image') {
      appendCaption(previousBlock, text);
    }
  });
  return keptBlocks;
}

/** Whether the block is a list item beside one of plain text, such as a linked ingredient. */
function isInTextList(blocks: PageBlock[], index: number): boolean {
  return (
    isListItem(blocks[index]) &&
    [blocks[index - 1], blocks[index + 1]].some(
      block => isListItem(block) && !hasLink(block),
    )
  );
}

function isListItem(block: PageBlock | undefined): boolean {
  return block !== undefined && 'listDepth' in block;
}

function isBoilerplateBlock(block: PageBlock, title: string): boolean {
  if (block.kind === 'image') {
    return resemblesBeacon(block);
  }
  if (
    (block.kind !== 'paragraph' && block.kind !== 'heading') ||
    block.isQuoted
  ) {
    return false;
  }
  const text = getBlockText(block);
  const { textLength, linkLength } = measureBlock(block);
  const isLinkOnly =
    block.kind === 'paragraph' &&
    linkLength > textLength * MAX_LINK_SHARE &&
    !text.endsWith('.') &&
    !text.startsWith('http');
  const isNotice =
    textLength <= MAX_NOTICE_LENGTH &&
    (SITE_NOTICE.test(text) ||
      (linkLength > 0 &&
        (CROSS_REFERENCE.test(text) || CALL_TO_ACTION.test(text))));
  return isLinkOnly || isNotice || text.replaceAll('\n', ' ') === title;
}

/** Removes the dates, author lines and button labels before the first full paragraph. */
function trimStart(blocks: PageBlock[]): PageBlock[] {
  const proseIndex = blocks.findIndex(
    block => isProse(measureBlock(block)) && !isDateline(block),
  );
  const introduction = blocks.slice(0, Math.max(0, proseIndex));
  const hasDateline = introduction.some(isDateline);
  return blocks.filter(
    (block, index) =>
      index >= proseIndex ||
      !(
        block.kind === 'rule' ||
        isDateline(block) ||
        (hasDateline && isLabel(block))
      ),
  );
}

/** Removes headings without a section, and labels such as "Comments". */
function trimEnd(blocks: PageBlock[]): PageBlock[] {
  let end = blocks.length;
  while (end > 0) {
    const block = blocks[end - 1];
    if (
      block.kind !== 'heading' &&
      block.kind !== 'rule' &&
      !WIDGET_LABEL.test(getBlockText(block))
    ) {
      break;
    }
    end--;
  }
  return blocks.slice(0, end);
}

function isDateline(block: PageBlock): boolean {
  const text = getBlockText(block);
  return (
    block.kind === 'paragraph' &&
    !isListItem(block) &&
    text.length <= MAX_DATELINE_LENGTH &&
    DATELINE.test(text) &&
    !SENTENCE_END.test(text)
  );
}

function isLabel(block: PageBlock): boolean {
  const text = getBlockText(block);
  return (
    block.kind === 'paragraph' &&
    !block.isQuoted &&
    !isListItem(block) &&
    text.length <= MAX_BUTTON_LABEL_LENGTH &&
    !SENTENCE_END.test(text)
  );
}
