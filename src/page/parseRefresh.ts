import { normalizeUrl } from '../url/webUrl';
import type { PageRefresh } from './pageModel';

const REFRESH_CONTENT =
  /^\s*(\d[\d.]*)(?:\s*[;,]\s*|\s+)(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|(.+))/i;

/** Reads the `content` of a meta refresh. One that only reloads `pageUrl` gives null. */
export function parseRefresh(
  content: string | undefined,
  pageUrl: string,
  baseUrl: string,
): PageRefresh | null {
  const match = REFRESH_CONTENT.exec(content ?? '');
  if (match === null) {
    return null;
  }
  const url = normalizeUrl(match[2] ?? match[3] ?? match[4], baseUrl);
  return url === null || url === pageUrl
    ? null
    : { url, delaySeconds: parseInt(match[1], 10) };
}
