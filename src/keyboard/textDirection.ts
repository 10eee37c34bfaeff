import { splitCharacters } from './splitCharacters';

/** Hebrew, Arabic and the scripts between them, with their presentation forms. */
const RTL_RANGES = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RTL_WORD = `[${RTL_RANGES}]+`;
const LATIN_CHARACTER = '[\\w\\u00c0-\\u024f\\u1e00-\\u1eff]';
const RTL_FIRST_LETTER = new RegExp(`^\\P{L}*${RTL_WORD}`, 'u');

/** The runs that must be drawn whole, to keep their order and their joined letters. */
const RUN_IN_LTR_TEXT = new RegExp(`(${RTL_WORD}(?: +${RTL_WORD})*)`);
const RUN_IN_RTL_TEXT = new RegExp(
  `(${RTL_WORD}|${LATIN_CHARACTER}[^${RTL_RANGES}]*${LATIN_CHARACTER})`,
);

export interface TextSegment {
  text: string;
  /** The caret index after the segment. */
  endIndex: number;
}

export function isRightToLeft(text: string): boolean {
  return RTL_FIRST_LETTER.test(text);
}

/**
 * Splits `text`, which starts at the caret index `startIndex`, into the smallest
 * segments that can be drawn side by side in the field's direction.
 */
export function splitSegments(
  text: string,
  startIndex: number,
  isFieldRightToLeft: boolean,
): TextSegment[] {
  let endIndex = startIndex;
  return (
    text
      .split(isFieldRightToLeft ? RUN_IN_RTL_TEXT : RUN_IN_LTR_TEXT)
      // `split` puts the captured runs at the odd indexes.
      .flatMap((part, index) =>
        index % 2 === 1 ? part : splitCharacters(part),
      )
      .map(segmentText => {
        endIndex += splitCharacters(segmentText).length;
        return { text: segmentText, endIndex };
      })
  );
}
