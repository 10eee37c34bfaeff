import {
  findTextContainers,
  getAncestry,
  type TextContainer,
} from './findTextContainers';
import type { ReaderElement } from './ReaderElement';

/** How many levels of wrappers may separate the parts of one article. */
const MAX_WRAPPER_DEPTH = 3;

/**
 * Removes the causes of Readability's worst results: comments or teasers that
 * outweigh a short article, a misleading class name on one of its wrappers, and
 * an article that advertisements split into several containers.
 */
export function prepareBody(
  body: ReaderElement,
  headlineText: string | null,
): void {
  const { containers, boilerplate } = findTextContainers(
    body,
    findHeadlineElement(body, headlineText),
  );
  if (containers.length === 0) {
    return;
  }
  const mainContainer = containers.reduce((best, container) =>
    container.score > best.score ? container : best,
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
  const mainAncestry = getAncestry(mainContainer.element);
  if (
    mainAncestry
      .slice(0, MAX_WRAPPER_DEPTH)
      .every(element => element.className === '')
  ) {
    return [mainContainer.element];
  }
  return containers
    .map(({ element }) => element)
    .filter(element => isSameTemplate(element, mainAncestry));
}

function isSameTemplate(
  element: ReaderElement,
  mainAncestry: ReaderElement[],
): boolean {
  let ancestor: ReaderElement | null = element;
  let hasSharedClass = false;
  for (const mainAncestor of mainAncestry.slice(0, MAX_WRAPPER_DEPTH + 1)) {
    if (ancestor === mainAncestor) {
      return ancestor === element || hasSharedClass;
    }
    if (
      ancestor?.localName !== mainAncestor.localName ||
      ancestor.className !== mainAncestor.className ||
      !isPlainWrapper(ancestor)
    ) {
      return false;
    }
    hasSharedClass ||= ancestor.className !== '';
    ancestor = ancestor.parentElement;
  }
  return false;
}

function isPlainWrapper({ localName }: ReaderElement): boolean {
  return localName === 'div' || localName === 'section';
}

/** Makes the paragraphs of all `parts` children of their common ancestor, and returns it. */
function joinParts(parts: ReaderElement[]): ReaderElement {
  let level = parts;
  while (level.length > 1) {
    const parents = new Set(
      level.flatMap(element => element.parentElement ?? []),
    );
    level.forEach(unwrapElement);
    level = [...parents];
  }
  return level[0];
}

function unwrapElement(element: ReaderElement): void {
  element.childNodes.forEach(child =>
    element.parentNode?.insertBefore(child, element),
  );
  element.remove();
}
