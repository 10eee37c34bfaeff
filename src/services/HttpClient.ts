export interface HttpRequest {
  url: string;
  /** An `application/x-www-form-urlencoded` body, which makes this a POST. */
  formBody?: string;
  accept: string;
  /** Whether the browsing session's cookies are sent and stored. */
  withCookies: boolean;
  maxByteCount: number;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  /** The URL after redirects. */
  url: string;
  status: number;
  contentType: string | null;
  bytes: Uint8Array;
}

export type HttpErrorKind =
  'certificate' | 'unknownHost' | 'timeout' | 'tooLarge' | 'other';

export class HttpError extends Error {
  readonly kind: HttpErrorKind;

  constructor(kind: HttpErrorKind) {
    super(`HTTP request failed with kind "${kind}"`);
    this.kind = kind;
  }
}

export interface HttpClient {
  /** Resolves for every HTTP status, and rejects with an `HttpError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
