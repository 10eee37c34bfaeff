import type { HttpClient } from '../../services/HttpClient';
import { findAnchorBlock } from '../visibleBlocks';
import { DocumentCache, type CachedDocument } from './DocumentCache';
import {
  fetchDocument,
  type FetchedDocument,
  type PageRequest,
} from './fetchDocument';
import { getSameDocumentFragment } from './fragment';
import type { NavigationEvents } from './navigationEvents';
import {
  INITIAL_PAGE_STATE,
  type PageState,
  type ScrollAnchor,
} from './pageState';
import {
  EMPTY_HISTORY,
  filterStacks,
  getEntries,
  pushEntry,
  replaceEntry,
  type SessionEntry,
  type SessionHistory,
} from './sessionHistory';
import { createShownPage, type ShownPage } from './shownPage';

export const MAX_REFRESH_COUNT = 5;
/** A later refresh would interrupt reading, so the page offers it as a link. */
export const MAX_REFRESH_DELAY_SECONDS = 10;

interface SessionEvents extends NavigationEvents {
  onShowPage(shownPage: ShownPage): void;
}

interface Load {
  request: PageRequest;
  /** The entry that the response replaces. Null adds a new entry. */
  replacedEntry: SessionEntry | null;
  /** The number of meta refreshes that led to this load. */
  refreshCount: number;
  /** Whether repeating this load would resend a POST that the user has not confirmed. */
  needsConfirmation?: boolean;
}

/** The navigation of the static renderer: its stacks, cache and one pending load. */
export class BrowseSession {
  private readonly http: HttpClient;
  private readonly events: SessionEvents;
  private readonly cache = new DocumentCache();
  private history = EMPTY_HISTORY;
  private nextId = 1;
  private uncommittedLoad: Load | null = null;
  private abortController: AbortController | null = null;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(http: HttpClient, events: SessionEvents) {
    this.http = http;
    this.events = events;
  }

  /** Follows a link or submits a form. */
  navigate(request: PageRequest): void {
    const { currentEntry } = this.history;
    const isGet = request.formBody === undefined;
    const isSameAddress = isGet && request.url === currentEntry?.request.url;
    const replacedEntry = isSameAddress ? currentEntry : null;
    const document = this.getCurrentDocument();
    const fragment =
      isGet && document
        ? getSameDocumentFragment(request.url, document.url)
        : null;

    if (document === null || fragment === null) {
      this.startLoad({ request, replacedEntry, refreshCount: 0 });
      return;
    }
    this.stopLoading();
    if (findAnchorBlock(document.page.blocks, fragment) !== null) {
      this.showEntry(
        this.createEntry(document, request.url),
        replacedEntry,
        document,
      );
    }
  }

  goBack(): void {
    this.restoreEntry(this.history.backStack.at(-1));
  }

  goForward(): void {
    this.restoreEntry(this.history.forwardStack.at(0));
  }

  reload(): void {
    const { currentEntry } = this.history;
    if (currentEntry !== null) {
      this.repeatLoad({
        request: currentEntry.request,
        replacedEntry: currentEntry,
        refreshCount: 0,
        needsConfirmation: currentEntry.request.formBody !== undefined,
      });
    }
  }

  retryLoad(): void {
    if (this.uncommittedLoad !== null) {
      this.repeatLoad({ ...this.uncommittedLoad, refreshCount: 0 });
    }
  }

  stopLoading(): void {
    this.abortController?.abort();
    this.abortController = null;
    clearTimeout(this.refreshTimer);
  }

  getCurrentDocument(): CachedDocument | null {
    const id = this.history.currentEntry?.documentId;
    return id === undefined ? null : (this.cache.getDocument(id) ?? null);
  }

  saveScrollAnchor(
    entry: SessionEntry,
    scrollAnchor: ScrollAnchor | null,
  ): void {
    entry.scrollAnchor = scrollAnchor;
  }

  savePageState(document: CachedDocument, pageState: PageState): void {
    document.pageState = pageState;
  }

  private restoreEntry(entry: SessionEntry | undefined): void {
    if (entry === undefined) {
      return;
    }
    const document = this.cache.getDocument(entry.documentId);
    if (document === undefined) {
      this.startLoad({
        request: entry.request,
        replacedEntry: entry,
        refreshCount: 0,
      });
    } else {
      this.stopLoading();
      this.showEntry(entry, entry, document);
    }
  }

