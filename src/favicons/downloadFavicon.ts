import { toBase64 } from '@exodus/bytes/base64.js';
import { decodeHtml } from '../page/decodeHtml';
import type { HttpClient, HttpResponse } from '../services/HttpClient';
import { normalizeUrl } from '../url/webUrl';
import { createFaviconPng } from './createFaviconPng';
import { findIconLinks } from './findIconLinks';

const MAX_BYTE_COUNT = 1024 * 1024;
const TIMEOUT_MS = 15_000;
const MAX_LINK_COUNT = 3;

/**
 * Resolves to the site's icon as a base64 PNG, or to null. `iconLinks` are
 * those of a loaded page. Without them, the origin's root is read for links,
 * last because it is a large download. `pageUrl` itself is never requested.
 */
export async function downloadFavicon(
  http: HttpClient,
  pageUrl: string,
  iconLinks: string[] | undefined,
): Promise<string | null> {
  const rootUrl = `${pageUrl.split('/', 3).join('/')}/`;
  const requestedUrls = new Set<string>();

  async function downloadFirstIcon(urls: string[]): Promise<string | null> {
    for (const url of urls) {
      if (requestedUrls.has(url)) {
        continue;
      }
      requestedUrls.add(url);
      const response = await downloadFile(
        http,
        url,
        'image/png,image/x-icon,*/*;q=0.5',
      );
      const png = response && createFaviconPng(response.bytes);
      if (png) {
        return toBase64(png);
      }
    }
    return null;
  }

  const icon = await downloadFirstIcon([
    ...getCandidateUrls(iconLinks ?? [], rootUrl),
    `${rootUrl}favicon.ico`,
  ]);
  if (icon !== null || iconLinks !== undefined) {
    return icon;
  }
  const root = await downloadFile(http, rootUrl, 'text/html');
  if (root === null) {
    return null;
  }
  const rootLinks = findIconLinks(decodeHtml(root.bytes, root.contentType));
  return downloadFirstIcon(getCandidateUrls(rootLinks, root.url));
}

function getCandidateUrls(links: string[], baseUrl: string): string[] {
  return links
    .filter(link => !/\.svg(\?|#|$)/i.test(link))
    .flatMap(link => normalizeUrl(link, baseUrl) ?? [])
    .slice(0, MAX_LINK_COUNT);
}

async function downloadFile(
  http: HttpClient,
  url: string,
  accept: string,
): Promise<HttpResponse | null> {
  const response = await http
    .sendRequest({
      url,
      accept,
      withCookies: false,
      maxByteCount: MAX_BYTE_COUNT,
      timeoutMs: TIMEOUT_MS,
    })
    .catch(() => null);
  return response?.status === 200 ? response : null;
}
