import { HttpError } from '../../src/services/HttpClient';

/** Sends one request and follows no redirect. */
export type PageFetcher = (request: Request) => Promise<Response>;

export function createPageFetcher(
  fetchFromInternet: PageFetcher | null,
): PageFetcher {
  return async request => {
    if (fetchFromInternet === null) {
      throw new HttpError('unknownHost');
    }
    return fetchFromInternet(request);
  };
}
