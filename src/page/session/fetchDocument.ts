import {
  HttpError,
  type HttpClient,
  type HttpRequest,
} from '../../services/HttpClient';
import { normalizeUrl } from '../../url/webUrl';
import type { ParsedPage } from '../pageModel';
import { PAGE_ACCEPT_HEADER, readResponse } from '../readResponse';
import { getFragment, removeFragment } from './fragment';
import { LOAD_TIMEOUT_MS, type LoadFailure } from './navigationEvents';

const MAX_PAGE_BYTE_COUNT = 5 * 1024 * 1024;

/** `formBody` is present for a POST. */
export type PageRequest = Pick<HttpRequest, 'url' | 'formBody'>;

export interface FetchedDocument {
  /** The URL after redirects, with the request's fragment. */
  url: string;
  page: ParsedPage;
  /** Null for plain text and images. */
  html: string | null;
  byteCount: number;
  /** The request that reproduces this document. A redirect turns a POST into a GET. */
  reloadRequest: PageRequest;
}

export type FetchResult =
  { document: FetchedDocument } | { failure: LoadFailure };

/** Requests and parses one document. Every error resolves as a `failure`. */
export async function fetchDocument(
  http: HttpClient,
  request: PageRequest,
  signal: AbortSignal,
): Promise<FetchResult> {
  try {
    return await requestDocument(http, request, signal);
  } catch (error) {
    const kind = error instanceof HttpError ? error.kind : 'other';
    return { failure: { kind, url: request.url } };
  }
}

async function requestDocument(
  http: HttpClient,
  request: PageRequest,
  signal: AbortSignal,
): Promise<FetchResult> {
  const requestUrl = removeFragment(request.url);
  const response = await http.sendRequest({
    ...request,
    url: requestUrl,
    accept: PAGE_ACCEPT_HEADER,
    withCookies: true,
    maxByteCount: MAX_PAGE_BYTE_COUNT,
    timeoutMs: LOAD_TIMEOUT_MS,
    signal,
  });
  const responseUrl = normalizeUrl(response.url);
  // Parsing blocks the JavaScript thread, so an abandoned response skips it.
  if (signal.aborted || responseUrl === null) {
    throw new HttpError('other');
  }

  const url = inheritFragment(responseUrl, request.url);
  const content = readResponse({ ...response, url });
  switch (content.kind) {
    case 'httpError':
      return { failure: { kind: 'httpStatus', url, status: content.status } };
    case 'unsupportedType':
      return { failure: { kind: 'unsupportedContent', url } };
    case 'emptyPage':
      return { failure: { kind: 'emptyPage', url } };
    case 'page': {
      const isRedirected = removeFragment(url) !== requestUrl;
      return {
        document: {
          url,
          page: content.page,
          html: content.html,
          byteCount: response.bytes.length,
          reloadRequest: isRedirected ? { url } : request,
        },
      };
    }
  }
}

function inheritFragment(responseUrl: string, requestUrl: string): string {
  const fragment = getFragment(requestUrl);
  return fragment === null || getFragment(responseUrl) !== null
    ? responseUrl
    : `${responseUrl}#${fragment}`;
}
