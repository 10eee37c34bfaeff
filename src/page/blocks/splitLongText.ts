/** The list mounts whole blocks, so longer text continues in a further block. */
export const MAX_BLOCK_LENGTH = 3000;

/** Splits `text` into parts of at most `MAX_BLOCK_LENGTH`, without losing any of it. */
export function splitLongText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > MAX_BLOCK_LENGTH) {
    const window = text.slice(start, start + MAX_BLOCK_LENGTH);
    const partLength = findBreakIndex(window);
    parts.push(window.slice(0, partLength));
    start += partLength;
  }
  parts.push(text.slice(start));
  return parts;
}

function findBreakIndex(text: string): number {
  for (const separator of ['\n', '. ', ' ']) {
    const index = text.lastIndexOf(separator);
    if (index > text.length / 2) {
      return index + separator.length;
    }
  }
  const endsInSurrogatePair = /[\ud800-\udbff]/.test(text[text.length - 1]);
  return endsInSurrogatePair ? text.length - 1 : text.length;
}
