import {
  HttpError,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../../../src/services/HttpClient';
import {
  PROXY_CLEAR_COOKIES_PATH,
  PROXY_REQUEST_PATH,
  PROXY_RESULT_HEADER,
  type ProxyRequest,
  type ProxyResult,
} from '../../server/proxyProtocol';

export interface ProxyHttpClient extends HttpClient {
  clearCookies(): Promise<void>;
}

/** Each client has its own cookie jar, in the dev server's memory. */
export function createProxyHttpClient(): ProxyHttpClient {
  const cookieJarId = crypto.randomUUID();

  async function forwardRequest(
    { url, formBody, accept, maxByteCount, withCookies }: HttpRequest,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
    const proxyRequest: ProxyRequest = {
      url,
      formBody,
      accept,
      maxByteCount,
      cookieJarId: withCookies ? cookieJarId : null,
    };
    const response = await fetch(PROXY_REQUEST_PATH, {
      method: 'POST',
      body: JSON.stringify(proxyRequest),
      signal,
    });
    const result: ProxyResult = JSON.parse(
      response.headers.get(PROXY_RESULT_HEADER) ?? '{"errorKind":"other"}',
    );
    if ('errorKind' in result) {
      throw new HttpError(result.errorKind);
    }
    return { ...result, bytes: new Uint8Array(await response.arrayBuffer()) };
  }

  return {
    async sendRequest(request) {
      const timeout = new AbortController();
      const timer = setTimeout(
        () => timeout.abort(new HttpError('timeout')),
        request.timeoutMs,
      );
      const signals = [timeout.signal, request.signal ?? []].flat();
      try {
        return await forwardRequest(request, AbortSignal.any(signals));
      } catch (error) {
        throw error instanceof HttpError ? error : new HttpError('other');
      } finally {
        clearTimeout(timer);
      }
    },
    async clearCookies() {
      await fetch(PROXY_CLEAR_COOKIES_PATH, {
        method: 'POST',
        body: JSON.stringify({ cookieJarId }),
      });
    },
  };
}
