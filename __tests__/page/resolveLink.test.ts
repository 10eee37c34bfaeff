import { resolveLink } from '../../src/page/resolveLink';
import { parse } from './pageFixtures';

const page = parse('');
const TARGET_URL = 'https://tides.example/a?b=1';

function createBingLink(targetUrl) {
  return `https://www.bing.com/ck/a?!&&p=1&u=a1${Buffer.from(targetUrl).toString('base64url')}&ntb=1`;
}

it.each([
  ['next.html', 'https://example.org/news/next.html'],
  ['//tides.example/a?b=1', TARGET_URL],
  ['https://name:secret@tides.example/a?b=1', TARGET_URL],
  ['/other#notes', 'https://example.org/other#notes'],
  [
    `//duckduckgo.com/l/?uddg=${encodeURIComponent(TARGET_URL)}&rut=1`,
    TARGET_URL,
  ],
  [createBingLink(TARGET_URL), TARGET_URL],
  [
    `https://r.search.yahoo.com/_ylt=a/RV=2/RU=${encodeURIComponent(TARGET_URL)}/RK=2/RS=b`,
    TARGET_URL,
  ],
  [
    `https://www.google.com/url?q=${encodeURIComponent(TARGET_URL)}`,
    TARGET_URL,
  ],
])('resolves %s', (href, url) => {
  expect(resolveLink(href, page)).toEqual({ kind: 'page', url });
});

it.each([
  'https://notduckduckgo.com/l/?uddg=https://tides.example/',
  'https://www.bing.com/ck/a?u=a1*',
])('does not unwrap %s', url => {
  expect(resolveLink(url, page)).toEqual({ kind: 'page', url });
});

it.each(['#notes', 'today.html#notes'])(
  'treats %s as a position in the page',
  href => {
    expect(resolveLink(href, page)).toEqual({
      kind: 'fragment',
      fragment: 'notes',
    });
  },
);

it('resolves against the base element', () => {
  expect(
    resolveLink('a', parse('<base href="https://cdn.example/docs/">')).url,
  ).toBe('https://cdn.example/docs/a');
});

it.each([
  'tel:123',
  'https://',
  '//duckduckgo.com/l/?uddg=file%3A%2F%2F%2Fa',
  createBingLink('intent://open'),
])('rejects %s', href => {
  expect(resolveLink(href, page)).toBeNull();
});
