import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';
import type {
  WebViewMessageEvent,
  WebViewNavigation,
} from 'react-native-webview';
import { useAppSelector } from '../../../../../../src/hooks/useStore';
import { extractArticle } from '../../../../../../src/page/extractArticle';
import { useWatchServices } from '../../../../../../src/services/ServicesContext';
import { selectSettings } from '../../../../../../src/settings/settingsSelectors';
import { normalizeUrl } from '../../../../../../src/url/webUrl';
import { useRotaryScroll } from '../../../hooks/useRotaryScroll';
import type { PageRendererProps } from '../PageRenderer';
import { createPageHtmlReader } from './createPageHtmlReader';
import { getFailureKind } from './getFailureKind';
import { parsePageMessage } from './pageMessages';
import { createPageStyleScript, createScrollScript } from './pageScripts';
import { useWebViewDriver } from './useWebViewDriver';
import { WebViewNavigator } from './WebViewNavigator';

// The library opens a URL outside this list in another app, without asking
// `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function WebViewRenderer({
  ref,
  initialUrl,
  isActive,
  ...events
}: PageRendererProps): ReactElement | null {
  const { WebView, createId, isScreenRound } = useWatchServices();
  const { textScale, imagesEnabled } = useAppSelector(selectSettings);
  const { fontScale } = useWindowDimensions();
  const { driver, viewRef, viewKey, source } = useWebViewDriver();
  const [loadedViewKey, setLoadedViewKey] = useState<number | null>(null);
  const [firstUrl] = useState(initialUrl);
  const [navigator] = useState(
    () => new WebViewNavigator(driver, events, createId),
  );
  const [htmlReader] = useState(() => createPageHtmlReader(driver, createId));

  useEffect(() => {
    navigator.loadUrl(firstUrl);
    return () => navigator.cancelIdleTimer();
  }, [navigator, firstUrl]);

  useRotaryScroll(
    distance => driver.injectJavaScript(createScrollScript(distance)),
    isActive,
  );

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: url => navigator.loadUrl(url),
      goBack: () => navigator.navigate('goBack'),
      goForward: () => navigator.navigate('goForward'),
      reload: () => navigator.navigate('reload'),
      stopLoading: () => navigator.stopLoading(),
      retryLoad: () => navigator.retryLoad(),
      async getArticle() {
        const url = navigator.pageUrl;
        const html = await htmlReader.readHtml();
        return url === null || html === null ? null : extractArticle(html, url);
      },
    }),
    [navigator, htmlReader],
  );

  function handleHistoryUpdate(event: WebViewNavigation) {
    setLoadedViewKey(viewKey);
    driver.injectJavaScript(
      createPageStyleScript({ isScreenRound, imagesEnabled }),
    );
    navigator.handleHistoryUpdate(event);
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message = parsePageMessage(nativeEvent.data);
    if (message?.type === 'pageDetails') {
      navigator.handlePageDetails(message, nativeEvent);
    } else if (message?.type === 'pageHtml') {
      htmlReader.handleHtml(message.token, message.html);
    }
  }

  if (WebView === null || source === null) {
    return null;
  }
  return (
    <WebView
      key={viewKey}
      ref={viewRef}
      source={source}
      incognito
      // `incognito` turns cache reads off at mount, which would make every
      // back swipe a download. Closing the browser clears the cache.
      cacheMode={loadedViewKey === viewKey ? 'LOAD_DEFAULT' : 'LOAD_NO_CACHE'}
      thirdPartyCookiesEnabled={false}
      mediaPlaybackRequiresUserAction
      originWhitelist={ALL_ORIGINS}
      // Lays out desktop pages at the screen's width instead of shrinking them.
      scalesPageToFit={false}
      textZoom={Math.round(100 * textScale * fontScale)}
      onShouldStartLoadWithRequest={({ url }) => navigator.handleRequest(url)}
      // On Android this event comes from WebViewClient.doUpdateVisitedHistory.
      onLoadStart={({ nativeEvent }) => handleHistoryUpdate(nativeEvent)}
      onLoadProgress={({ nativeEvent }) =>
        navigator.handleProgress(nativeEvent)
      }
      onMessage={handleMessage}
      onOpenWindow={({ nativeEvent }) => {
        const url = normalizeUrl(nativeEvent.targetUrl);
        if (url !== null) {
          navigator.loadUrl(url);
        }
      }}
      onHttpError={({ nativeEvent }) =>
        navigator.handleHttpError(nativeEvent.statusCode)
      }
      onError={event => {
        // Suppresses the library's own error view.
        event.preventDefault();
        const error = event.nativeEvent;
        navigator.handleError(getFailureKind(error), error.url);
      }}
      onLoadSubResourceError={({ nativeEvent: error }) =>
        navigator.handleSubresourceError(getFailureKind(error), error.url)
      }
      onRenderProcessGone={() => navigator.handleRendererExit()}
      // After `reload` the library covers the page with this until it loads.
      renderLoading={() => <></>}
    />
  );
}
