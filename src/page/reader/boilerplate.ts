import { findNameWord } from '../html/classNames';
import type { ReaderElement } from './ReaderElement';

/** Class and id words of the parts around and inside an article that are not its text. */
const BOILERPLATE_WORDS = new Set(
  `ad ads advert advertisement affiliate bio breadcrumb breadcrumbs comment commentlist comments
   consent cookie cookies copyright disclaimer disclosure disqus footer meta modal newsletter
   outbrain pagination popular popup print promo recirc recommended related respond share sharedaddy
   sharing sidebar signup subscribe subscription taboola tags timestamp toc toolbar tools trending`.split(
    /\s+/,
  ),
);

/** A word inside a sentence or a code sample is text, whatever its class. */
const INLINE_ELEMENTS = new Set([
  'a',
  'b',
  'code',
  'em',
  'i',
  'img',
  'span',
  'strong',
]);

export function isBoilerplate(element: ReaderElement): boolean {
  return (
    !INLINE_ELEMENTS.has(element.localName) &&
    findNameWord(element.attributeValues, BOILERPLATE_WORDS) !== undefined
  );
}
