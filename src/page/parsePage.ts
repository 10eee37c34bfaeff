import { normalizeUrl } from '../url/webUrl';
import { BlockBuilder } from './blocks/BlockBuilder';
import { muteBylines } from './blocks/muteBylines';
import { tidyBlocks } from './blocks/tidyBlocks';
import { combineListeners, readHtml, type HtmlListener } from './html/readHtml';
import type { ParsedPage } from './pageModel';
import { parseRefresh } from './parseRefresh';
import { analyzeLayout } from './sections/analyzeLayout';
import { assembleBlocks } from './sections/assembleBlocks';
import { createOutline } from './sections/outline';

/** Sites list up to twenty icon sizes, and resolving a URL is slow. */
const MAX_ICON_COUNT = 6;

/**
 * Never throws, whatever `html` contains. `url` is the page's URL after
 * redirects. `observer` receives the document too, which saves it a second pass.
 */
export function parsePage(
  html: string,
  url: string,
  observer?: HtmlListener,
): ParsedPage {
  const builder = new BlockBuilder();
  const { isTruncated } = readHtml(
    html,
    observer ? combineListeners(builder, observer) : builder,
  );
  const { writer, forms, metadata, containers } = builder.state;
  writer.endTextBlock();
  forms.applyLabels();
  tidyBlocks(writer, url);
  muteBylines(writer.blocks, containers);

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
