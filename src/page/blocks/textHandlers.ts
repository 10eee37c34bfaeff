import { isShareLink } from '../html/isShareLink';
import { isWebReference } from '../html/isWebReference';
import type { Attributes } from '../html/readHtml';
import { selectText } from '../html/text';
import type { BlockFormat, SpanStyle } from './BlockWriter';
import type { BuildState, CloseHandler, ElementHandler } from './buildState';

function createStyleHandler(change: SpanStyle): ElementHandler {
  return ({ writer }) => {
    const outerStyle = writer.style;
    writer.style = { ...outerStyle, ...change };
    return () => {
      writer.style = outerStyle;
    };
  };
}

/** The builder restores the format at the end of every block-level element. */
function createFormatHandler(change: BlockFormat): ElementHandler {
  return ({ writer }) => {
    writer.format = { ...writer.format, ...change };
  };
}

function openLink(
  state: BuildState,
  attributes: Attributes,
): CloseHandler | void {
  const { writer } = state;
  const { href, name } = attributes;
  if (name !== undefined) {
    writer.addAnchor(name);
  }
  // A bare `#` is the placeholder of a link that only a script handles.
  if (href === undefined || href === '#' || !isWebReference(href)) {
    return;
  }
  const { style: outerStyle, writeCount } = writer;
  const isRepeated = href === state.lastHref;
  state.lastHref = href;
  writer.separateLinks(href);
  writer.style = { ...outerStyle, href };
  state.iconLabel = undefined;
  return () => {
    // An icon link would otherwise have nothing to tap.
    if (
      writer.writeCount === writeCount &&
      !isRepeated &&
      !href.startsWith('#') &&
      !isShareLink(href)
    ) {
      writer.addText(
        selectText(attributes['aria-label'], attributes.title, state.iconLabel),
      );
    }
    writer.style = outerStyle;
  };
}

function openQuotation({ writer }: BuildState): CloseHandler {
  writer.addText('“');
  return () => writer.addText('”');
}

/** A frameset page has no content but its frames, so each becomes a link. */
export function addFrameLink(
  { writer }: BuildState,
  { src, title, name }: Attributes,
): void {
  if (src && isWebReference(src)) {
    writer.style = { href: src };
    writer.addText(selectText(title, name, src));
  }
}

const applyBold = createStyleHandler({ isBold: true });
const applyItalic = createStyleHandler({ isItalic: true });
const applyCode = createStyleHandler({ isCode: true });
const applyStruck = createStyleHandler({ isStruck: true });
const applySmall = createStyleHandler({ isSmall: true });

export const TEXT_HANDLERS: Record<string, ElementHandler> = {
  a: openLink,
  frame: addFrameLink,
  q: openQuotation,
  br: ({ writer }) => writer.addLineBreak(),
  hr: ({ writer }) => writer.addBlock({ kind: 'rule' }),
  b: applyBold,
  strong: applyBold,
  dt: applyBold,
  legend: applyBold,
  summary: applyBold,
  caption: applyBold,
  i: applyItalic,
  em: applyItalic,
  dfn: applyItalic,
  var: applyItalic,
  code: applyCode,
  kbd: applyCode,
  samp: applyCode,
  tt: applyCode,
  s: applyStruck,
  del: applyStruck,
  strike: applyStruck,
  rt: applySmall,
  small: applySmall,
  sub: applySmall,
  sup: createStyleHandler({ isSmall: true, isSuperscript: true }),
  h1: createFormatHandler({ kind: 'heading', level: 1 }),
  h2: createFormatHandler({ kind: 'heading', level: 2 }),
  h3: createFormatHandler({ kind: 'heading', level: 3 }),
  h4: createFormatHandler({ kind: 'heading', level: 4 }),
  h5: createFormatHandler({ kind: 'heading', level: 5 }),
  h6: createFormatHandler({ kind: 'heading', level: 6 }),
  pre: createFormatHandler({ kind: 'code' }),
  blockquote: ({ writer }) => {
    writer.format = { ...writer.format, isQuoted: true };
  },
};
