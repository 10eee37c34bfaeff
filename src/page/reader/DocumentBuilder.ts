import { isCaptionElement } from '../html/classNames';
import type { Attributes, HtmlListener } from '../html/readHtml';
import { isHiddenElement, UNRENDERED_ELEMENTS } from '../html/visibility';
import { NODE_FACTORY, ReaderElement } from './ReaderElement';
import { ReaderText } from './ReaderNode';

/** Controls and site chrome. Leaving them out early spares Readability most of a page. */
const SKIPPED_ELEMENTS = new Set([
  ...UNRENDERED_ELEMENTS,
  'aside',
  'base',
  'button',
  'embed',
  'footer',
  'input',
  'link',
  'nav',
  'select',
  'textarea',
  'title',
]);
/** The document has its own html, head and body, and shows `<noscript>` content. */
const UNWRAPPED_ELEMENTS = new Set(['html', 'head', 'body', 'noscript', 'wbr']);
/** Readability's time grows with the square of the depth, so deeper elements become siblings. */
const MAX_TREE_DEPTH = 48;
/** The attributes that Readability scores. */
const SCORED_ATTRIBUTES = [
  'class',
  'id',
  'role',
  'rel',
  'itemprop',
  'colspan',
  'rowspan',
];
/** Its value is an index into `sourceAttributes`. */
const INDEX_ATTRIBUTE = 'data-index';

/** Builds the document that Readability reads from a page's elements. */
export class DocumentBuilder implements HtmlListener {
  readonly head = new ReaderElement('head', {});
  readonly body = new ReaderElement('body', {});
  /** The parent to return to at the end of each open element. */
  private readonly outerParents: ReaderElement[] = [];
  private readonly sourceAttributes: Attributes[] = [];
  private parent = this.body;
  private skippedDepth = 0;
  private pendingText = '';

  openElement(name: string, attributes: Attributes): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth++;
      return;
    }
    const isLinkedData =
      name === 'script' && attributes.type === 'application/ld+json';
    const isMetadata = isLinkedData || name === 'meta';
    if (
      !isMetadata &&
      (SKIPPED_ELEMENTS.has(name) || isHiddenElement(name, attributes))
    ) {
      this.skippedDepth = 1;
      return;
    }
    this.flushText();
    this.outerParents.push(this.parent);
    if (UNWRAPPED_ELEMENTS.has(name)) {
      return;
    }
    const element = isMetadata
      ? new ReaderElement(name, attributes)
      : this.createElement(name, attributes);
    const isTooDeep = this.outerParents.length > MAX_TREE_DEPTH;
    (isMetadata
      ? this.head
      : isTooDeep
        ? this.outerParents[MAX_TREE_DEPTH - 1]
        : this.parent
    ).appendChild(element);
    this.parent = element;
  }

  addText(text: string): void {
    if (this.skippedDepth === 0) {
      this.pendingText += text;
    }
  }

  closeElement(): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth--;
    } else {
      this.flushText();
      this.parent = this.outerParents.pop() ?? this.body;
    }
  }

  createDocument(title: string): object {
    this.flushText();
    const documentElement = new ReaderElement('html', {});
    documentElement.appendChild(this.head);
    documentElement.appendChild(this.body);
    return {
      ...NODE_FACTORY,
      title,
      documentElement,
      firstChild: documentElement,
      body: this.body,
      getElementsByTagName: (name: string) =>
        documentElement.getElementsByTagName(name),
      querySelectorAll: (selector: string) =>
        documentElement.querySelectorAll(selector),
    };
  }

  /** The attributes that `element` has in the page. */
  getSourceAttributes(element: ReaderElement): Attributes {
    const index = element.getAttribute(INDEX_ATTRIBUTE);
    return index === null ? {} : this.sourceAttributes[Number(index)];
  }

  /**
   * Readability gets no URLs, because it would rewrite them with the global
   * `URL` class, which React Native implements incorrectly.
   */
  private createElement(name: string, attributes: Attributes): ReaderElement {
    const isCaption =
      isCaptionElement(name, attributes) && name !== 'img' && name !== 'figure';
    const element = new ReaderElement(isCaption ? 'figcaption' : name, {});
    element.setAttribute(
      INDEX_ATTRIBUTE,
      String(this.sourceAttributes.push(attributes) - 1),
    );
    for (const attributeName of SCORED_ATTRIBUTES) {
      const value = attributes[attributeName];
      if (value !== undefined) {
        element.setAttribute(attributeName, value);
      }
    }
    if (name === 'img') {
      // Readability removes an image that has no source attribute.
      element.setAttribute('data-src', '');
    } else if (attributes.href?.startsWith('#')) {
      element.setAttribute('href', attributes.href);
    }
    return element;
  }

  private flushText(): void {
    if (this.pendingText !== '') {
      this.parent.appendChild(new ReaderText(this.pendingText));
      this.pendingText = '';
    }
  }
}
