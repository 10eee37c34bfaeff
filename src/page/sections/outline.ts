import { measureBlock, type TextSize } from '../blocks/blockText';
import type { BlockRange, Container } from '../blocks/buildState';
import type { PageBlock, SectionRole } from '../pageModel';

/** What the layout rules know about a page. */
export interface PageOutline {
  title: string;
  blocks: PageBlock[];
  /** The size of each of `blocks`. */
  sizes: TextSize[];
  /** The size of all blocks before each index, so that a range is one subtraction. */
  runningTotals: TextSize[];
  containers: Container[];
  /** The main landmark. */
  main: Container | undefined;
}

/** A page's outline, and for each block whether it lies in marked site chrome. */
export interface MarkedOutline extends PageOutline {
  isChrome: boolean[];
}

export interface Section extends BlockRange {
  role: SectionRole;
  label?: string;
}

/** With less text around it, a form, a dialog or a list of links is itself the content. */
export const MIN_CONTENT_LENGTH = 300;
const MIN_PROSE_LENGTH = 80;
const MIN_HEADLINE_LENGTH = 25;

export function createOutline(
  title: string,
  blocks: PageBlock[],
  containers: Container[],
): PageOutline {
  const sizes = blocks.map(measureBlock);
  let total: TextSize = { textLength: 0, linkLength: 0, linkCount: 0 };
  const runningTotals = [total];
  for (const size of sizes) {
    total = {
      textLength: total.textLength + size.textLength,
      linkLength: total.linkLength + size.linkLength,
      linkCount: total.linkCount + size.linkCount,
    };
    runningTotals.push(total);
  }
  const main = containers.find(
    ({ name, attributes }) => name === 'main' || attributes.role === 'main',
  );
  return { title, blocks, sizes, runningTotals, containers, main };
}

export function measureRange(
  { runningTotals }: PageOutline,
  start: number,
  end = runningTotals.length - 1,
): TextSize {
  const before = runningTotals[start];
  const after = runningTotals[end];
  return {
    textLength: after.textLength - before.textLength,
    linkLength: after.linkLength - before.linkLength,
    linkCount: after.linkCount - before.linkCount,
  };
}

export function getUnlinkedLength({
  textLength,
  linkLength,
}: TextSize): number {
  return textLength - linkLength;
}

/** Whether a block is a sentence or more of mostly unlinked text. */
export function isProse(size: TextSize): boolean {
  return size.textLength >= MIN_PROSE_LENGTH && !isMostlyLinks(size);
}

export function isMostlyLinks({ textLength, linkLength }: TextSize): boolean {
  return linkLength > textLength / 2;
}

/** Menu entries are a word or two, while results and headlines are phrases. */
export function isMenuText(size: TextSize): boolean {
  return (
    isMostlyLinks(size) &&
    size.linkLength / size.linkCount < MIN_HEADLINE_LENGTH
  );
}

export function isHeadlineLink(size: TextSize): boolean {
  return isMostlyLinks(size) && !isMenuText(size);
}

export function containsIndex(
  { start, end }: BlockRange,
  index: number,
): boolean {
  return start <= index && index < end;
}
