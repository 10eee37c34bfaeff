import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../../../src/localization/strings';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import { watchColors } from '../../../../../src/styles/colors';
import { FailureCard } from './FailureCard';
import { LoadingSpinner } from './LoadingSpinner';
import { LoginTip } from './LoginTip';
import { ReaderView } from './ReaderView';
import { StaticHtmlRenderer } from './StaticHtmlRenderer';
import { useAddressBarHeight } from './useAddressBarHeight';
import type { Browser } from './useBrowser';
import { useReaderArticle } from './useReaderArticle';
import { WebViewRenderer } from './webview/WebViewRenderer';

interface BrowserContentProps {
  browser: Browser;
  initialUrl: string;
  /** False while the sheet is open. */
  isActive: boolean;
  onBack(): void;
}

/** The layers below the address bar. A covered layer stays mounted, with its scroll position. */
export function BrowserContent({
  browser,
  initialUrl,
  isActive,
  onBack,
}: BrowserContentProps): ReactElement {
  const readerArticle = useReaderArticle(browser);
  const Renderer = useWatchServices().WebView
    ? WebViewRenderer
    : StaticHtmlRenderer;
  const marginTop = useAddressBarHeight();
  const { load, isReaderOpen } = browser;
  const isIdle = load.status === 'idle';
  const isRendererShown = isIdle && !isReaderOpen;

  return (
    <View style={[styles.content, { marginTop }]}>
      {/* Fabric would flatten this view while it is not hidden, and re-parent the page at each change. */}
      <View
        collapsable={false}
        aria-hidden={!isRendererShown}
        style={styles.content}
      >
        <Renderer
          ref={browser.rendererRef}
          initialUrl={initialUrl}
          isActive={isActive && isRendererShown}
          {...browser.rendererEvents}
        />
      </View>
      {isReaderOpen && (
        <View
          aria-hidden={!isIdle}
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          {readerArticle === null ? (
            <LoadingSpinner label={strings.browser.preparingReader} />
          ) : (
            <ReaderView
              readerArticle={readerArticle}
              isActive={isActive && isIdle}
              onOpenUrl={browser.loadUrl}
            />
          )}
        </View>
      )}
      {isRendererShown && <LoginTip />}
      {load.status === 'loading' && <LoadingSpinner />}
      {load.status === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <FailureCard
            failure={load.failure}
            onRetry={browser.retryLoad}
            onBack={onBack}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: { backgroundColor: watchColors.background },
});
