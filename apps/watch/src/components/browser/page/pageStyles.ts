import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { watchColors } from '../../../../../../src/styles/colors';

const LINE_HEIGHT_RATIO = 1.32;
/** A longer heading would fill the screen at its full size. */
const MAX_LARGE_HEADING_LENGTH = 50;
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Cards extend this far into the page's side margins, to keep their text wide. */
export const CARD_OUTSET = 6;
export const TABLE_FONT_SIZE = 13;

type PageStyleName =
  | 'body'
  | 'title'
  | 'longTitle'
  | 'heading'
  | 'subheading'
  | 'note'
  | 'table'
  | 'code'
  | 'inlineCode'
  | 'small';

export type PageStyles = Record<PageStyleName, TextStyle>;

/** The text styles of a page at the user's `textScale` setting. */
export function createPageStyles(textScale: number): PageStyles {
  function createFont(size: number): TextStyle {
    const fontSize = size * textScale;
    return {
      color: watchColors.text,
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    };
  }

  return StyleSheet.create({
    body: createFont(14),
    title: { ...createFont(16), fontWeight: '700', textAlign: 'center' },
    longTitle: { ...createFont(14), fontWeight: '700', textAlign: 'center' },
    heading: { ...createFont(15), fontWeight: '700' },
    subheading: { ...createFont(14), fontWeight: '700' },
    note: { ...createFont(12), color: watchColors.secondaryText },
    table: { ...createFont(TABLE_FONT_SIZE), fontVariant: ['tabular-nums'] },
    code: { ...createFont(12), fontFamily: MONOSPACE_FONT },
    inlineCode: { fontSize: 12 * textScale, fontFamily: MONOSPACE_FONT },
    small: { fontSize: 12 * textScale },
  });
}

export function getHeadingStyle(
  level: number,
  text: string,
  styles: PageStyles,
): TextStyle {
  const isLong = text.length > MAX_LARGE_HEADING_LENGTH;
  if (level === 1) {
    return isLong ? styles.longTitle : styles.title;
  }
  return level === 2 && !isLong ? styles.heading : styles.subheading;
}
