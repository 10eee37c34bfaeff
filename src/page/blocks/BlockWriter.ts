import type { PageBlock, Span, TextBlock } from '../pageModel';
import { MAX_BLOCK_LENGTH, splitLongText } from './splitLongText';
import { startsNewPhrase } from './startsNewPhrase';

export type SpanStyle = Omit<Span, 'text'>;
export type BlockFormat = { listDepth?: number; isQuoted?: boolean } & (
  { kind: 'paragraph' | 'code' | 'note' } | { kind: 'heading'; level: number }
);

const WHITESPACE_RUN = /[ \t\n\r\f]+/g;
/** Matches when the first letter is Hebrew, Arabic or of a related script. */
const RIGHT_TO_LEFT_START =
  /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]{0,40}?[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Collects text into spans and spans into blocks, collapsing white space as HTML does. */
export class BlockWriter {
  readonly blocks: PageBlock[] = [];
  /** Blocks to leave out of the page. They stay in `blocks`, so that indexes remain valid. */
  readonly discardedBlocks = new Set<PageBlock>();
  style: SpanStyle = {};
  format: BlockFormat = { kind: 'paragraph' };
  /** The inherited `dir` attribute. */
  direction: string | undefined;
  /** The bullet or number for the next text block. */
  marker: string | undefined;
  /** Grows with every text and block, so a change shows that an element had content. */
  writeCount = 0;
  /** Whether an inline element has opened or closed since the last text. */
  isAfterTag = false;

  private spans: Span[] = [];
  private lastStyle: SpanStyle | null = null;
  private textLength = 0;
  private anchorIds: string[] | null = null;
  /** Written only when more text follows in the same block. */
  private separator: '' | ' ' | '\n' = '';

  addText(text: string): void {
    if (text.length > MAX_BLOCK_LENGTH) {
      splitLongText(text).forEach(part => this.addText(part));
    } else if (this.format.kind === 'code') {
      this.appendText(text);
    } else {
      this.addFlowingText(text);
    }
  }

  /** Adjacent links often rely on a style sheet for the space between them. */
  separateLinks(nextHref: string): void {
    const lastHref = this.lastStyle?.href;
    if (
      lastHref !== undefined &&
      lastHref !== nextHref &&
      this.format.kind !== 'code'
    ) {
      this.separator ||= ' ';
    }
  }

  /** Two breaks in a row are how many pages separate paragraphs. */
  addLineBreak(): void {
    if (this.format.kind === 'code') {
      this.appendText('\n');
    } else if (this.separator === '\n') {
      this.endTextBlock();
    } else {
      this.separator = '\n';
    }
  }

  addAnchor(id: string): void {
    (this.anchorIds ??= []).push(id);
  }

  addBlock(block: PageBlock): void {
    this.endTextBlock();
    this.pushBlock(block);
  }

  endTextBlock(): void {
    if (this.lastStyle === null) {
      return;
    }
    const spans =
      this.format.kind === 'code' ? trimBlankLines(this.spans) : this.spans;
    this.spans = [];
    this.lastStyle = null;
    this.textLength = 0;
    if (spans.length > 0) {
      this.pushBlock(this.createTextBlock(spans));
    }
  }

  private addFlowingText(text: string): void {
    const words = text.trim();
    if (words === '') {
      this.separator ||= ' ';
      return;
    }
    if (text[0] !== words[0]) {
      this.separator ||= ' ';
    }
    if (
      this.isAfterTag &&
      this.separator === '' &&
      this.lastStyle !== null &&
      startsNewPhrase(this.spans[this.spans.length - 1], words, this.style)
    ) {
      this.separator = ' ';
    }
    // Most text needs no replacement, and these searches cost far less than one.
    const needsCollapsing =
      words.includes('\n') || words.includes('  ') || words.includes('\t');
    this.appendText(
      needsCollapsing ? words.replace(WHITESPACE_RUN, ' ') : words,
    );
    if (text[text.length - 1] !== words[words.length - 1]) {
      this.separator = ' ';
    }
  }

  private appendText(text: string): void {
    if (this.textLength + text.length > MAX_BLOCK_LENGTH) {
      this.endTextBlock();
    }
    const { spans, style, lastStyle, separator } = this;
    if (lastStyle === null) {
      spans.push({ text, ...style });
    } else if (lastStyle === style) {
      spans[spans.length - 1].text += separator + text;
    } else if (
      lastStyle.href === undefined ||
      lastStyle.href === style.href ||
      separator === ''
    ) {
      spans[spans.length - 1].text += separator;
      spans.push({ text, ...style });
    } else if (style.href === undefined) {
      spans.push({ text: separator + text, ...style });
    } else {
      // The space between two links belongs to neither.
      spans.push({ text: separator }, { text, ...style });
    }
    this.lastStyle = style;
    this.separator = '';
    this.isAfterTag = false;
    this.textLength += separator.length + text.length;
    this.writeCount++;
  }

  private createTextBlock(spans: Span[]): TextBlock {
    const block: TextBlock = { spans, ...this.format };
    const { href, text } = spans[0];
    if (
      href !== undefined &&
      (spans.length === 1 || spans.every(span => span.href === href))
    ) {
      block.href = href;
    }
    if (this.marker !== undefined) {
      block.marker = this.marker;
      this.marker = undefined;
    }
    if (
      block.kind !== 'code' &&
      (this.direction === 'rtl' || RIGHT_TO_LEFT_START.test(text))
    ) {
      block.isRightToLeft = true;
    }
    return block;
  }

  private pushBlock(block: PageBlock): void {
    if (this.anchorIds !== null) {
      block.anchorIds = this.anchorIds;
      this.anchorIds = null;
    }
    this.blocks.push(block);
    this.writeCount++;
  }
}

/** Removes the blank lines around preformatted text, but not its first indentation. */
function trimBlankLines(spans: Span[]): Span[] {
  while (spans.length > 0 && spans[spans.length - 1].text.trim() === '') {
    spans.pop();
  }
  if (spans.length > 0) {
    spans[0].text = spans[0].text.replace(/^\s*\n/, '');
    const lastSpan = spans[spans.length - 1];
    lastSpan.text = lastSpan.text.trimEnd();
  }
  return spans.filter(span => span.text !== '');
}
