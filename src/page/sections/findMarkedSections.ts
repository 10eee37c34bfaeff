import { getBlockText } from '../blocks/blockText';
import type { Container } from '../blocks/buildState';
import type { SectionRole } from '../pageModel';
import { getDeclaredRole, getNamedRole, isPagination } from './containerRoles';
import {
  containsIndex,
  getUnlinkedLength,
  isMenuText,
  isMostlyLinks,
  measureRange,
  MIN_CONTENT_LENGTH,
  type PageOutline,
  type Section,
} from './outline';

/** A collapsed row is as tall as this many blocks or links, so fewer stay in view. */
const MIN_ITEM_COUNT = 3;
/** An element with more of the page's text is a wrapper, or lacks its end tag. */
const MAX_TEXT_SHARE = 0.6;
const MIN_WRAPPER_TEXT_LENGTH = 400;
const MAX_BUTTON_TEXT_LENGTH = 40;
/** A teaser's header links to its story, picture, author and category. */
const MAX_CONTENT_HEADER_LINK_COUNT = 4;

/**
 * The outermost elements that their markup shows to be site chrome or closed
 * `<details>`, in document order. None contains the headline or `<main>`.
 */
export function findMarkedSections(
  outline: PageOutline,
  headlineIndex: number,
): Section[] {
  const { main } = outline;
  const sections: Section[] = [];
  // In reverse, each element precedes its descendants, which start no earlier than it does.
  let decidedStart = Infinity;
  let contentStart = Infinity;
  for (const container of [...outline.containers].reverse()) {
    const { name, start, end } = container;
    if (start >= decidedStart) {
      continue;
    }
    if (name === 'article' || container === main) {
      contentStart = Math.min(contentStart, start);
      continue;
    }
    const role = getRole(outline, container, start >= contentStart);
    if (
      role === undefined ||
      containsIndex(container, headlineIndex) ||
      (main !== undefined && start <= main.start && main.end <= end)
    ) {
      continue;
    }
    decidedStart = start;
    if (role === 'details') {
      sections.push({
        start,
        end,
        role,
        label: getBlockText(outline.blocks[start]) || undefined,
      });
    } else if (
      role !== 'navigation' ||
      !isPagination(container, outline.blocks)
    ) {
      sections.push({ start, end, role });
    }
  }
  return sections.reverse();
}

function getRole(
  outline: PageOutline,
  container: Container,
  isInContent: boolean,
): SectionRole | undefined {
  const { name, attributes, start, end } = container;
  if (name === 'details') {
    return attributes.open === undefined ? 'details' : undefined;
  }
  const declaredRole = getDeclaredRole(container);
  const isLandmark =
    declaredRole !== undefined &&
    !(isInContent && (declaredRole === 'header' || declaredRole === 'footer'));
  if (isLandmark) {
    return isWrapper(outline, container) ||
      isPartOfContent(outline, container, isInContent)
      ? undefined
      : declaredRole;
  }
  const { runningTotals } = outline;
  const linkCount =
    runningTotals[end].linkCount - runningTotals[start].linkCount;
  if (
    Math.max(linkCount, end - start) < MIN_ITEM_COUNT ||
    name === 'body' ||
    name === 'html'
  ) {
    return undefined;
  }
  const role = declaredRole ?? getNamedRole(container, outline.blocks);
  return role !== undefined && fitsRole(outline, container, role, isInContent)
    ? role
    : undefined;
}

/** A name is weak evidence: a restaurant has a `menu`, and a card has a `header`. */
function fitsRole(
  outline: PageOutline,
  container: Container,
  role: SectionRole,
  isInContent: boolean,
): boolean {
  if (hasMostContent(outline, container)) {
    return false;
  }
  const size = measureRange(outline, container.start, container.end);
  switch (role) {
    case 'navigation':
      return isMostlyLinks(size);
    case 'sharing':
      return (
        size.textLength / (container.end - container.start) <
          MAX_BUTTON_TEXT_LENGTH || isMostlyLinks(size)
      );
    case 'header':
      return (
        !isInContent && isMenuText(size) && !isContentHeader(outline, container)
      );
    case 'footer':
      return (
        isMenuText(size) ||
        (!isInContent && container.end === outline.blocks.length)
      );
    default:
      // With little else on the page, a dialog such as a challenge is the content.
      return (
        measureRange(outline, 0).textLength - size.textLength >=
        MIN_CONTENT_LENGTH
      );
  }
}

function isWrapper(outline: PageOutline, container: Container): boolean {
  const { textLength } = measureRange(outline, container.start, container.end);
  return (
    textLength >= MIN_WRAPPER_TEXT_LENGTH && hasMostContent(outline, container)
  );
}

function hasMostContent(
  outline: PageOutline,
  { start, end }: Container,
): boolean {
  const size = measureRange(outline, start, end);
  const pageSize = measureRange(outline, 0);
  const hasMostText = size.textLength > pageSize.textLength * MAX_TEXT_SHARE;
  const hasMostProse =
    getUnlinkedLength(size) > getUnlinkedLength(pageSize) * MAX_TEXT_SHARE;
  return hasMostText && hasMostProse;
}

/** Pages use the elements of site chrome inside their content too. */
function isPartOfContent(
  outline: PageOutline,
  container: Container,
  isInContent: boolean,
): boolean {
  const { start, end } = container;
  const { linkCount } = measureRange(outline, start, end);
  switch (container.name) {
    case 'header':
      return isContentHeader(outline, container);
    case 'footer':
      // The last line of a card, such as "Read more".
      return (
        end < outline.blocks.length &&
        end - start < MIN_ITEM_COUNT &&
        linkCount === 1
      );
    case 'aside':
      // A warning, a footnote or a quotation. A promotion has a link that fills a block.
      return (
        isInContent &&
        linkCount < MIN_ITEM_COUNT &&
        !hasField(outline, container) &&
        outline.blocks
          .slice(start, end)
          .every(block => !('href' in block && block.href))
      );
    default:
      return false;
  }
}

/** A teaser's header or a page's introduction: a heading other than the logo, and few links. */
function isContentHeader(outline: PageOutline, container: Container): boolean {
  const { start, end } = container;
  return (
    measureRange(outline, start, end).linkCount <=
      MAX_CONTENT_HEADER_LINK_COUNT &&
    !hasField(outline, container) &&
    outline.blocks
      .slice(start, end)
      .some(
        block =>
          block.kind === 'heading' &&
          (block.level > 1 || block.href === undefined),
      )
  );
}

function hasField({ blocks }: PageOutline, { start, end }: Container): boolean {
  return blocks.slice(start, end).some(block => block.kind === 'field');
}
