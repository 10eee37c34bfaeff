import { URL } from 'whatwg-url-minimum';

export type WebUrl = URL;

/**
 * Parses an http or https URL and removes its credentials. Returns null for
 * invalid input and for every other scheme.
 */
export function parseWebUrl(input: string, baseUrl?: string): WebUrl | null {
  const url = URL.parse(input, baseUrl);
  if (url === null || (url.protocol !== 'https:' && url.protocol !== 'http:')) {
    return null;
  }
  url.username = '';
  url.password = '';
  return url;
}

/** The form in which URLs are loaded, stored and compared. */
export function normalizeUrl(input: string, baseUrl?: string): string | null {
  return parseWebUrl(input, baseUrl)?.href ?? null;
}

/**
 * The host and port of a normalized URL, in which the host always lies between
 * the second and third slash. List rows call this, so it avoids a full parse.
 */
export function getHost(normalizedUrl: string): string {
  return normalizedUrl.split('/', 3)[2];
}

export function getDisplayHost(normalizedUrl: string): string {
  return getHost(normalizedUrl).replace(/^www\.(?=.+\.)/, '');
}
