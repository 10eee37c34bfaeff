import { findNameWord, isCookieNotice } from '../html/classNames';
import { getLatinLength } from '../html/text';
import type { ReaderElement } from './ReaderElement';

/** Class and id words of page parts that are never an article's text, however long they are. */
const SECTION_WORDS = new Set(
  `comment commentlist comments consent disqus footer infobox navbox outbrain popular recirc
   recommended related respond taboola trending`.split(/\s+/),
);

/** These name small widgets, but also occur on the text itself, as in `subscription-content`. */
const WIDGET_WORDS =
  `ad ads advert advertisement affiliate bio breadcrumb breadcrumbs copyright
  disclaimer disclosure meta modal newsletter pagination popup promo share sharedaddy sharing
  sidebar signup subscribe subscription tags timestamp toc toolbar`.split(
    /\s+/,
  );

const BOILERPLATE_WORDS = new Set([...SECTION_WORDS, ...WIDGET_WORDS]);
const MAX_WIDGET_LENGTH = 1000;

export function isBoilerplate(element: ReaderElement): boolean {
  const { localName, attributeValues } = element;
  if (isCookieNotice(attributeValues)) {
    return true;
  }
  if (
    localName === 'img' ||
    findNameWord(attributeValues, BOILERPLATE_WORDS) === undefined
  ) {
    return false;
  }
  return (
    findNameWord(attributeValues, SECTION_WORDS) !== undefined ||
    getLatinLength(element.textContent.replace(/\s+/g, ' ')) <=
      MAX_WIDGET_LENGTH
  );
}
