import {
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  type RefObject,
} from 'react';
import { useRuntime } from '../../../../../src/components/RuntimeProvider';
import { recordVisit } from '../../../../../src/history/historyThunks';
import type { ParsedPage } from '../../../../../src/page/pageModel';
import {
  createBrowserState,
  getBackStep,
  getShownUrl,
  reduceBrowserState,
  type LoadState,
} from '../../../../../src/page/session/browserState';
import {
  LOAD_TIMEOUT_MS,
  type CommittedPage,
  type NavigationEvents,
} from '../../../../../src/page/session/navigationEvents';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import type { PageRendererCommands } from './PageRenderer';

export interface Browser {
  rendererRef: RefObject<PageRendererCommands | null>;
  rendererEvents: NavigationEvents;
  /** The address in the bar. */
  url: string;
  load: LoadState;
  /** Null before the first commit. Each commit gives a new object. */
  committedPage: CommittedPage | null;
  /** The committed page, or null while a spinner or an error card covers it. */
  shownPage: CommittedPage | null;
  isReaderOpen: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  canReload: boolean;
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  retryLoad(): void;
  setReaderOpen(isOpen: boolean): void;
  getArticle(): Promise<ParsedPage | null>;
}

/** The state and commands that both renderers share, with the timeout and history recording. */
export function useBrowser(initialUrl: string): Browser {
  const { connectivity } = useWatchServices();
  const { store, favicons } = useRuntime();
  const rendererRef = useRef<PageRendererCommands>(null);
  const [state, dispatch] = useReducer(
    reduceBrowserState,
    initialUrl,
    createBrowserState,
  );
  const { load } = state;

  const rendererEvents = useMemo<NavigationEvents>(
    () => ({
      onLoadStart: url => dispatch({ type: 'loadStarted', url }),
      onLoadCommit(page) {
        dispatch({ type: 'loadCommitted', page });
        favicons.setIconLinks(page.url, page.iconUrls);
        store.dispatch(recordVisit(page));
      },
      onLoadFail: failure =>
        dispatch({
          type: 'loadFailed',
          failure,
          isOnline: connectivity.isOnline(),
        }),
      onNavigationStateChange: navigation =>
        dispatch({ type: 'navigationChanged', navigation }),
    }),
    [connectivity, favicons, store],
  );

  useEffect(() => {
    if (load.status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => {
      rendererRef.current?.stopLoading();
      rendererEvents.onLoadFail({ kind: 'timeout', url: load.url });
    }, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [load, rendererEvents]);

  const loadUrl = useCallback((url: string) => {
    dispatch({ type: 'overlaysDismissed' });
    rendererRef.current?.loadUrl(url);
  }, []);

  function setReaderOpen(isOpen: boolean): void {
    dispatch({ type: 'readerToggled', isOpen });
  }

  const backStep = getBackStep(state);
  function goBack(): void {
    if (backStep === 'stopLoading') {
      rendererRef.current?.stopLoading();
      dispatch({ type: 'loadStopped' });
    } else if (backStep === 'closeReader') {
      setReaderOpen(false);
    } else if (backStep === 'goBack') {
      rendererRef.current?.goBack();
    }
  }

  function retryLoad(): void {
    rendererRef.current?.retryLoad();
  }

  const isIdle = load.status === 'idle';
  return {
    rendererRef,
    rendererEvents,
    url: getShownUrl(state) ?? initialUrl,
    load,
    committedPage: state.page,
    shownPage: isIdle ? state.page : null,
    isReaderOpen: state.isReaderOpen,
    canGoBack: backStep !== null,
    canGoForward: isIdle && state.canGoForward,
    // Only the card's own button confirms a resubmission.
    canReload:
      load.status !== 'failed' || load.failure.kind !== 'formResubmission',
    loadUrl,
    goBack,
    goForward() {
      dispatch({ type: 'overlaysDismissed' });
      rendererRef.current?.goForward();
    },
    reload: isIdle ? () => rendererRef.current?.reload() : retryLoad,
    retryLoad,
    setReaderOpen,
    getArticle: async () => rendererRef.current?.getArticle() ?? null,
  };
}
