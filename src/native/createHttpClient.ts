import axios, { type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import {
  HttpError,
  type HttpClient,
  type HttpErrorKind,
  type HttpRequest,
  type HttpResponse,
} from '../services/HttpClient';

// Read and written by TypedErrorInterceptor.kt, which exists only on Android.
const MAX_BYTE_COUNT_HEADER = 'x-porthole-max-byte-count';
const ERROR_KIND_HEADER = 'x-porthole-error-kind';

export function createHttpClient(): HttpClient {
  return { sendRequest };
}

/**
 * Enforces the timeout and the byte limit by aborting: axios ignores
 * `maxContentLength` with XMLHttpRequest, and Android reports an expired
 * `timeout` as an ordinary failure.
 */
async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const controller = new AbortController();
  let errorKind: HttpErrorKind = 'other';
  function abortRequest(kind: HttpErrorKind) {
    errorKind = kind;
    controller.abort();
  }
  const cancelRequest = () => abortRequest('other');
  const timer = setTimeout(abortRequest, request.timeoutMs, 'timeout');
  request.signal?.addEventListener('abort', cancelRequest);
  if (request.signal?.aborted) {
    cancelRequest();
  }

  try {
    const response = await axios.request<ArrayBuffer>({
      url: request.url,
      method: request.formBody === undefined ? 'GET' : 'POST',
      data: request.formBody,
      headers: createHeaders(request),
      responseType: 'arraybuffer',
      withCredentials: request.withCookies,
      validateStatus: null,
      signal: controller.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > request.maxByteCount) {
          abortRequest('tooLarge');
        }
      },
    });
    return convertResponse(response, request);
  } catch (error) {
    throw error instanceof HttpError ? error : new HttpError(errorKind);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', cancelRequest);
  }
}

function createHeaders(request: HttpRequest): Record<string, string> {
  const headers: Record<string, string> = { accept: request.accept };
  if (request.formBody !== undefined) {
    headers['content-type'] = 'application/x-www-form-urlencoded';
  }
  if (Platform.OS === 'android') {
    headers[MAX_BYTE_COUNT_HEADER] = String(request.maxByteCount);
  }
  return headers;
}

function convertResponse(
  response: AxiosResponse<ArrayBuffer>,
  request: HttpRequest,
): HttpResponse {
  const errorKind: HttpErrorKind | undefined =
    response.headers[ERROR_KIND_HEADER];
  if (Platform.OS === 'android' && errorKind !== undefined) {
    throw new HttpError(errorKind);
  }
  if (response.data.byteLength > request.maxByteCount) {
    throw new HttpError('tooLarge');
  }
  return {
    url: response.request.responseURL ?? request.url,
    status: response.status,
    contentType: response.headers['content-type']?.toString() ?? null,
    bytes: new Uint8Array(response.data),
  };
}
