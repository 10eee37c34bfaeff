const FLAG = '[\\u{1f1e6}-\\u{1f1ff}]{2}';
/** A combining mark, skin tone or emoji tag, or a joiner with the code point it joins. */
const EXTENSION =
  '[\\p{M}\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]|\\u200d.?';
const CHARACTER = new RegExp(`${FLAG}|.(?:${EXTENSION})*`, 'gsu');

/** Splits `text` into user-perceived characters. Hermes has no `Intl.Segmenter`. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}
