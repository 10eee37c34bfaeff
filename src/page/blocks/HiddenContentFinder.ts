/** A menu or a dialog has none of these, so a hidden element with one wraps the page. */
const CONTENT_ELEMENTS = new Set(['article', 'h1', 'main']);

export interface HiddenElement {
  /** The element's index among all elements of the document. */
  elementIndex: number;
  textLength: number;
  hasContentElement: boolean;
}

/** Finds the element in which a page hides its content until a script has run. */
export class HiddenContentFinder {
  /** The hidden element with the most text, of those that have a content element. */
  largestElement: HiddenElement | null = null;
  private currentElement: HiddenElement | null = null;

  /** Call for an outermost hidden element. */
  startElement(elementIndex: number): void {
    this.currentElement = {
      elementIndex,
      textLength: 0,
      hasContentElement: false,
    };
  }

  /** Call for the hidden element itself and for each of its descendants. */
  addElementName(name: string): void {
    if (this.currentElement !== null && CONTENT_ELEMENTS.has(name)) {
      this.currentElement.hasContentElement = true;
    }
  }

  addText(text: string): void {
    if (this.currentElement?.hasContentElement) {
      this.currentElement.textLength += text.trim().length;
    }
  }

  endElement(): void {
    const textLength = this.currentElement?.textLength ?? 0;
    if (textLength > (this.largestElement?.textLength ?? 0)) {
      this.largestElement = this.currentElement;
    }
    this.currentElement = null;
  }
}
