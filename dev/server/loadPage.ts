import type { CookieJar } from 'tough-cookie';
import { HttpError, type HttpResponse } from '../../src/services/HttpClient';
import type { PageFetcher } from './createPageFetcher';
import type { ProxyRequest } from './proxyProtocol';

export interface PageRequest extends Omit<ProxyRequest, 'cookieJarId'> {
  cookieJar: CookieJar | null;
  signal: AbortSignal;
}

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];
const USER_AGENT = 'Mozilla/5.0 (Linux; Android 13) Mobile Porthole/1.0';

/** Follows redirects itself, because `fetch` would drop the cookies that they set. */
export async function loadPage(
  fetchPage: PageFetcher,
  request: PageRequest,
  redirectCount = 0,
): Promise<HttpResponse> {
  const url = new URL(request.url);
  if (!/^https?:$/.test(url.protocol) || redirectCount > MAX_REDIRECT_COUNT) {
    throw new HttpError('other');
  }
  const response = await fetchPage(await createFetchRequest(request));
  for (const cookie of response.headers.getSetCookie()) {
    await request.cookieJar?.setCookie(cookie, url, { ignoreError: true });
  }

  const { status } = response;
  const location = response.headers.get('location');
  if (location !== null && REDIRECT_STATUSES.includes(status)) {
    await response.body?.cancel();
    const keepsMethod = METHOD_PRESERVING_STATUSES.includes(status);
    const redirectedRequest = {
      ...request,
      url: new URL(location, url).href,
      formBody: keepsMethod ? request.formBody : undefined,
    };
    return loadPage(fetchPage, redirectedRequest, redirectCount + 1);
  }
  return {
    url: url.href,
    status,
    contentType: response.headers.get('content-type'),
    bytes: await readBody(response, request.maxByteCount),
  };
}

async function createFetchRequest(request: PageRequest): Promise<Request> {
  const { url, accept, formBody, cookieJar, signal } = request;
  const headers = new Headers({ accept, 'user-agent': USER_AGENT });
  const cookie = await cookieJar?.getCookieString(url);
  if (cookie) {
    headers.set('cookie', cookie);
  }
  if (formBody !== undefined) {
    headers.set('content-type', 'application/x-www-form-urlencoded');
  }
  return new Request(url, {
    method: formBody === undefined ? 'GET' : 'POST',
    body: formBody,
    headers,
    redirect: 'manual',
    signal,
  });
}

async function readBody(
  response: Response,
  maxByteCount: number,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) {
      throw new HttpError('tooLarge');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
