import type { HttpErrorKind } from '../../services/HttpClient';

export const LOAD_TIMEOUT_MS = 20_000;

export type LoadFailureKind =
  | HttpErrorKind
  | 'offline'
  | 'emptyPage'
  /** The load would repeat a POST, which `retryLoad` then confirms. */
  | 'formResubmission'
  | 'unsupportedContent'
  | 'tooManyRedirects'
  | 'rendererExited';

export type LoadFailure =
  | { kind: LoadFailureKind; url: string }
  /** An error status whose response has no page to show. */
  | { kind: 'httpStatus'; url: string; status: number };

export interface CommittedPage {
  /** The normalized URL after redirects. */
  url: string;
  title: string;
  /** Absolute URLs of the page's icon links, in document order. */
  iconUrls: string[];
  /** A cheap estimate that decides whether reader mode is offered. */
  hasArticle: boolean;
}

export interface NavigationState {
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface NavigationEvents {
  /** A request began. It supersedes any pending or failed load. */
  onLoadStart(url: string): void;
  /**
   * Another page shows, after a request or from the back and forward stacks.
   * It needs no preceding `onLoadStart`.
   */
  onLoadCommit(page: CommittedPage): void;
  onLoadFail(failure: LoadFailure): void;
  /** Describes the stacks around the committed page. */
  onNavigationStateChange(state: NavigationState): void;
}
