import type { BrowserContext, Request, Route } from '@playwright/test';
import {
  PROXY_REQUEST_PATH,
  PROXY_RESULT_HEADER,
  type ProxyRequest,
  type ProxyResult,
} from '../../dev/server/proxyProtocol';
import type { HttpErrorKind } from '../../src/services/HttpClient';

/**
 * Firestore loads this after a network error where a global `Image` exists,
 * so not on a device. The device pages' content security policy blocks it.
 */
const FIRESTORE_PROBE_URL = '//www.google.com/images/cleardot.gif';

export interface TestResponse {
  body?: string | Buffer;
  contentType?: string | null;
  status?: number;
  /** The URL after redirects. */
  finalUrl?: string;
  /** Fails the request instead of answering it. */
  errorKind?: HttpErrorKind;
}

/** A string is an HTML page. */
type ResponseSource =
  | string
  | TestResponse
  | ((request: ProxyRequest) => TestResponse | Promise<TestResponse>);

/** Records the requests of a test's devices, and serves the test's own pages. */
export class Network {
  /** What the apps sent through `HttpClient`: pages, images and favicons. */
  readonly requests: ProxyRequest[] = [];
  /** The URLs that the browser itself requested: preview files and Firebase. */
  readonly directUrls: string[] = [];
  private readonly sources: [string | RegExp, ResponseSource][] = [];

  /** The latest matching call wins. Other URLs go to the sample sites. */
  servePage(url: string | RegExp, source: ResponseSource): void {
    const pattern = typeof url === 'string' ? new URL(url).href : url;
    this.sources.unshift([pattern, source]);
  }

  getRequestedUrls(): string[] {
    return this.requests.map(request => request.url);
  }

  async observeContext(context: BrowserContext): Promise<void> {
    context.on('request', request => this.recordRequest(request));
    await context.route(`**${PROXY_REQUEST_PATH}`, route =>
      this.answerRequest(route),
    );
  }

  private recordRequest(request: Request): void {
    const url = request.url();
    if (url.endsWith(PROXY_REQUEST_PATH)) {
      this.requests.push(request.postDataJSON());
    } else if (url.startsWith('http') && !url.includes(FIRESTORE_PROBE_URL)) {
      this.directUrls.push(url);
    }
  }

  private async answerRequest(route: Route): Promise<void> {
    const request: ProxyRequest = route.request().postDataJSON();
    const url = request.url.split('#')[0];
    const source = this.sources.find(([pattern]) =>
      typeof pattern === 'string' ? pattern === url : pattern.test(url),
    )?.[1];
    if (source === undefined) {
      return route.continue();
    }
    const {
      body = '',
      contentType = 'text/html; charset=utf-8',
      status = 200,
      finalUrl = request.url,
      errorKind,
    } = await resolveResponse(source, request);
    const result: ProxyResult = errorKind
      ? { errorKind }
      : { url: finalUrl, status, contentType };
    return route.fulfill({
      headers: { [PROXY_RESULT_HEADER]: JSON.stringify(result) },
      body,
    });
  }
}

async function resolveResponse(
  source: ResponseSource,
  request: ProxyRequest,
): Promise<TestResponse> {
  if (typeof source === 'string') {
    return { body: source };
  }
  return typeof source === 'function' ? source(request) : source;
}
