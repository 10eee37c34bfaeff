import type { Attributes } from './readHtml';

/** In `has-sidebar` and `tag-social` the word describes the content, not the element. */
const MODIFIER_WORD =
  /^(?:has|with|no|without|is|tag|category|enable|enabled)$/;
const WORD = /[A-Z]?[a-z]+|[A-Z]+/g;

/**
 * The first word of the element's `id` or class names that `knownWords` has.
 * Both `site-nav` and `siteNav` contain the word `nav`, and `canvas` does not.
 */
export function findNameWord(
  attributes: Attributes,
  knownWords: { has(word: string): boolean },
): string | undefined {
  for (const name of `${attributes.id ?? ''} ${attributes.class ?? ''}`.split(
    ' ',
  )) {
    const words = (name.match(WORD) ?? []).map(word => word.toLowerCase());
    const knownWord = words.find(word => knownWords.has(word));
    if (
      knownWord !== undefined &&
      !words.some(word => MODIFIER_WORD.test(word))
    ) {
      return knownWord;
    }
  }
  return undefined;
}

const CAPTION_WORDS = new Set([
  'caption',
  'captions',
  'credit',
  'credits',
  'cutline',
  'figcaption',
]);
const CAPTION_FRAGMENT = /caption|credit|cutline/i;

export function isCaptionElement(
  name: string,
  attributes: Attributes,
): boolean {
  return (
    name === 'figcaption' ||
    (attributes.class !== undefined &&
      CAPTION_FRAGMENT.test(attributes.class) &&
      findNameWord(attributes, CAPTION_WORDS) !== undefined)
  );
}

const COOKIE_NOTICE_NAME =
  /cookies?[-_]?(?:alert|banner|bar\b|consent|dialog|law|message|noti|popup|warning)/i;

/** The word `cookie` alone also names recipes and chapters of manuals. */
export function isCookieNotice({ id, class: className }: Attributes): boolean {
  return COOKIE_NOTICE_NAME.test(`${id} ${className}`);
}

/** Manuals derive a section's `id` from its heading, so it names the topic, not the element's role. */
export function isIdOfHeading(
  { id, class: className }: Attributes,
  headingText: string,
): boolean {
  return (
    (className === undefined || className === 'section') &&
    id?.includes('-') === true &&
    id ===
      headingText
        .toLowerCase()
        .match(/[a-z\d]+/g)
        ?.join('-')
  );
}
