import { useMemo, useRef, useState, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import type { WebViewDriver } from './WebViewDriver';

interface WebViewBinding {
  driver: WebViewDriver;
  viewRef: RefObject<WebView | null>;
  viewKey: number;
  /** Null while no view is mounted. */
  source: { uri: string; body: string } | null;
}

export function useWebViewDriver(): WebViewBinding {
  const viewRef = useRef<WebView>(null);
  const [viewKey, setViewKey] = useState(0);
  const [source, setSource] = useState<WebViewBinding['source']>(null);

  const driver = useMemo((): WebViewDriver => {
    let requestCount = 0;
    // The view loads only when `source` differs from its last value. A GET
    // ignores `body`, so the counter makes a repeated URL load again.
    const loadUrl = (uri: string) =>
      setSource({ uri, body: String(++requestCount) });
    return {
      mount(url) {
        setViewKey(key => key + 1);
        loadUrl(url);
      },
      unmount: () => setSource(null),
      loadUrl,
      goBack: () => viewRef.current?.goBack(),
      goForward: () => viewRef.current?.goForward(),
      reload: () => viewRef.current?.reload(),
      stopLoading: () => viewRef.current?.stopLoading(),
      injectJavaScript: script => viewRef.current?.injectJavaScript(script),
    };
  }, []);

  return { driver, viewRef, viewKey, source };
}
