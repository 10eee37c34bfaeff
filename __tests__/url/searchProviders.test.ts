import { classifyInput } from '../../src/url/classifyInput';
import { getSearchQuery } from '../../src/url/getSearchQuery';
import {
  DEFAULT_SEARCH_PROVIDER,
  getSearchProvider,
  SEARCH_PROVIDERS,
} from '../../src/url/searchProviders';

it('bundles 30 providers with distinct ids', () => {
  expect(new Set(SEARCH_PROVIDERS.map(({ id }) => id)).size).toBe(30);
});

it.each(SEARCH_PROVIDERS)(
  'builds an https search URL for $id',
  ({ queryTemplate }) => {
    expect(classifyInput('rain boots', queryTemplate).url).toMatch(
      /^https:\/\/.*rain%20boots/,
    );
  },
);

it('defaults to a provider that works without JavaScript', () => {
  expect(DEFAULT_SEARCH_PROVIDER).toMatchObject({
    id: 'duckduckgo-html',
    needsJavaScript: false,
  });
});

it('uses the default provider for an unknown id', () => {
  expect(getSearchProvider('added-later')).toBe(DEFAULT_SEARCH_PROVIDER);
});

it.each([
  ['https://html.duckduckgo.com/html/?q=rain%20boots', 'rain boots'],
  ['https://search.yahoo.com/search?x=1&p=rain+boots#top', 'rain boots'],
  ['https://www.google.com/search?q=', null],
  ['https://example.org/?q=rain', null],
  ['https://www.bing.com/', null],
])('reads the query of %s as %s', (url, query) => {
  expect(getSearchQuery(url)).toBe(query);
});
