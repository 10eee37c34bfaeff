import { MAX_NESTING_DEPTH } from '../../src/page/pageModel';
import {
  createLinks,
  createParagraphs,
  createProse,
  getTexts,
  parse,
} from './pageFixtures';

it('takes the first title, on one line', () => {
  expect(
    parse('<title> Tides\n&amp; moons </title><title>b</title>').title,
  ).toBe('Tides & moons');
});

it.each([
  ['<base href="/docs/">', 'https://example.org/docs/'],
  ['<base href="file:///docs/">', 'https://example.org/news/today.html'],
])('takes the base URL from %s', (html, expectedUrl) => {
  expect(parse(html).baseUrl).toBe(expectedUrl);
});

it('lists icon links as absolute URLs', () => {
  const page = parse(`
    <link rel="shortcut icon" href="/a.ico"><link rel="mask-icon" href="/b.svg">
    <link rel="apple-touch-icon" href="c.png"><link rel="icon" href="data:,">`);
  expect(page.iconUrls).toEqual([
    'https://example.org/a.ico',
    'https://example.org/news/c.png',
  ]);
});

it.each([
  ['0;url=/next', { url: 'https://example.org/next', delaySeconds: 0 }],
  ["5, URL = '/next'", { url: 'https://example.org/next', delaySeconds: 5 }],
  ['1.5 /next', { url: 'https://example.org/next', delaySeconds: 1 }],
  ['300', null],
  ['0;url=today.html', null],
  ['0;url=intent://open', null],
])('reads the meta refresh %j', (content, expectedRefresh) => {
  expect(
    parse(`<meta http-equiv="Refresh" content="${content}">`).refresh,
  ).toEqual(expectedRefresh);
});

describe('needsJavaScript', () => {
  it.each([
    ['an empty root element', '<div id="root"></div><script></script>', true],
    ['a loading message', '<p>Loading…</p><script></script>', true],
    [
      'a request for scripts',
      '<noscript>Please enable JavaScript.</noscript>',
      true,
    ],
    [
      'only navigation',
      `<nav>${createLinks('a', 'b')}</nav><script></script>`,
      true,
    ],
    ['short content', '<p>High tide: 06:12</p><script></script>', false],
    ['only a form', '<form><input name="q"></form><script></script>', false],
    ['no scripts', '<div></div>', false],
    [
      'content beside a request for scripts',
      `<noscript>Enable JavaScript.</noscript>${createParagraphs('A', 'B', 'C')}`,
      false,
    ],
  ])('on a page with %s', (_, html, expected) => {
    expect(parse(html).needsJavaScript).toBe(expected);
  });
});

describe('hasArticle', () => {
  it.each([
    ['several paragraphs', createParagraphs('A', 'B', 'C'), true],
    [
      'a short declared article',
      `<article>${createParagraphs('A', 'B')}</article>`,
      true,
    ],
    ['one paragraph', createParagraphs('A'), false],
    [
      'search results',
      `<h2><a href="/a">Result</a></h2><p>${createProse('A')}</p>`.repeat(10),
      false,
    ],
  ])('on a page with %s', (_, html, expected) => {
    expect(parse(html).hasArticle).toBe(expected);
  });
});

describe('the nesting limit', () => {
  it('accepts a page at the limit', () => {
    expect(parse(`${'<div>'.repeat(MAX_NESTING_DEPTH)}a`).isTruncated).toBe(
      false,
    );
  });

  it('reports a page beyond the limit', () => {
    expect(parse('<div>'.repeat(MAX_NESTING_DEPTH + 1)).isTruncated).toBe(true);
  });

  it('keeps the text before the limit and none after it', () => {
    expect(getTexts(parse(`<p>a</p>${'<b>'.repeat(10_000)}b<p>c</p>`))).toEqual(
      ['a'],
    );
  });
});
