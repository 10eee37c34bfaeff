import { isIdOfHeading } from '../html/classNames';
import {
  findTextContainers,
  getAncestry,
  type TextContainer,
} from './findTextContainers';
import type { ReaderElement } from './ReaderElement';

/** More prose is no further evidence, so long comments cannot outweigh a short article. */
const MAX_SCORED_LENGTH = 4000;
/** How many levels above the main container the other parts of its article may branch off. */
const MAX_WRAPPER_DEPTH = 8;
/** A shorter container must match the main one in the classes of all its wrappers too. */
const MIN_LOOSE_PART_LENGTH = 400;

/**
 * Removes the causes of Readability's worst results: comments or teasers that
 * outweigh a short article, a misleading class name on one of its wrappers, and
 * an article that advertisements split into several containers.
 */
export function prepareBody(
  body: ReaderElement,
  headlineText: string | null,
): void {
  removeHeadingIds(body);
  const { containers, boilerplate } = findTextContainers(
    body,
    findHeadlineElement(body, headlineText),
  );
  if (containers.length === 0) {
    return;
  }
  const mainContainer = containers.reduce((best, container) =>
    getScore(container) > getScore(best) ? container : best,
  );
  const parts = findParts(mainContainer, containers);
  const wrappers = new Set(parts.flatMap(getAncestry));
  boilerplate
    .filter(element => !wrappers.has(element))
    .forEach(element => element.remove());
  for (const wrapper of wrappers) {
    ['class', 'id', 'role'].forEach(name => wrapper.removeAttribute(name));
  }
  // Readability favours this class name.
  joinParts(parts).className = 'article';
}

/** A chapter named "Comments in templates" is no comment section. */
function removeHeadingIds(body: ReaderElement): void {
  for (const heading of body.querySelectorAll('h2,h3,h4')) {
    heading.removeAttribute('id');
    const section = heading.parentElement;
    if (
      section &&
      isIdOfHeading(section.attributeValues, heading.textContent)
    ) {
      section.removeAttribute('id');
    }
  }
}

function getScore({ proseLength, weight }: TextContainer): number {
  return Math.min(proseLength, MAX_SCORED_LENGTH) * weight;
}

function findHeadlineElement(
  body: ReaderElement,
  headlineText: string | null,
): ReaderElement | null {
  if (headlineText === null) {
    return null;
  }
  const expectedText = removeWhitespace(headlineText);
  const headings = [
    ...body.querySelectorAll('h1'),
    ...body.querySelectorAll('h2,h3'),
  ];
  return (
    headings.find(
      heading => removeWhitespace(heading.textContent) === expectedText,
    ) ?? null
  );
}

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

/** The containers that the same template produced as `mainContainer`, including it. */
function findParts(
  mainContainer: TextContainer,
  containers: TextContainer[],
): ReaderElement[] {
  const mainAncestry = getAncestry(mainContainer.element).slice(
    0,
    MAX_WRAPPER_DEPTH + 1,
  );
  return containers
    .filter(
      container =>
        container === mainContainer || isSameTemplate(container, mainAncestry),
    )
    .map(({ element }) => element);
}

function isSameTemplate(
  container: TextContainer,
  mainAncestry: ReaderElement[],
): boolean {
  const { element, proseLength, belongsToHeadline } = container;
  if (!belongsToHeadline || element.className !== mainAncestry[0].className) {
    return false;
  }
  const ancestry = getAncestry(element);
  const commonIndex = ancestry.findIndex(ancestor =>
    mainAncestry.includes(ancestor),
  );
  if (commonIndex <= 0) {
    return false;
  }
  const wrappers = ancestry.slice(0, commonIndex);
  const mainWrappers = mainAncestry.slice(
    0,
    mainAncestry.indexOf(ancestry[commonIndex]),
  );
  const classPath = getClassPath(wrappers);
  const hasSameWrappers =
    classPath.trim() !== '' && classPath === getClassPath(mainWrappers);
  const isLongPart =
    element.className !== '' && proseLength >= MIN_LOOSE_PART_LENGTH;
  return (
    (hasSameWrappers || isLongPart) &&
    [...wrappers, ...mainWrappers].every(isPlainWrapper)
  );
}

function getClassPath(elements: ReaderElement[]): string {
  return elements.map(element => element.className).join(' ');
}

function isPlainWrapper({ localName }: ReaderElement): boolean {
  return localName === 'div' || localName === 'section';
}

/** Makes the paragraphs of all `parts` children of their common ancestor, and returns it. */
function joinParts(parts: ReaderElement[]): ReaderElement {
  const ancestries = parts.map(getAncestry);
  const commonAncestry = ancestries.reduce((common, ancestry) =>
    common.filter(element => ancestry.includes(element)),
  );
  const wrappers = new Set(
    ancestries.flatMap(ancestry => ancestry.slice(0, -commonAncestry.length)),
  );
  wrappers.forEach(unwrapElement);
  return commonAncestry[0];
}

function unwrapElement(element: ReaderElement): void {
  element.childNodes.forEach(child =>
    element.parentNode?.insertBefore(child, element),
  );
  element.remove();
}
