import {
  fetchSamplePage,
  isSampleHostname,
  SEARCH_HOSTNAME,
} from '../sites/sampleSites';

/** Sends one request and follows no redirect. */
export type PageFetcher = (request: Request) => Promise<Response>;

/** With a null `fetchFromInternet`, only the sample sites exist. */
export function createPageFetcher(
  fetchFromInternet: PageFetcher | null,
): PageFetcher {
  return request => {
    const { hostname } = new URL(request.url);
    if (fetchFromInternet === null || isSampleHostname(hostname)) {
      return fetchSamplePage(request);
    }
    const response = fetchFromInternet(request);
    return hostname === SEARCH_HOSTNAME
      ? response.catch(() => fetchSamplePage(request))
      : response;
  };
}
