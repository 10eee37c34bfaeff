import type { Attributes } from '../html/readHtml';
import { collapseWhitespace } from '../html/text';
import {
  captureText,
  type BuildState,
  type ElementHandler,
} from './buildState';

const ICON_RELATION =
  /(?:^|\s)(?:icon|apple-touch-icon(?:-precomposed)?)(?:\s|$)/i;

function readMeta({ metadata }: BuildState, attributes: Attributes): void {
  if (attributes['http-equiv']?.toLowerCase() === 'refresh') {
    metadata.refreshContent ??= attributes.content;
  } else if (attributes.property === 'og:type') {
    metadata.isDeclaredArticle = attributes.content === 'article';
  }
}

function readLink({ metadata }: BuildState, { rel, href }: Attributes): void {
  if (rel && href && ICON_RELATION.test(rel)) {
    metadata.iconHrefs.push(href);
  }
}

export const METADATA_HANDLERS: Record<string, ElementHandler> = {
  meta: readMeta,
  link: readLink,
  base: ({ metadata }, { href }) => {
    metadata.baseHref ??= href;
  },
  title: state =>
    captureText(state, text => {
      state.metadata.title ||= collapseWhitespace(text);
    }),
};
