import { createSearchUrl } from '../../url/classifyInput';
import { getSearchQuery } from '../../url/getSearchQuery';
import { DEFAULT_SEARCH_PROVIDER } from '../../url/searchProviders';
import { getHost } from '../../url/webUrl';

/** The same search on the default provider. Null unless `url` is another provider's search. */
export function getFallbackSearchUrl(url: string): string | null {
  const { queryTemplate } = DEFAULT_SEARCH_PROVIDER;
  const query = getSearchQuery(url);
  return query === null || getHost(url) === getHost(queryTemplate)
    ? null
    : createSearchUrl(query, queryTemplate);
}