  private repeatLoad(load: Load): void {
    if (load.needsConfirmation) {
      this.stopLoading();
      this.uncommittedLoad = { ...load, needsConfirmation: false };
      this.events.onLoadFail({
        kind: 'formResubmission',
        url: load.request.url,
      });
    } else {
      this.startLoad(load);
    }
  }

  private startLoad(load: Load): void {
    this.stopLoading();
    // A POST that failed or timed out may still have reached the server.
    this.uncommittedLoad = {
      ...load,
      needsConfirmation: load.request.formBody !== undefined,
    };
    this.abortController = new AbortController();
    this.events.onLoadStart(load.request.url);
    this.runLoad(load, load.request.url, this.abortController.signal);
  }

  private async runLoad(
    load: Load,
    requestedUrl: string,
    signal: AbortSignal,
  ): Promise<void> {
    if (load.refreshCount > MAX_REFRESH_COUNT) {
      this.events.onLoadFail({
        kind: 'tooManyRedirects',
        url: load.request.url,
      });
      return;
    }
    const result = await fetchDocument(this.http, load.request, signal);
    if (signal.aborted) {
      return;
    }
    if ('failure' in result) {
      this.events.onLoadFail(result.failure);
      return;
    }

    const { refresh } = result.document.page;
    const refreshCount = load.refreshCount + 1;
    if (refresh?.delaySeconds === 0) {
      const request = { url: refresh.url };
      await this.runLoad(
        { ...load, request, refreshCount },
        requestedUrl,
        signal,
      );
      return;
    }
    const entry = this.commitDocument(
      result.document,
      requestedUrl,
      load.replacedEntry,
    );
    if (refresh && refresh.delaySeconds <= MAX_REFRESH_DELAY_SECONDS) {
      this.refreshTimer = setTimeout(
        () =>
          this.startLoad({
            request: { url: refresh.url },
            replacedEntry: entry,
            refreshCount,
          }),
        refresh.delaySeconds * 1000,
      );
    }
  }

  private commitDocument(
    fetchedDocument: FetchedDocument,
    requestedUrl: string,
    replacedEntry: SessionEntry | null,
  ): SessionEntry {
    const document = {
      ...fetchedDocument,
      id: this.nextId++,
      requestedUrl,
      pageState: INITIAL_PAGE_STATE,
    };
    const entry = this.createEntry(document, document.url);
    const isReturning =
      replacedEntry !== null && replacedEntry !== this.history.currentEntry;
    if (isReturning) {
      entry.scrollAnchor = replacedEntry.scrollAnchor;
    }
    this.showEntry(entry, replacedEntry, document);
    return entry;
  }

  private createEntry(document: CachedDocument, url: string): SessionEntry {
    return {
      id: this.nextId++,
      documentId: document.id,
      request: { ...document.reloadRequest, url },
      scrollAnchor: null,
    };
  }

  private showEntry(
    entry: SessionEntry,
    replacedEntry: SessionEntry | null,
    document: CachedDocument,
  ): void {
    const isOtherDocument = document !== this.getCurrentDocument();
    const history = replacedEntry
      ? replaceEntry(this.history, replacedEntry, entry)
      : pushEntry(this.history, entry);
    this.cache.retainDocuments(
      getEntries(history).map(({ documentId }) => documentId),
    );
    this.cache.storeDocument(document);
    this.history = this.removeEvictedPosts(history);
    this.uncommittedLoad = null;

    this.events.onShowPage(createShownPage(entry, document));
    if (isOtherDocument) {
      const { title, iconUrls, hasArticle } = document.page;
      this.events.onLoadCommit({
        url: entry.request.url,
        title,
        iconUrls,
        hasArticle,
      });
    }
    this.events.onNavigationStateChange({
      canGoBack: this.history.backStack.length > 0,
      canGoForward: this.history.forwardStack.length > 0,
    });
  }

  /** Returning to such an entry would resend its form, so back and forward skip it. */
  private removeEvictedPosts(history: SessionHistory): SessionHistory {
    return filterStacks(
      history,
      ({ request, documentId }) =>
        request.formBody === undefined ||
        this.cache.getDocument(documentId) !== undefined,
    );
  }
}
