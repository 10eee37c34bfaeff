import type { WebViewNavigation } from 'react-native-webview';
import type {
  CommittedPage,
  LoadFailureKind,
  NavigationEvents,
} from '../../../../../../src/page/session/navigationEvents';
import { normalizeUrl } from '../../../../../../src/url/webUrl';
import {
  createLoad,
  INVERSE_ACTIONS,
  isSameDocumentUrl,
  type Load,
  type LoadAction,
  type ViewState,
} from './load';
import type { PageDetailsMessage } from './pageMessages';
import { createPageDetailsScript } from './pageScripts';
import type { WebViewDriver } from './WebViewDriver';

/** How long an idle view may take to deliver an error or the page's details. */
export const IDLE_TIMEOUT_MS = 2_000;

/**
 * Translates between the renderer interface and Android's WebView. No WebView
 * event means "a page committed": the finish event also precedes every error,
 * and the history event also follows one. So each new history entry is asked
 * for its details, and the answer commits it.
 */
export class WebViewNavigator {
  /** The URL of the last page reported as committed. */
  pageUrl: string | null = null;
  private load: Load | null = null;
  private viewUrl: string | null = null;
  private hasPageInView = false;
  private isDocumentLoading = false;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly view: WebViewDriver,
    private readonly events: NavigationEvents,
    private readonly createToken: () => string,
  ) {}

  loadUrl(url: string): void {
    this.startLoad(createLoad('loadUrl', url));
    this.sendCommand('loadUrl', url);
  }

  /** The view does not reveal the URL of another entry before it loads. */
  navigate(action: Exclude<LoadAction, 'loadUrl'>): void {
    if (this.pageUrl !== null) {
      this.startLoad(createLoad(action, this.pageUrl));
      this.sendCommand(action, this.pageUrl);
    }
  }

  stopLoading(): void {
    const load = this.getActiveLoad();
    if (load === null) {
      return;
    }
    this.setLoad({ ...createLoad(load.action, load.url), status: 'abandoned' });
    this.view.stopLoading();
    if (this.pageUrl !== null && this.isPageReplaced(load)) {
      this.sendCommand(INVERSE_ACTIONS[load.action], this.pageUrl);
    }
  }

  retryLoad(): void {
    if (this.load !== null) {
      const { action, url, hasLeftPage } = this.load;
      this.startLoad({ ...createLoad(action, url), hasLeftPage });
      this.sendCommand(hasLeftPage ? 'reload' : action, url);
    }
  }

  cancelIdleTimer(): void {
    clearTimeout(this.idleTimer);
  }

  /** A link or a redirect. Returns whether the view may follow it. */
  handleRequest(requestUrl: string): boolean {
    const url = normalizeUrl(requestUrl);
    if (url === null) {
      return false;
    }
    if (this.load?.status === 'pending' && this.load.isStartReported) {
      // A redirect continues the load, so it does not restart the timeout.
      this.setLoad({ ...this.load, url, detailsToken: null });
    } else {
      this.startLoad(createLoad('loadUrl', url));
    }
    return true;
  }

  /** A new document, an error page, a fragment, or the History API. */
  handleHistoryUpdate(event: WebViewNavigation): void {
    const url = normalizeUrl(event.url);
    const load = this.getActiveLoad();
    this.viewUrl = url;
    this.isDocumentLoading = event.loading;

    const isFromLoad =
      load !== null && (load.hasLeftPage || isSameDocumentUrl(url, load.url));
    if (!isFromLoad && isSameDocumentUrl(url, this.pageUrl)) {
      this.hasPageInView = true;
      this.reportNavigationState(event);
    } else if (load?.status === 'failed') {
      this.setLoad({ ...load, hasLeftPage: true });
    } else if (url !== null) {
      const detailsToken = this.createToken();
      const nextLoad = load ?? createLoad('loadUrl', url);
      this.setLoad({ ...nextLoad, url, hasLeftPage: true, detailsToken });
      this.view.injectJavaScript(createPageDetailsScript(detailsToken));
      if (!event.loading) {
        this.startIdleTimer(event);
      }
    }
  }

  handleProgress(event: ViewState & { progress: number }): void {
    this.cancelIdleTimer();
    if (event.progress < 1) {
      return;
    }
    const isFromPreviousDocument =
      this.isDocumentLoading && this.load?.detailsToken === null;
    this.isDocumentLoading = false;
    if (!isFromPreviousDocument) {
      this.startIdleTimer(event);
    }
  }

  handlePageDetails(details: PageDetailsMessage, viewState: ViewState): void {
    if (this.load?.detailsToken === details.token) {
      const { title, hasArticle } = details;
      const iconUrls = details.iconUrls.flatMap(url => normalizeUrl(url) ?? []);
      const url = this.load.url;
      this.commitPage({ url, title, iconUrls, hasArticle }, viewState);
    }
  }

  /** The response still renders if it has a body. */
  handleHttpError(httpErrorStatus: number): void {
    if (this.load?.status === 'pending') {
      this.load = { ...this.load, httpErrorStatus };
    }
  }

  handleError(kind: LoadFailureKind, failingUrl: string): void {
    // Another scheme fails here if `handleRequest` took over 250 ms to refuse it.
    const webUrl = normalizeUrl(failingUrl);
    const url = webUrl ?? this.load?.url ?? this.pageUrl;
    if (url !== null) {
      const action = webUrl === this.pageUrl ? 'reload' : 'loadUrl';
      const load = this.getActiveLoad() ?? createLoad(action, url);
      this.setLoad({ ...load, url, status: 'failed', detailsToken: null });
      this.events.onLoadFail({ kind, url });
    }
  }

  /** The library also reports a link's or a redirect's certificate this way. */
  handleSubresourceError(kind: LoadFailureKind, failingUrl: string): void {
    if (
      this.load?.status === 'pending' &&
      this.load.detailsToken === null &&
      isSameDocumentUrl(normalizeUrl(failingUrl), this.load.url)
    ) {
      this.handleError(kind, failingUrl);
    }
  }

  /** Android forbids any further use of a view whose renderer is gone. */
  handleRendererExit(): void {
    const url = this.getActiveLoad()?.url ?? this.pageUrl;
    this.view.unmount();
    this.hasPageInView = false;
    this.reportNavigationState({ canGoBack: false, canGoForward: false });
    if (url !== null) {
      this.setLoad({ ...createLoad('loadUrl', url), status: 'failed' });
      this.events.onLoadFail({ kind: 'rendererExited', url });
    }
  }

  private getActiveLoad(): Load | null {
    return this.load?.status === 'abandoned' ? null : this.load;
  }

  /** Whether the view shows anything other than the document of `pageUrl`. */
  private isPageReplaced(load: Load): boolean {
    return (
      load.hasLeftPage ||
      !this.hasPageInView ||
      !isSameDocumentUrl(this.viewUrl, this.pageUrl)
    );
  }

  private setLoad(load: Load | null): void {
    this.cancelIdleTimer();
    this.load = load;
  }

  private startLoad(load: Load): void {
    this.setLoad({ ...load, isStartReported: true });
    this.events.onLoadStart(load.url);
  }

  private sendCommand(action: LoadAction, url: string): void {
    if (!this.hasPageInView) {
      // A new view also keeps failed attempts out of the back stack.
      this.view.mount(url);
    } else if (action !== 'loadUrl') {
      this.view[action]();
    } else if (url === this.viewUrl) {
      this.view.reload();
    } else {
      this.view.loadUrl(url);
    }
  }

  private startIdleTimer(viewState: ViewState): void {
    const load = this.load;
    if (load?.status === 'pending') {
      this.idleTimer = setTimeout(
        () => this.settleIdleLoad(load, viewState),
        IDLE_TIMEOUT_MS,
      );
    }
  }

  /** Ends a load that finished without an error event and without details. */
  private settleIdleLoad(load: Load, viewState: ViewState): void {
    const { url, httpErrorStatus } = load;
    if (httpErrorStatus !== null) {
      this.setLoad({ ...load, status: 'failed', detailsToken: null });
      this.events.onLoadFail({
        kind: 'httpStatus',
        url,
        status: httpErrorStatus,
      });
    } else if (load.detailsToken !== null) {
      // The document's sandbox policy blocks scripts.
      const page = { url, title: viewState.title, iconUrls: [] };
      this.commitPage({ ...page, hasArticle: false }, viewState);
    } else {
      // A download or an empty response, which does not change the view.
      const status = this.isPageReplaced(load) ? 'failed' : 'abandoned';
      this.setLoad({ ...load, status });
      this.events.onLoadFail({ kind: 'unsupportedContent', url });
    }
  }

  private commitPage(page: CommittedPage, viewState: ViewState): void {
    this.setLoad(null);
    this.pageUrl = page.url;
    this.hasPageInView = true;
    this.events.onLoadCommit(page);
    this.reportNavigationState(viewState);
  }

  private reportNavigationState(viewState: Omit<ViewState, 'title'>): void {
    const { canGoBack, canGoForward } = viewState;
    this.events.onNavigationStateChange({ canGoBack, canGoForward });
  }
}
