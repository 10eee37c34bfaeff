import providerList from './searchProviderList.json';

export interface SearchProvider {
  id: string;
  name: string;
  queryTemplate: string;
  /** True when results are absent or unreliable without JavaScript. */
  needsJavaScript: boolean;
}

export const SEARCH_PROVIDERS: readonly SearchProvider[] = providerList;
export const DEFAULT_SEARCH_PROVIDER = SEARCH_PROVIDERS[0];

/** An unknown `id`, synced from a later release, gives the default provider. */
export function getSearchProvider(id: string): SearchProvider {
  return (
    SEARCH_PROVIDERS.find(provider => provider.id === id) ??
    DEFAULT_SEARCH_PROVIDER
  );
}
