import { getBlockText } from '../blocks/blockText';
import type { Container } from '../blocks/buildState';
import {
  findNameWord,
  isCookieNotice,
  isIdOfHeading,
} from '../html/classNames';
import type { PageBlock, SectionRole } from '../pageModel';

const ROLES_BY_ELEMENT = new Map<string, SectionRole>([
  ['nav', 'navigation'],
  ['header', 'header'],
  ['footer', 'footer'],
  ['aside', 'sidebar'],
  ['search', 'search'],
]);

const ROLES_BY_ARIA_ROLE = new Map<string, SectionRole>([
  ['navigation', 'navigation'],
  ['menu', 'navigation'],
  ['menubar', 'navigation'],
  ['toolbar', 'navigation'],
  ['banner', 'header'],
  ['contentinfo', 'footer'],
  ['complementary', 'sidebar'],
  ['dialog', 'sidebar'],
  ['alertdialog', 'sidebar'],
  ['search', 'search'],
]);

const ROLES_BY_NAME_WORD = new Map<string, SectionRole>([
  ...createEntries(
    'navigation',
    'nav navbar navbox navigation subnav topnav menu submenu breadcrumb breadcrumbs toc toolbar',
  ),
  ...createEntries(
    'sharing',
    'share shares sharing sharebar sharedaddy social',
  ),
  ...createEntries('header', 'header masthead topbar'),
  ...createEntries('footer', 'footer foot ftr colophon'),
  ...createEntries(
    'sidebar',
    'sidebar aside infobox related newsletter consent modal popup',
  ),
]);

const PAGINATION_NAME = /paginat|pager|paging/i;
const NEXT_PAGE_TEXT = /^(?:2|next(?: page)?\W{0,3})$/i;
const MAX_PAGINATION_BLOCK_COUNT = 15;

function createEntries(
  role: SectionRole,
  words: string,
): [string, SectionRole][] {
  return words.split(' ').map(word => [word, role]);
}

/** The role that the element's tag or `role` attribute declares. */
export function getDeclaredRole({
  name,
  attributes,
}: Container): SectionRole | undefined {
  return (
    ROLES_BY_ELEMENT.get(name) ??
    (attributes.role === undefined
      ? undefined
      : ROLES_BY_ARIA_ROLE.get(attributes.role))
  );
}

/** The role that a `class` or `id` value suggests, such as `site-nav` or `pageFooter`. */
export function getNamedRole(
  { attributes, start }: Container,
  blocks: PageBlock[],
): SectionRole | undefined {
  if (isCookieNotice(attributes)) {
    return 'sidebar';
  }
  const word = findNameWord(attributes, ROLES_BY_NAME_WORD);
  return word === undefined ||
    isIdOfHeading(attributes, getBlockText(blocks[start]))
    ? undefined
    : ROLES_BY_NAME_WORD.get(word);
}

/** Links to the next page are navigation, but the reader needs them in view. */
export function isPagination(
  { attributes, start, end }: Container,
  blocks: PageBlock[],
): boolean {
  return (
    PAGINATION_NAME.test(`${attributes.class} ${attributes['aria-label']}`) ||
    (end - start <= MAX_PAGINATION_BLOCK_COUNT &&
      blocks.slice(start, end).some(isNextPageLink))
  );
}

export function isNextPageLink(block: PageBlock): boolean {
  return (
    'spans' in block &&
    block.spans.some(
      ({ href, text }) => href !== undefined && NEXT_PAGE_TEXT.test(text),
    )
  );
}
