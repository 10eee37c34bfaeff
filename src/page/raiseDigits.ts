const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/**
 * React Native cannot raise text, and `10<sup>3</sup>` would read as 103, so an
 * integer is written in Unicode's superscript characters. Other text is unchanged.
 */
export function raiseDigits(text: string): string {
  return /^[−-]?\d+\s?$/.test(text)
    ? text
        .replace(/^[−-]/, '⁻')
        .replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)])
    : text;
}
