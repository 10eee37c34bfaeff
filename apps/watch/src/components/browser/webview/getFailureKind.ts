import type { LoadFailureKind } from '../../../../../../src/page/session/navigationEvents';

/** Keyed by the `ERROR_*` constants of android.webkit.WebViewClient. */
const FAILURE_KINDS: Record<number, LoadFailureKind> = {
  [-2]: 'unknownHost',
  [-8]: 'timeout',
  [-9]: 'tooManyRedirects',
  [-10]: 'unsupportedContent',
};

export function getFailureKind(error: {
  code: number;
  description: string;
}): LoadFailureKind {
  // For these, `code` is an android.net.http.SslError constant instead.
  if (error.description.startsWith('SSL error: ')) {
    return 'certificate';
  }
  return FAILURE_KINDS[error.code] ?? 'other';
}
