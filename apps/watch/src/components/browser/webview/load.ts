import type { WebViewNavigation } from 'react-native-webview';
import { removeFragment } from '../../../../../../src/page/session/fragment';

export type LoadAction = 'loadUrl' | 'goBack' | 'goForward' | 'reload';

/** The action that returns the view to the entry that it showed before. */
export const INVERSE_ACTIONS: Record<LoadAction, LoadAction> = {
  loadUrl: 'goBack',
  goBack: 'goForward',
  goForward: 'goBack',
  reload: 'reload',
};

/** A navigation that has not been reported as committed. */
export interface Load {
  action: LoadAction;
  /** The latest URL of the redirect chain. */
  url: string;
  status: 'pending' | 'failed' | 'abandoned';
  /** False for a form POST or the History API, which the view does not announce. */
  isStartReported: boolean;
  /** Whether the view shows this load's document or its error page. */
  hasLeftPage: boolean;
  httpErrorStatus: number | null;
  /** Set while the document's `pageDetails` message is awaited. */
  detailsToken: string | null;
}

/** The state of the view that accompanies each of its events. */
export type ViewState = Pick<
  WebViewNavigation,
  'title' | 'canGoBack' | 'canGoForward'
>;

export function createLoad(action: LoadAction, url: string): Load {
  return {
    action,
    url,
    status: 'pending',
    isStartReported: false,
    hasLeftPage: false,
    httpErrorStatus: null,
    detailsToken: null,
  };
}

export function isSameDocumentUrl(
  url: string | null,
  otherUrl: string | null,
): boolean {
  return (
    url !== null &&
    otherUrl !== null &&
    removeFragment(url) === removeFragment(otherUrl)
  );
}
