/** The operations on the native view that navigation needs. */
export interface WebViewDriver {
  /** Replaces the view, and with it the history, by one that loads `url`. */
  mount(url: string): void;
  unmount(): void;
  /** Does nothing if `url` is the view's current URL. */
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  injectJavaScript(script: string): void;
}
