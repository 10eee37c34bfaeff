import { VOID_ELEMENTS } from '../html/elementNames';
import { readHtml, type Attributes } from '../html/readHtml';
import { ELEMENT_NODE, ReaderNode, ReaderText } from './ReaderNode';

interface ReaderAttribute {
  name: string;
  value: string;
  cloneNode(): ReaderAttribute;
}

/** The node constructors of a DOM `Document`. */
export const NODE_FACTORY = {
  createElement: (name: string): ReaderElement => new ReaderElement(name, {}),
  createTextNode: (text: string): ReaderText => new ReaderText(text),
};

export function isElement(node: ReaderNode): node is ReaderElement {
  return node.nodeType === ELEMENT_NODE;
}

export class ReaderElement extends ReaderNode {
  readonly nodeType = ELEMENT_NODE;
  readonly ownerDocument = NODE_FACTORY;
  readonly nodeName: string;
  readonly tagName: string;
  readonly localName: string;
  readonly attributeValues: Record<string, string | undefined>;

  /** Takes ownership of `attributes`. */
  constructor(name: string, attributes: Attributes) {
    super();
    this.nodeName = this.tagName = name.toUpperCase();
    this.localName = name.toLowerCase();
    this.attributeValues = attributes;
  }

  get id(): string {
    return this.attributeValues.id ?? '';
  }

  set id(id: string) {
    this.attributeValues.id = id;
  }

  get className(): string {
    return this.attributeValues.class ?? '';
  }

  set className(className: string) {
    this.attributeValues.class = className;
  }

  get attributes(): ReaderAttribute[] {
    return Object.entries(this.attributeValues).map(([name, value = '']) =>
      createAttribute(name, value),
    );
  }

  get parentElement(): ReaderElement | null {
    return this.parentNode !== null && isElement(this.parentNode)
      ? this.parentNode
      : null;
  }

  get children(): ReaderElement[] {
    return this.childNodes.filter(isElement);
  }

  get firstElementChild(): ReaderElement | null {
    return findElementFrom(this.firstChild);
  }

  get nextElementSibling(): ReaderElement | null {
    return findElementFrom(this.nextSibling);
  }

  /** Readability reads each element's text many times, hence the cache. */
  get textContent(): string {
    this.cachedText ??= this.childNodes
      .map(child => child.textContent)
      .join('');
    return this.cachedText;
  }

  /** Readability saves and restores the body this way when it retries with looser rules. */
  get innerHTML(): string {
    return this.childNodes.map(serializeNode).join('');
  }

  set innerHTML(html: string) {
    this.childNodes.forEach(child => child.remove());
    const openElements: ReaderElement[] = [this];
    readHtml(html, {
      openElement(name, attributes) {
        const element = new ReaderElement(name, attributes);
        openElements.at(-1)?.appendChild(element);
        openElements.push(element);
      },
      addText: text => openElements.at(-1)?.appendChild(new ReaderText(text)),
      closeElement: () => openElements.pop(),
    });
  }

  getAttribute(name: string): string | null {
    return this.attributeValues[name] ?? null;
  }

  hasAttribute(name: string): boolean {
    return this.attributeValues[name] !== undefined;
  }

  setAttribute(name: string, value: string): void {
    this.attributeValues[name] = value;
  }

  setAttributeNode({ name, value }: ReaderAttribute): void {
    this.setAttribute(name, value);
  }

  removeAttribute(name: string): void {
    if (this.hasAttribute(name)) {
      delete this.attributeValues[name];
    }
  }

  getElementsByTagName(name: string): ReaderElement[] {
    return this.querySelectorAll(name);
  }

  /** Supports only a comma-separated list of tag names. */
  querySelectorAll(selector: string): ReaderElement[] {
    const elements: ReaderElement[] = [];
    collectElements(this, selector.toUpperCase().split(','), elements);
    return elements;
  }
}

function collectElements(
  parent: ReaderNode,
  tagNames: string[],
  elements: ReaderElement[],
): void {
  for (
    let child = parent.firstChild;
    child !== null;
    child = child.nextSibling
  ) {
    if (tagNames.includes(child.nodeName) && isElement(child)) {
      elements.push(child);
    }
    if (child.firstChild !== null) {
      collectElements(child, tagNames, elements);
    }
  }
}

function findElementFrom(firstNode: ReaderNode | null): ReaderElement | null {
  let node = firstNode;
  while (node !== null && !isElement(node)) {
    node = node.nextSibling;
  }
  return node;
}

function createAttribute(name: string, value: string): ReaderAttribute {
  return { name, value, cloneNode: () => createAttribute(name, value) };
}

function serializeNode(node: ReaderNode): string {
  if (!isElement(node)) {
    return escapeHtml(node.textContent);
  }
  const { localName, attributeValues } = node;
  let startTag = `<${localName}`;
  for (const [name, value = ''] of Object.entries(attributeValues)) {
    startTag += ` ${name}="${escapeHtml(value)}"`;
  }
  return VOID_ELEMENTS.has(localName)
    ? `${startTag}>`
    : `${startTag}>${node.innerHTML}</${localName}>`;
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('"', '&quot;');
}
