import { Parser } from 'htmlparser2';

/** The `href` of each icon link before the body of `html`, in document order. */
export function findIconLinks(html: string): string[] {
  const links: string[] = [];
  const parser = new Parser({
    onopentag(name, { rel = '', href }) {
      if (name === 'body') {
        parser.pause();
      } else if (
        name === 'link' &&
        href &&
        /(^|\s)(apple-touch-)?icon/i.test(rel)
      ) {
        links.push(href);
      }
    },
  });
  parser.write(html);
  return links;
}
