import type {
  CommittedPage,
  LoadFailure,
  NavigationState,
} from './navigationEvents';

export type LoadState =
  | { status: 'idle' }
  | { status: 'loading'; url: string }
  | { status: 'failed'; failure: LoadFailure };

/** What the browser screen knows of its renderer. */
export interface BrowserState extends NavigationState {
  /** Null before the first commit. */
  page: CommittedPage | null;
  load: LoadState;
  isReaderOpen: boolean;
}

export type BrowserAction =
  | { type: 'loadStarted'; url: string }
  | { type: 'loadCommitted'; page: CommittedPage }
  | { type: 'loadFailed'; failure: LoadFailure; isOnline: boolean }
  | { type: 'loadStopped' }
  /** Precedes a command, because one that only jumps to a fragment emits no load event. */
  | { type: 'overlaysDismissed' }
  | { type: 'navigationChanged'; navigation: NavigationState }
  | { type: 'readerToggled'; isOpen: boolean };

/** Without a network, Android reports one of these instead of the cause. */
const NETWORK_FAILURE_KINDS: LoadFailure['kind'][] = [
  'unknownHost',
  'timeout',
  'other',
];

export function createBrowserState(url: string): BrowserState {
  return {
    page: null,
    load: { status: 'loading', url },
    canGoBack: false,
    canGoForward: false,
    isReaderOpen: false,
  };
}

export function reduceBrowserState(
  state: BrowserState,
  action: BrowserAction,
): BrowserState {
  switch (action.type) {
    case 'loadStarted':
      return { ...state, load: { status: 'loading', url: action.url } };
    case 'loadCommitted':
      return {
        ...state,
        page: action.page,
        load: { status: 'idle' },
        isReaderOpen: false,
      };
    case 'loadFailed': {
      const isOffline =
        !action.isOnline && NETWORK_FAILURE_KINDS.includes(action.failure.kind);
      const failure: LoadFailure = isOffline
        ? { kind: 'offline', url: action.failure.url }
        : action.failure;
      return { ...state, load: { status: 'failed', failure } };
    }
    case 'loadStopped':
      return { ...state, load: { status: 'idle' } };
    case 'overlaysDismissed':
      return { ...state, load: { status: 'idle' }, isReaderOpen: false };
    case 'navigationChanged':
      return { ...state, ...action.navigation };
    case 'readerToggled':
      return { ...state, isReaderOpen: action.isOpen };
  }
}

/** The address of what the screen shows: the pending or failed load, else the page. */
export function getShownUrl({ load, page }: BrowserState): string | null {
  switch (load.status) {
    case 'loading':
      return load.url;
    case 'failed':
      return load.failure.url;
    case 'idle':
      return page?.url ?? null;
  }
}

/** What going back does. It first dismisses whatever covers the page. Null closes the browser. */
export function getBackStep(
  state: BrowserState,
): 'stopLoading' | 'closeReader' | 'goBack' | null {
  if (state.page === null) {
    return null;
  }
  if (state.load.status !== 'idle') {
    return 'stopLoading';
  }
  if (state.isReaderOpen) {
    return 'closeReader';
  }
  return state.canGoBack ? 'goBack' : null;
}
