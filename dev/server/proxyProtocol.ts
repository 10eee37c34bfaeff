import { z } from 'zod';
import type {
  HttpErrorKind,
  HttpResponse,
} from '../../src/services/HttpClient';

export const PROXY_REQUEST_PATH = '/proxy/request';
export const PROXY_CLEAR_COOKIES_PATH = '/proxy/clear-cookies';

/** Holds a `ProxyResult` as JSON. The response body holds the page's bytes. */
export const PROXY_RESULT_HEADER = 'proxy-result';

export const clearCookiesSchema = z.object({ cookieJarId: z.string() });

export const proxyRequestSchema = z.object({
  url: z.string(),
  formBody: z.string().optional(),
  accept: z.string(),
  /** Null for a request without cookies. */
  cookieJarId: z.string().nullable(),
  maxByteCount: z.int().positive(),
});

export type ProxyRequest = z.infer<typeof proxyRequestSchema>;
export type ProxyResult =
  Omit<HttpResponse, 'bytes'> | { errorKind: HttpErrorKind };
