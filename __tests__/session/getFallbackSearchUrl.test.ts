import { getFallbackSearchUrl } from '../../src/page/session/getFallbackSearchUrl';

it.each([
  [
    'https://www.google.com/search?q=rain+boots',
    'https://html.duckduckgo.com/html/?q=rain%20boots',
  ],
  ['https://html.duckduckgo.com/html/?q=tides', null],
  ['https://example.org/search?q=tides', null],
])('maps %s to %s', (url, expectedUrl) => {
  expect(getFallbackSearchUrl(url)).toBe(expectedUrl);
});
