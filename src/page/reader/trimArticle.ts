import { appendCaption } from '../blocks/attachCaption';
import { getBlockText, measureBlock } from '../blocks/blockText';
import { resemblesBeacon } from '../blocks/createImageBlock';

import type { PageBlock } from '../pageModel';
import { isProse } from '../sections/outline';

/** Above this share of linked text, a block points to another page instead of saying something. */
const MAX_LINK_SHARE = 0.7;
const MAX_NOTICE_LENGTH = 250;
const MAX_LABEL_LENGTH = 25;
const MAX_DATELINE_LENGTH = 110;
/** A heading like "Related" ends the article only when at least this share precedes it. */
const MIN_SHARE_BEFORE_APPENDIX = 0.6;

const SENTENCE_END = /[.!?…。！？"”’»)]$/;
const DATELINE =
  /^(?:by|posted|published|updated)\b|\b\d{1,2}:\d\d\b|\b(?:19|20)\d\d\b/i;
const IMAGE_CREDIT =
  /^\(?(?:©|(?:image|photo|photograph|picture)s?(?: credits?| source)?\s*(?::|by\b|courtesy|copyright))|\((?:image|photo)[^()]*\)$|getty images\)?$/i;
const CROSS_REFERENCE =
  /^\W*(?:related|read (?:more|also|next)|see (?:more|also)|also (?:read|see)|don.t miss|more|watch)\b[^:]{0,15}:/i;
const SITE_NOTICE =
  /^\W*(?:advertisement|sponsored|loading)\b.{0,20}$|^\W*(?:subscribe|sign up|click here|follow (?:us|me)|share this)\b|\b(?:our|the) newsletters?\b|\byour inbox\b|all rights reserved|^copyright\b|enable javascript|\byour browser does\b/i;
const APPENDIX_HEADING =
  /^(?:related(?: \w+)?|you (?:may|might) (?:also )?like|recommended(?: for you)?|read (?:more|next)|more (?:from .+|.*stories|news)|about the authors?|(?:\d+ )?comments?|leave a (?:reply|comment)|most (?:read|popular))\W*$/i;

/** Removes what Readability leaves around and inside the text: links, notices and labels. */
export function trimArticle(blocks: PageBlock[], title: string): PageBlock[] {
  const contentBlocks = foldCaptions(removeAppendix(blocks)).filter(
    block => !isClutter(block, title),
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
function foldCaptions(blocks: PageBlock[]): PageBlock[] {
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

function isClutter(block: PageBlock, title: string): boolean {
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
  const isPointer =
    block.kind === 'paragraph' &&
    linkLength > textLength * MAX_LINK_SHARE &&
    !text.endsWith('.') &&
    !text.startsWith('http');
  const isNotice =
    textLength <= MAX_NOTICE_LENGTH &&
    (SITE_NOTICE.test(text) || (linkLength > 0 && CROSS_REFERENCE.test(text)));
  return isPointer || isNotice || text.replaceAll('\n', ' ') === title;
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
      !(isLabel(block) && !('listDepth' in block))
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
    text.length <= MAX_LABEL_LENGTH &&
    !SENTENCE_END.test(text)
  );
}
