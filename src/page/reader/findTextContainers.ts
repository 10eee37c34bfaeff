import { isBoilerplate } from './boilerplate';
import { isElement, type ReaderElement } from './ReaderElement';

/** An element with paragraphs as its children. */
export interface TextContainer {
  element: ReaderElement;
  proseLength: number;
  /** Higher for more prose, for prose soon after the headline, and outside boilerplate. */
  score: number;
}

const INLINE_ELEMENTS = new Set(
  'a abbr b br cite code del em font i ins mark q s small span strong sub sup time u'.split(
    ' ',
  ),
);
const MIN_PARAGRAPH_LENGTH = 60;
/** This much prose between the headline and a container halves its score. */
const HALVING_PROSE_LENGTH = 1500;
const BOILERPLATE_WEIGHT = 0.1;
const BEFORE_HEADLINE_WEIGHT = 0.3;

export function getAncestry(element: ReaderElement | null): ReaderElement[] {
  return element === null
    ? []
    : [element, ...getAncestry(element.parentElement)];
}

/** Measures the prose of `body`, and lists the elements that are named as boilerplate. */
export function findTextContainers(
  body: ReaderElement,
  headline: ReaderElement | null,
): { containers: TextContainer[]; boilerplate: ReaderElement[] } {
  const headlineAncestry = new Set(getAncestry(headline));
  const containers = new Map<
    ReaderElement,
    TextContainer & { distanceWeight: number }
  >();
  const boilerplate: ReaderElement[] = [];
  let isAfterHeadline = headline === null;
  let precedingProseLength = 0;

  function addParagraph(
    element: ReaderElement,
    length: number,
    weight: number,
  ): void {
    const container = containers.get(element) ?? {
      element,
      proseLength: 0,
      score: 0,
      distanceWeight: isAfterHeadline
        ? 1 / (1 + precedingProseLength / HALVING_PROSE_LENGTH)
        : BEFORE_HEADLINE_WEIGHT,
    };
    container.proseLength += length;
    container.score += length * weight * container.distanceWeight;
    containers.set(element, container);
    precedingProseLength += isAfterHeadline ? length * weight : 0;
  }

  /** Returns the length of the unlinked text that `element` adds to its parent's line. */
  function visit(element: ReaderElement, outerWeight: number): number {
    let weight = outerWeight;
    if (!headlineAncestry.has(element) && isBoilerplate(element)) {
      boilerplate.push(element);
      weight *= BOILERPLATE_WEIGHT;
    }
    isAfterHeadline ||= element === headline;
    let length = 0;
    for (const child of element.childNodes) {
      length += isElement(child)
        ? visit(child, weight)
        : child.textContent.trim().length;
    }
    const { localName, parentElement } = element;
    if (INLINE_ELEMENTS.has(localName)) {
      return localName === 'a' ? 0 : length;
    }
    if (
      length >= MIN_PARAGRAPH_LENGTH &&
      localName !== 'figcaption' &&
      element !== headline
    ) {
      // Text that only line breaks divide is its own container.
      const isParagraph =
        localName === 'p' ||
        !element.children.some(child => child.localName === 'br');
      addParagraph(
        isParagraph && element !== body ? (parentElement ?? body) : element,
        length,
        weight,
      );
    }
    return 0;
  }

  visit(body, 1);
  return { containers: [...containers.values()], boilerplate };
}
