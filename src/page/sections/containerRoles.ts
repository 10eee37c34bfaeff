import type { Container } from '../blocks/buildState';
import type { SectionRole } from '../pageModel';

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
    'nav navbar navbox navigation subnav topnav menu submenu breadcrumb breadcrumbs toc toolbar share sharing sharedaddy social',
  ),
  ...createEntries('header', 'header masthead topbar'),
  ...createEntries('footer', 'footer foot ftr colophon'),
  ...createEntries(
    'sidebar',
    'sidebar aside infobox related newsletter cookie cookies consent modal popup',
  ),
]);

/** In `has-sidebar` and `sidebar-open` the word describes a state of the layout. */
const MODIFIER_WORDS = new Set([
  'has',
  'with',
  'no',
  'without',
  'is',
  'tag',
  'category',
]);
const PAGINATION = /paginat|pager|paging/i;
const WORD = /[A-Z]?[a-z]+|[A-Z]+/g;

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
export function getNamedRole({
  attributes,
}: Container): SectionRole | undefined {
  const names = `${attributes.id ?? ''} ${attributes.class ?? ''}`;
  for (const name of names.split(' ')) {
    const words = (name.match(WORD) ?? []).map(word => word.toLowerCase());
    const roleWord = words.find(word => ROLES_BY_NAME_WORD.has(word));
    if (
      roleWord !== undefined &&
      !words.some(word => MODIFIER_WORDS.has(word))
    ) {
      return ROLES_BY_NAME_WORD.get(roleWord);
    }
  }
  return undefined;
}

/** Links to the next page are navigation, but the reader needs them in view. */
export function isPagination({ attributes }: Container): boolean {
  return PAGINATION.test(`${attributes.class} ${attributes['aria-label']}`);
}
