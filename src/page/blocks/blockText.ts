import { getLatinLength } from '../html/text';
import type { PageBlock, Span } from '../pageModel';

/** The running text of `block`, which is empty for images, fields and rules. */
export function getBlockText(block: PageBlock): string {
  return 'spans' in block ? getSpanText(block.spans) : '';
}

export function getSpanText(spans: readonly Span[]): string {
  return spans.map(span => span.text).join('');
}

export function joinBlockText(blocks: readonly PageBlock[]): string {
  return blocks.map(getBlockText).join(' ').trim();
}

export function hasLink(block: PageBlock): boolean {
  return 'spans' in block && block.spans.some(span => span.href !== undefined);
}

/** Lengths are those of `getLatinLength`. */
export interface TextSize {
  textLength: number;
  /** The part of `textLength` that lies in links. */
  linkLength: number;
  linkCount: number;
}

export function measureBlock(block: PageBlock): TextSize {
  let textLength = 0;
  let linkLength = 0;
  let linkCount = 0;
  if ('spans' in block) {
    let previousHref: string | undefined;
    for (const { text, href } of block.spans) {
      const length = getLatinLength(text);
      textLength += length;
      if (href !== undefined) {
        linkLength += length;
        linkCount += href === previousHref ? 0 : 1;
        previousHref = href;
      }
    }
  }
  return { textLength, linkLength, linkCount };
}
