import { Readability } from '@mozilla/readability';
import { BlockBuilder } from './blocks/BlockBuilder';
import { removeRepetition } from './blocks/removeRepetition';
import { selectText } from './html/text';
import type { PageBlock, ParsedPage } from './pageModel';
import { parseObservedPage } from './parsePage';
import { addLeadImage } from './reader/addLeadImage';
import { DocumentBuilder } from './reader/DocumentBuilder';
import { prepareBody } from './reader/prepareBody';
import { isElement } from './reader/ReaderElement';
import type { ReaderNode } from './reader/ReaderNode';
import { trimArticle } from './reader/trimArticle';
import { assembleBlocks } from './sections/assembleBlocks';

/** Declared as the DOM's `Document`, of which Readability uses only a part. */
type ReadabilityDocument = ConstructorParameters<typeof Readability>[0];

/** Below this length Readability retries without its filters. Its default rejects news briefs. */
const MIN_TEXT_LENGTH = 200;

/**
 * The article of a page, for reader mode, or null when it has none. The title
 * and byline are not repeated in `blocks`.
 */
export function extractArticle(html: string, url: string): ParsedPage | null {
  const { page, observer: documentBuilder } = parseObservedPage(
    html,
    url,
    () => new DocumentBuilder(),
  );
  if (!page.hasArticle) {
    return null;
  }

  const document = documentBuilder.createDocument(
    page.title,
  ) as ReadabilityDocument;
  prepareBody(documentBuilder.body, page.headline);
  const article = new Readability(document, {
    charThreshold: MIN_TEXT_LENGTH,
    keepClasses: true,
    serializer: (node: unknown) => node as ReaderNode,
  }).parse();
  const title = selectText(
    page.headline ?? '',
    article?.title ?? '',
    page.title,
  );
  const extractedBlocks = article?.content
    ? trimArticle(buildBlocks(article.content, documentBuilder, page), title)
    : [];
  // Readability finds nothing when, for example, the text lies in an unclosed `<nav>`.
  const blocks = extractedBlocks.some(block => 'spans' in block)
    ? extractedBlocks
    : trimArticle(page.blocks.filter(isVisibleContent), title);
  return {
    ...page,
    title,
    blocks: addLeadImage(blocks, page),
    byline: selectText(article?.byline ?? '').replace(/^by /i, '') || null,
    forms: [],
    refresh: null,
  };
}

function isVisibleContent({ kind, sectionId }: PageBlock): boolean {
  return sectionId === undefined && kind !== 'section' && kind !== 'field';
}

function buildBlocks(
  content: ReaderNode,
  documentBuilder: DocumentBuilder,
  { url, isRightToLeft }: ParsedPage,
): PageBlock[] {
  const blockBuilder = new BlockBuilder();
  const { writer } = blockBuilder.state;
  writer.direction = isRightToLeft ? 'rtl' : undefined;

  function visitNode(node: ReaderNode): void {
    if (isElement(node)) {
      blockBuilder.openElement(
        node.localName,
        documentBuilder.getSourceAttributes(node),
      );
      node.childNodes.forEach(visitNode);
      blockBuilder.closeElement();
    } else {
      blockBuilder.addText(node.textContent);
    }
  }

  visitNode(content);
  removeRepetition(writer, url);
  return assembleBlocks(writer, []);
}
