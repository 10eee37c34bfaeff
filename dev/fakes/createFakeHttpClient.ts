import {
  HttpError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../../src/services/HttpClient';

type RequestHandler = (
  request: HttpRequest,
) => Partial<HttpResponse> | Promise<Partial<HttpResponse>>;

export interface FakeHttpClient extends HttpClient {
  requests: HttpRequest[];
  setHandler(url: string, handler: RequestHandler): void;
  setPage(url: string, html: string): void;
}

/** Answers from registered handlers. Every other URL is an unknown host. */
export function createFakeHttpClient(): FakeHttpClient {
  const handlers = new Map<string, RequestHandler>();
  const requests: HttpRequest[] = [];
  return {
    requests,
    setHandler: (url, handler) => handlers.set(url, handler),
    setPage: (url, html) =>
      handlers.set(url, () => ({ bytes: new TextEncoder().encode(html) })),
    async sendRequest(request) {
      requests.push(request);
      const handler = handlers.get(request.url);
      if (handler === undefined) {
        throw new HttpError('unknownHost');
      }
      return {
        url: request.url,
        status: 200,
        contentType: 'text/html; charset=utf-8',
        bytes: new Uint8Array(),
        ...(await handler(request)),
      };
    },
  };
}
