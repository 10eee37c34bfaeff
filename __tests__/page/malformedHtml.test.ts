import { URL as NodeUrl } from 'node:url';
import fc from 'fast-check';
import { extractArticle } from '../../src/page/extractArticle';
import { createSubmission } from '../../src/page/forms/createSubmission';
import { readResponse } from '../../src/page/readResponse';
import { resolveLink } from '../../src/page/resolveLink';
import { selectImageUrl } from '../../src/page/selectImageUrl';
import {
  createParagraphs,
  createProse,
  getHrefs,
  getImages,
  PAGE_URL,
  parse,
} from './pageFixtures';

const SETTINGS = { seed: 20_240_505, numRuns: 300 };
const WEB_URL = /^https?:\/\//;

const tagName = fc.constantFrom(
  ...`a article aside b base blockquote body br button dd details div figcaption figure font footer form frame
      h1 h2 head header hr html img input label li main math meta nav noscript ol option p picture pre q script
      section select source span summary svg table td template textarea th title tr ul constructor`.split(
    /\s+/,
  ),
);
const reference = fc
  .tuple(
    fc.constantFrom('', ' ', '\u0001', '\u00a0', '&#9;'),
    fc.constantFrom(
      '',
      '/',
      '//',
      '#',
      'https:',
      'HTTP://',
      'file:',
      'data:',
      'intent:',
      'java\nscript:',
      'tel&colon;',
      '//duckduckgo.com/l/?uddg=file:',
    ),
    fc.string({ maxLength: 6 }),
  )
  .map(parts => parts.join(''));
const attribute = fc.oneof(
  fc.tuple(
    fc.constantFrom(
      'href',
      'href',
      'src',
      'srcset',
      'data-src',
      'action',
      'formaction',
    ),
    reference,
  ),
  fc.tuple(
    fc.constantFrom(
      'class',
      'id',
      'for',
      'form',
      'name',
      'role',
      'type',
      'colspan',
      'rowspan',
      'dir',
      'hidden',
      '__proto__',
    ),
    fc.constantFrom(
      '',
      'a',
      '2',
      '-1',
      '99999999999',
      'caption',
      'comments',
      'menu',
      'main',
      'radio',
      'submit',
      'rtl',
    ),
  ),
);
const startTag = fc
  .tuple(tagName, fc.array(attribute, { maxLength: 3 }))
  .map(
    ([name, attributes]) =>
      `<${name}${attributes.map(([key, value]) => ` ${key}="${value}"`).join('')}>`,
  );
const malformedHtml = fc
  .array(
    fc.oneof(
      { arbitrary: startTag, weight: 4 },
      reference.map(href => `<a href="${href}">link</a>`),
      tagName.map(name => `</${name}>`),
      fc.constantFrom(
        '<',
        '<a href="',
        '<!--',
        '-->',
        '&#xD800;',
        '\0',
        createProse('Tides'),
      ),
      fc.string({ unit: 'binary', maxLength: 8 }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map(parts => parts.join(''));

function assertForPages(assertPage) {
  fc.assert(
    fc.property(malformedHtml, html => assertPage(parse(html))),
    SETTINGS,
  );
}

it('yields no link with another scheme', () => {
  assertForPages(page => {
    const hrefs = getHrefs(page).filter(href =>
      NodeUrl.canParse(href, page.baseUrl),
    );
    hrefs.forEach(href =>
      expect(new NodeUrl(href, page.baseUrl).href).toMatch(WEB_URL),
    );
  });
});

it('loads only web URLs from links, images and forms', () => {
  assertForPages(page => {
    const submitters = page.forms
      .flatMap(form => form.fields)
      .filter(field => field.kind === 'submit');
    const urls = [
      ...getHrefs(page).map(href => resolveLink(href, page)?.url),
      ...getImages(page).map(image => selectImageUrl(image, page.baseUrl, 384)),
      ...submitters.map(
        submitter => createSubmission(page, {}, submitter)?.url,
      ),
    ];
    expect(urls.filter(url => url && !WEB_URL.test(url))).toEqual([]);
  });
});

it('puts every collapsed block under the row of its section', () => {
  assertForPages(({ blocks }) => {
    const orphans = blocks.filter((block, index) => {
      const previousBlock = blocks[index - 1];
      return (
        block.sectionId !== undefined &&
        block.sectionId !== (previousBlock?.id ?? previousBlock?.sectionId)
      );
    });
    expect(orphans).toEqual([]);
  });
});

it('yields no empty text block', () => {
  assertForPages(({ blocks }) => {
    expect(
      blocks.filter(block =>
        block.spans?.every(span => span.text.trim() === ''),
      ),
    ).toEqual([]);
  });
});

it('extracts an article without throwing', () => {
  fc.assert(
    fc.property(malformedHtml, malformedHtml, (before, after) => {
      expect(() =>
        extractArticle(
          before + createParagraphs('A', 'B', 'C') + after,
          PAGE_URL,
        ),
      ).not.toThrow();
    }),
    SETTINGS,
  );
});

it('reads arbitrary bytes without throwing', () => {
  const contentType = fc.constantFrom(
    null,
    'text/plain',
    'text/html; charset=utf-16',
    'text/html; charset=iso-2022-kr',
    'text/html; charset=gbk',
  );
  fc.assert(
    fc.property(fc.uint8Array(), contentType, (bytes, type) => {
      expect(() =>
        readResponse({ url: PAGE_URL, status: 200, contentType: type, bytes }),
      ).not.toThrow();
    }),
    SETTINGS,
  );
});
