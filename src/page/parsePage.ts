import { normalizeUrl } from '../url/webUrl';
import { BlockBuilder } from './blocks/BlockBuilder';
import { measureBlock } from './blocks/blockText';
import type { BuildState } from './blocks/buildState';
import { addFrameLink } from './blocks/textHandlers';
import { convertBylinesToNotes } from './blocks/convertBylinesToNotes';
import { removeRepetition } from './blocks/removeRepetition';
import {
  combineListeners,
  readHtml,
  revealElement,
  type HtmlListener,
} from './html/readHtml';
import type { ParsedPage } from './pageModel';
import { parseRefresh } from './parseRefresh';
import { analyzeLayout } from './sections/analyzeLayout';
import { assembleBlocks } from './sections/assembleBlocks';
import { createOutline, isProse, MIN_CONTENT_LENGTH } from './sections/outline';

/** Sites list up to twenty icon sizes, and resolving a URL is slow. */
const MAX_ICON_COUNT = 6;
/** Shorter hidden text is an error message that a script may show. */
const MIN_HIDDEN_CONTENT_LENGTH = 200;

/** Never throws, whatever `html` contains. `url` is the page's URL after redirects. */
export function parsePage(html: string, url: string): ParsedPage {
  return parseObservedPage(html, url, () => null).page;
}

/**
 * Also reports the document to a listener from `createObserver`, which saves
 * that listener a pass of its own. A page that hides its content until a script
 * has run is read again with the content revealed, and with a new observer.
 */
export function parseObservedPage<Observer extends HtmlListener | null>(
  html: string,
  url: string,
  createObserver: () => Observer,
): { page: ParsedPage; observer: Observer } {
  function readDocument(revealedIndex: number | null) {
    const builder = new BlockBuilder();
    const observer = createObserver();
    const listener = observer ? combineListeners(builder, observer) : builder;
    const { isTruncated } = readHtml(
      html,
      revealedIndex === null
        ? listener
        : revealElement(listener, revealedIndex),
    );
    builder.state.writer.endTextBlock();
    return { builder, observer, isTruncated };
  }

  const firstPass = readDocument(null);
  const wrapperIndex = findHiddenWrapperIndex(firstPass.builder);
  const { builder, observer, isTruncated } =
    wrapperIndex === null ? firstPass : readDocument(wrapperIndex);
  return { page: createPage(builder.state, url, isTruncated), observer };
}

/** The index of a hidden element that has content, on a page that otherwise has none. */
function findHiddenWrapperIndex({
  hiddenContent,
  state,
}: BlockBuilder): number | null {
  const element = hiddenContent.largestElement;
  if (element === null || element.textLength < MIN_HIDDEN_CONTENT_LENGTH) {
    return null;
  }
  const visibleProseLength = state.writer.blocks
    .map(measureBlock)
    .filter(isProse)
    .reduce((sum, size) => sum + size.textLength, 0);
  return visibleProseLength < MIN_CONTENT_LENGTH ? element.elementIndex : null;
}

function createPage(
  state: BuildState,
  url: string,
  isTruncated: boolean,
): ParsedPage {
  const { writer, forms, metadata, containers } = state;
  if (writer.blocks.length === 0 && metadata.inlineFrame !== undefined) {
    addFrameLink(state, metadata.inlineFrame);
    writer.endTextBlock();
  }
  forms.applyLabels();
  removeRepetition(writer, url);
  convertBylinesToNotes(writer.blocks, containers);

  const { title, baseHref } = metadata;
  const baseUrl = (baseHref && normalizeUrl(baseHref, url)) || url;
  const layout = analyzeLayout(
    createOutline(title, writer.blocks, containers),
    metadata.isDeclaredArticle,
  );
  return {
    title,
    blocks: assembleBlocks(writer, layout.sections),
    url,
    baseUrl,
    encoding: 'UTF-8',
    forms: forms.forms,
    iconUrls: metadata.iconHrefs
      .slice(0, MAX_ICON_COUNT)
      .flatMap(href => normalizeUrl(href, baseUrl) ?? []),
    refresh: parseRefresh(metadata.refreshContent, url, baseUrl),
    headline: layout.headline,
    byline: null,
    isRightToLeft: containers.some(
      ({ name, attributes }) =>
        (name === 'html' || name === 'body') &&
        attributes.dir?.toLowerCase() === 'rtl',
    ),
    hasArticle: layout.hasArticle,
    needsJavaScript: metadata.hasScript && !isTruncated && layout.isNearlyEmpty,
    isTruncated,
  };
}
