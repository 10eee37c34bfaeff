import type { Attributes } from './readHtml';

const HIDING_STYLE =
  /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden)/i;
/** Style sheets are not loaded, but these class names mean hidden or decorative everywhere. */
const HIDING_CLASSES = new Set([
  'd-none',
  'hash-link',
  'header-anchor',
  'headerlink',
  'hidden',
  'hide',
  'is-hidden',
  'linenos',
  'mw-editsection',
  'mw-jump',
  'mw-jump-link',
  'skip-link',
]);

export function isHiddenElement(name: string, attributes: Attributes): boolean {
  const { class: className, style } = attributes;
  const isMarkedHidden =
    (attributes.hidden !== undefined && !isRevealedLater(attributes)) ||
    (attributes['aria-hidden'] === 'true' && name !== 'a' && name !== 'img') ||
    (style !== undefined && HIDING_STYLE.test(style)) ||
    (className !== undefined && hasHidingClass(className)) ||
    (name === 'dialog' && attributes.open === undefined);
  // A page hides its root only until a script has run.
  return isMarkedHidden && name !== 'body' && name !== 'html';
}

function hasHidingClass(className: string): boolean {
  return className.includes(' ')
    ? className.split(' ').some(name => HIDING_CLASSES.has(name))
    : HIDING_CLASSES.has(className);
}

/** React streams server-rendered content in hidden elements with ids like `S:0`. */
function isRevealedLater({ hidden, id }: Attributes): boolean {
  return hidden === 'until-found' || id?.startsWith('S:') === true;
}
