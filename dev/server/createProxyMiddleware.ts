import type { IncomingMessage, ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { CookieJar } from 'tough-cookie';
import type { PageFetcher } from './createPageFetcher';
import { getErrorKind } from './getErrorKind';
import { loadPage } from './loadPage';
import {
  clearCookiesSchema,
  PROXY_CLEAR_COOKIES_PATH,
  PROXY_REQUEST_PATH,
  PROXY_RESULT_HEADER,
  proxyRequestSchema,
  type ProxyResult,
} from './proxyProtocol';

type Handler = (body: unknown, response: ServerResponse) => Promise<void>;
type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

/** Sends the preview's HTTP requests, which a browser cannot send across origins. */
export function createProxyMiddleware(fetchPage: PageFetcher): Middleware {
  const cookieJars = new Map<string, CookieJar>();

  function getCookieJar(cookieJarId: string): CookieJar {
    const cookieJar = cookieJars.get(cookieJarId) ?? new CookieJar();
    cookieJars.set(cookieJarId, cookieJar);
    return cookieJar;
  }

  const forwardRequest: Handler = async (body, response) => {
    const { cookieJarId, ...request } = proxyRequestSchema.parse(body);
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    try {
      const { bytes, ...result } = await loadPage(fetchPage, {
        ...request,
        cookieJar: cookieJarId === null ? null : getCookieJar(cookieJarId),
        signal: abortController.signal,
      });
      sendResult(response, result, bytes);
    } catch (error) {
      sendResult(response, { errorKind: getErrorKind(error) });
    }
  };

  const clearCookies: Handler = async (body, response) => {
    cookieJars.delete(clearCookiesSchema.parse(body).cookieJarId);
    response.writeHead(204).end();
  };

  const handlersByPath = new Map([
    [PROXY_REQUEST_PATH, forwardRequest],
    [PROXY_CLEAR_COOKIES_PATH, clearCookies],
  ]);

  return (request, response, next) => {
    const handleRequest = handlersByPath.get(request.url ?? '');
    if (handleRequest === undefined) {
      next();
    } else if (!isFromPreviewPage(request)) {
      response.writeHead(403).end('Origin and Host must name the preview');
    } else {
      readJson(request)
        .then(body => handleRequest(body, response))
        .catch(() => response.writeHead(400).end('Invalid request body'));
    }
  };
}

/** The Origin check excludes other sites, and the Host check DNS rebinding. */
function isFromPreviewPage({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(hostname => {
    const host = `${hostname}:${socket.localPort}`;
    return headers.host === host && headers.origin === `http://${host}`;
  });
}

function sendResult(
  response: ServerResponse,
  result: ProxyResult,
  bytes?: Uint8Array,
): void {
  response
    .writeHead(200, {
      'content-type': 'application/octet-stream',
      [PROXY_RESULT_HEADER]: JSON.stringify(result),
    })
    .end(bytes);
}
