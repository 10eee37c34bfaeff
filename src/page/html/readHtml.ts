import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { MAX_NESTING_DEPTH } from '../pageModel';

export type Attributes = Readonly<Record<string, string | undefined>>;

/** Receives a document in order. Every opened element is closed. */
export interface HtmlListener {
  openElement(name: string, attributes: Attributes): void;
  addText(text: string): void;
  closeElement(): void;
}

/** Reports `html` to `listener`, up to the first element that is nested too deeply. */
export function readHtml(
  html: string,
  listener: HtmlListener,
): { isTruncated: boolean } {
  let depth = 0;
  let isTruncated = false;
  let isInRawText = false;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (depth === MAX_NESTING_DEPTH) {
          isTruncated = true;
          parser.pause();
        } else {
          depth++;
          isInRawText = name === 'script' || name === 'style';
          listener.openElement(name, decodeAttributes(attributes));
        }
      },
      ontext(text) {
        listener.addText(
          !isInRawText && text.includes('&') ? decodeHTML(text) : text,
        );
      },
      onclosetag() {
        isInRawText = false;
        // A tag cut off by the end of the input is closed without being opened.
        if (depth > 0) {
          depth--;
          listener.closeElement();
        }
      },
    },
    {
      // The tokenizer then skips through text and values with `indexOf`, instead of character by character.
      decodeEntities: false,
      // Hermes copies substrings, so a second copy would free no memory.
      detachStrings: false,
    },
  );
  parser.end(html);
  for (; depth > 0; depth--) {
    listener.closeElement();
  }
  return { isTruncated };
}

/** A listener that passes everything on to `first` and then to `second`. */
export function combineListeners(
  first: HtmlListener,
  second: HtmlListener,
): HtmlListener {
  return {
    openElement(name, attributes) {
      first.openElement(name, attributes);
      second.openElement(name, attributes);
    },
    addText(text) {
      first.addText(text);
      second.addText(text);
    },
    closeElement() {
      first.closeElement();
      second.closeElement();
    },
  };
}

/** A listener that passes everything on, but only the `id` of the element at `elementIndex`. */
export function revealElement(
  listener: HtmlListener,
  elementIndex: number,
): HtmlListener {
  let nextIndex = 0;
  return {
    openElement(name, attributes) {
      const isRevealed = nextIndex++ === elementIndex;
      listener.openElement(
        name,
        isRevealed ? { id: attributes.id } : attributes,
      );
    },
    addText: text => listener.addText(text),
    closeElement: () => listener.closeElement(),
  };
}

function decodeAttributes(attributes: Record<string, string>): Attributes {
  for (const name in attributes) {
    if (attributes[name].includes('&')) {
      attributes[name] = decodeHTMLAttribute(attributes[name]);
    }
  }
  return attributes;
}
