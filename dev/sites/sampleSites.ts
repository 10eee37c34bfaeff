import { HttpError } from '../../src/services/HttpClient';
import { articleSite } from './articleSite';
import { linksSite, searchSite } from './directorySites';
import {
  newsSite,
  recipesSite,
  scoresSite,
  tidesSite,
  transitSite,
  weatherSite,
} from './everydaySites';
import {
  cookieSite,
  expiredCertificateSite,
  formSite,
  slowSite,
} from './interactiveSites';
import { createHtmlResponse, type SampleSite } from './responses';

export const SEARCH_HOSTNAME = 'html.duckduckgo.com';

const SITES_BY_HOSTNAME = new Map<string, SampleSite>([
  ['example.org', articleSite],
  ['www.example.org', articleSite],
  ['links.example', linksSite],
  ['tides.example', tidesSite],
  ['transit.example', transitSite],
  ['news.example', newsSite],
  ['recipes.example', recipesSite],
  ['scores.example', scoresSite],
  ['weather.example', weatherSite],
  ['form.example', formSite],
  ['cookie.example', cookieSite],
  ['slow.example', slowSite],
  ['expired.example', expiredCertificateSite],
  [SEARCH_HOSTNAME, searchSite],
]);

/** Whether `hostname` is reserved for examples, and so is never fetched. */
export function isSampleHostname(hostname: string): boolean {
  return /(^|\.)example\.org$|\.example$/.test(hostname);
}

export async function fetchSamplePage(request: Request): Promise<Response> {
  const { hostname, pathname } = new URL(request.url);
  const site = SITES_BY_HOSTNAME.get(hostname);
  if (site === undefined) {
    throw new HttpError('unknownHost');
  }
  // Like most real sites, these also answer at the conventional icon path.
  const handleRoute =
    site[pathname === '/favicon.ico' ? '/icon.png' : pathname];
  return handleRoute?.(request) ?? createNotFoundResponse();
}

function createNotFoundResponse(): Response {
  return createHtmlResponse(
    'Page not found',
    '<h1>Page not found</h1><p><a href="https://links.example/">Sample sites</a></p>',
    404,
  );
}
