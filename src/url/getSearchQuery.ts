import { URLSearchParams } from 'whatwg-url-minimum';
import { SEARCH_PROVIDERS } from './searchProviders';

/** Each provider's results URL without its query string, and its `{q}` parameter. */
const QUERY_PARAMETER_BY_ENDPOINT = new Map(
  SEARCH_PROVIDERS.map(({ queryTemplate }) => [
    queryTemplate.split('?')[0],
    /[?&](\w+)=\{q\}/.exec(queryTemplate)?.[1],
  ]),
);

/** The search terms in a provider's results URL, or null for any other URL. */
export function getSearchQuery(normalizedUrl: string): string | null {
  const queryIndex = normalizedUrl.indexOf('?');
  if (queryIndex === -1) {
    return null;
  }
  const endpoint = normalizedUrl.slice(0, queryIndex);
  const parameterName = QUERY_PARAMETER_BY_ENDPOINT.get(endpoint);
  if (parameterName === undefined) {
    return null;
  }
  const [queryString] = normalizedUrl.slice(queryIndex).split('#');
  return new URLSearchParams(queryString).get(parameterName) || null;
}
