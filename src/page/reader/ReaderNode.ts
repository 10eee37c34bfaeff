/**
 * The base of a minimal DOM: the part of the standard API that Readability
 * uses. Hermes has no DOM, and the complete ones are large and slow to fill.
 * Children are a linked list, so moving or removing one takes constant time.
 */
export abstract class ReaderNode {
  abstract readonly nodeType: number;
  abstract readonly nodeName: string;
  abstract readonly textContent: string;
  parentNode: ReaderNode | null = null;
  previousSibling: ReaderNode | null = null;
  nextSibling: ReaderNode | null = null;
  firstChild: ReaderNode | null = null;
  lastChild: ReaderNode | null = null;

  get childNodes(): ReaderNode[] {
    const childNodes: ReaderNode[] = [];
    for (
      let child = this.firstChild;
      child !== null;
      child = child.nextSibling
    ) {
      childNodes.push(child);
    }
    return childNodes;
  }

  appendChild(child: ReaderNode): void {
    this.insertBefore(child, null);
  }

  insertBefore(child: ReaderNode, nextSibling: ReaderNode | null): void {
    child.remove();
    const previousSibling =
      nextSibling === null ? this.lastChild : nextSibling.previousSibling;
    child.parentNode = this;
    this.linkChildren(previousSibling, child);
    this.linkChildren(child, nextSibling);
    this.onChildrenChanged();
  }

  replaceChild(newChild: ReaderNode, oldChild: ReaderNode): void {
    this.insertBefore(newChild, oldChild);
    oldChild.remove();
  }

  removeChild(child: ReaderNode): void {
    child.remove();
  }

  remove(): void {
    const { parentNode } = this;
    if (parentNode !== null) {
      parentNode.linkChildren(this.previousSibling, this.nextSibling);
      parentNode.onChildrenChanged();
      this.parentNode = this.previousSibling = this.nextSibling = null;
    }
  }

  /** Joined text of the descendants, or null when they have changed since. */
  protected cachedText: string | null = null;

  private onChildrenChanged(): void {
    // Caching a node's text caches its descendants', so an empty cache ends the climb.
    if (this.cachedText !== null) {
      this.cachedText = null;
      this.parentNode?.onChildrenChanged();
    }
  }

  /** Makes two children adjacent. Null stands for the start or the end of the list. */
  private linkChildren(
    left: ReaderNode | null,
    right: ReaderNode | null,
  ): void {
    if (left === null) {
      this.firstChild = right;
    } else {
      left.nextSibling = right;
    }
    if (right === null) {
      this.lastChild = left;
    } else {
      right.previousSibling = left;
    }
  }
}

export const ELEMENT_NODE = 1;
const TEXT_NODE = 3;

export class ReaderText extends ReaderNode {
  readonly nodeType = TEXT_NODE;
  readonly nodeName = '#text';
  readonly textContent: string;

  constructor(text: string) {
    super();
    this.textContent = text;
  }
}
