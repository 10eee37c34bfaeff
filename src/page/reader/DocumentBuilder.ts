import { isCaptionElement } from '../html/classNames';
import {
  BLOCK_ELEMENTS,
  UNRENDERED_ELEMENTS,
  VOID_ELEMENTS,
} from '../html/elementNames';
import { isHiddenElement } from '../html/isHiddenElement';
import type { Attributes, HtmlListener } from '../html/readHtml';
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
const UNWRAPPED_ELEMENTS = new Set(['html', 'head', 'body', 'noscript']);
/** Readability's time grows with the square of the depth, so deeper elements are unwrapped. */
const MAX_TREE_DEPTH = 50;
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
  private readonly openElements: {
    name: string;
    outerParent: ReaderElement;
  }[] = [];
  private readonly sourceAttributes: Attributes[] = [];
  private parent = this.body;
  private skippedDepth = 0;
  private pendingText = '';
  private isAtLineStart = true;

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
    this.flushText(name);
    this.openElements.push({ name, outerParent: this.parent });
    if (isMetadata) {
      this.parent = new ReaderElement(name, { ...attributes });
      this.head.appendChild(this.parent);
    } else if (
      this.openElements.length > MAX_TREE_DEPTH &&
      !VOID_ELEMENTS.has(name)
    ) {
      this.separateUnwrappedBlock(name);
    } else if (!UNWRAPPED_ELEMENTS.has(name)) {
      const element = this.createElement(name, attributes);
      this.parent.appendChild(element);
      this.parent = element;
    }
  }

  addText(text: string): void {
    if (this.skippedDepth === 0) {
      this.pendingText += text;
    }
  }

  closeElement(): void {
    if (this.skippedDepth > 0) {
      this.skippedDepth--;
      return;
    }
    const isTooDeep = this.openElements.length > MAX_TREE_DEPTH;
    const { name, outerParent } =
      this.openElements[this.openElements.length - 1];
    this.flushText(name);
    if (isTooDeep) {
      this.separateUnwrappedBlock(name);
    }
    this.openElements.pop();
    this.parent = outerParent;
  }

  /** The part of a DOM `Document` that Readability uses. */
  createDocument(title: string): object {
    this.flushText('body');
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

  /** Readability turns two line breaks into a paragraph break. */
  private separateUnwrappedBlock(name: string): void {
    if (BLOCK_ELEMENTS.has(name) && this.parent.lastChild?.nodeName !== 'BR') {
      this.parent.appendChild(new ReaderElement('br', {}));
      this.parent.appendChild(new ReaderElement('br', {}));
    }
  }

  /** Adds the text that precedes a start or end tag named `tagName`. */
  private flushText(tagName: string): void {
    const text = this.pendingText;
    const isAtLineEnd = BLOCK_ELEMENTS.has(tagName);
    const isIndentation =
      (this.isAtLineStart || isAtLineEnd) &&
      text.trim() === '' &&
      this.parent.localName !== 'pre';
    if (text !== '' && !isIndentation) {
      this.parent.appendChild(new ReaderText(text));
    }
    const isLineEmpty = this.isAtLineStart && isIndentation;
    if (isAtLineEnd && !isLineEmpty) {
      // Keeps the lines of a byline apart in its `textContent`.
      this.parent.appendChild(new ReaderText(' '));
    }
    this.pendingText = '';
    this.isAtLineStart = isAtLineEnd;
  }
}
