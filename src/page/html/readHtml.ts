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
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (depth === MAX_NESTING_DEPTH) {
          isTruncated = true;
          parser.pause();
        } else {
          depth++;
          listener.openElement(name, attributes);
        }
      },
      ontext: listener.addText.bind(listener),
      onclosetag() {
        // A tag cut off by the end of the input is closed without being opened.
        if (depth > 0) {
          depth--;
          listener.closeElement();
        }
      },
    },
    // Hermes copies substrings, so a second copy would free no memory.
    { detachStrings: false },
  );
  parser.end(html);
  for (; depth > 0; depth--) {
    listener.closeElement();
  }
  return { isTruncated };
}
