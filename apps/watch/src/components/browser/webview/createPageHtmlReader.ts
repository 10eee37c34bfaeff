import { createPageHtmlScript } from './pageScripts';
import type { WebViewDriver } from './WebViewDriver';

export const HTML_TIMEOUT_MS = 5_000;

export interface PageHtmlReader {
  /** Resolves to null if the page does not answer in time. */
  readHtml(): Promise<string | null>;
  handleHtml(token: string, html: string): void;
}

export function createPageHtmlReader(
  view: WebViewDriver,
  createToken: () => string,
): PageHtmlReader {
  const callbacks = new Map<string, (html: string | null) => void>();
  return {
    readHtml: () =>
      new Promise(resolve => {
        const token = createToken();
        const timer = setTimeout(finishRead, HTML_TIMEOUT_MS, null);
        function finishRead(html: string | null) {
          clearTimeout(timer);
          callbacks.delete(token);
          resolve(html);
        }
        callbacks.set(token, finishRead);
        view.injectJavaScript(createPageHtmlScript(token));
      }),
    handleHtml: (token, html) => callbacks.get(token)?.(html),
  };
}
