/** A title, label or caption is one native text view, which no list virtualizes. */
export const MAX_LABEL_LENGTH = 1000;

/** For attribute values and other text that is shown on one line. */
export function collapseWhitespace(text: string): string {
  return text.trim().slice(0, MAX_LABEL_LENGTH).replace(/\s+/g, ' ');
}

/** The first of `candidates` that is not blank, on one line, or an empty string. */
export function selectText(...candidates: (string | undefined)[]): string {
  return collapseWhitespace(candidates.find(text => text?.trim()) ?? '');
}

const FIRST_CJK_CODE_UNIT = 0x3000;
const LAST_CJK_CODE_UNIT = 0xd7af;

/**
 * The length of Latin text that says as much as `text` and is as wide. Chinese,
 * Japanese and Korean count double. For speed, the middle character decides.
 */
export function getLatinLength(text: string): number {
  const codeUnit = text.charCodeAt(Math.floor(text.length / 2));
  const isCjk =
    codeUnit >= FIRST_CJK_CODE_UNIT && codeUnit <= LAST_CJK_CODE_UNIT;
  return isCjk ? text.length * 2 : text.length;
}
