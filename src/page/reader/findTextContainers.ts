import { getLatinLength } from '../html/text';
import { isBoilerplate } from './boilerplate';
import { isElement, type ReaderElement } from './ReaderElement';

/** An element with paragraphs as its children. */
export interface TextContainer {
  element: ReaderElement;
  proseLength: number;
  /** From 0 to 1. Highest directly after the headline and outside boilerplate. */
  weight: number;
  /** False before the headline, after another h1 and inside boilerplate. */
  belongsToHeadline: boolean;
}

const INLINE_ELEMENTS = new Set(
  'a abbr b br cite code del em font i ins mark q s small span strong sub sup time u'.split(
    ' ',
  ),
);
/** The paragraphs in these belong to the container around them. */
const GROUPING_ELEMENTS = new Set(['blockquote', 'dd', 'dl', 'li', 'ol', 'ul']);
const MIN_PARAGRAPH_LENGTH = 60;
/** This much prose between the headline and a container halves its weight. */
const HALVING_PROSE_LENGTH = 1500;
const BOILERPLATE_WEIGHT = 0.05;
const BEFORE_HEADLINE_WEIGHT = 0.3;

/** `element` followed by its ancestors, innermost first. */
export function getAncestry(element: ReaderElement | null): ReaderElement[] {
  const ancestry: ReaderElement[] = [];
  for (
    let ancestor = element;
    ancestor !== null;
    ancestor = ancestor.parentElement
  ) {
    ancestry.push(ancestor);
  }
  return ancestry;
}

/** Measures the prose of `body`, and lists the elements that are named as boilerplate. */
export function findTextContainers(
  body: ReaderElement,
  headline: ReaderElement | null,
): { containers: TextContainer[]; boilerplate: ReaderElement[] } {
  const headlineAncestry = new Set(getAncestry(headline));
  const containers = new Map<ReaderElement, TextContainer>();
  const boilerplate: ReaderElement[] = [];
  let isAfterHeadline = headline === null;
  let isAfterOtherHeadline = false;
  let precedingProseLength = 0;

  function addParagraph(
    element: ReaderElement,
    length: number,
    isInBoilerplate: boolean,
  ): void {
    const distanceWeight = isAfterHeadline
      ? 1 / (1 + precedingProseLength / HALVING_PROSE_LENGTH)
      : BEFORE_HEADLINE_WEIGHT;
    const container = containers.get(element) ?? {
      element,
      proseLength: 0,
      weight: distanceWeight * (isInBoilerplate ? BOILERPLATE_WEIGHT : 1),
      belongsToHeadline:
        isAfterHeadline && !isAfterOtherHeadline && !isInBoilerplate,
    };
    container.proseLength += length;
    containers.set(element, container);
    precedingProseLength += isAfterHeadline && !isInBoilerplate ? length : 0;
  }

  /** Returns the length of the unlinked text that `element` adds to its parent's line. */
  function visitNode(
    element: ReaderElement,
    parent: ReaderElement,
    isParentInBoilerplate: boolean,
  ): number {
    const { localName } = element;
    const isInline = INLINE_ELEMENTS.has(localName);
    // A word inside a sentence or a code sample is text, whatever its class.
    const isMarked =
      !isInline && !headlineAncestry.has(element) && isBoilerplate(element);
    const isInBoilerplate = isParentInBoilerplate || isMarked;
    if (isMarked) {
      boilerplate.push(element);
    }
    isAfterOtherHeadline ||= localName === 'h1' && precedingProseLength > 0;
    isAfterHeadline ||= element === headline;

    const container =
      GROUPING_ELEMENTS.has(localName) && !isMarked ? parent : element;
    let length = 0;
    let hasLineBreak = false;
    for (
      let child = element.firstChild;
      child !== null;
      child = child.nextSibling
    ) {
      length += isElement(child)
        ? visitNode(child, container, isInBoilerplate)
        : getLatinLength(child.textContent.trim());
      hasLineBreak ||= child.nodeName === 'BR';
    }
    if (isInline) {
      return localName === 'a' ? 0 : length;
    }
    if (
      length >= MIN_PARAGRAPH_LENGTH &&
      localName !== 'figcaption' &&
      element !== headline
    ) {
      // Text that only line breaks divide is its own container.
      const isOwnContainer = isMarked || (hasLineBreak && localName !== 'p');
      addParagraph(
        isOwnContainer ? container : parent,
        length,
        isInBoilerplate,
      );
    }
    return 0;
  }

  visitNode(body, body, false);
  return { containers: [...containers.values()], boilerplate };
}
