const UNAMBIGUOUS_START = /^(?:[/#?]|https?:)/;
const OTHER_SCHEME = /^(?!https?:)[a-z][a-z\d+.-]*:/i;
/** The URL parser ignores these, so `java\nscript:` is a scheme too. */
// eslint-disable-next-line no-control-regex
const IGNORED_CHARACTERS = /^[\u0000-\u0020]+|[\t\n\r]/g;

/**
 * Whether `reference` is relative or has the scheme http or https. It runs for
 * every link of a page, where a full URL parse would be too slow.
 */
export function isWebReference(reference: string): boolean {
  return (
    UNAMBIGUOUS_START.test(reference) ||
    !OTHER_SCHEME.test(reference.replace(IGNORED_CHARACTERS, ''))
  );
}
