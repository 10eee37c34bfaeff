import type { Ref } from 'react';
import type { ParsedPage } from '../../../../../src/page/pageModel';
import type { NavigationEvents } from '../../../../../src/page/session/navigationEvents';

export interface PageRendererCommands {
  /** Loads a normalized http or https URL as a new history entry. */
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
  /** Requests the committed page again. */
  reload(): void;
  /**
   * Abandons the pending or failed load, so that the committed page shows
   * again. That load emits no further event.
   */
  stopLoading(): void;
  /** Repeats the load that last failed or was stopped. */
  retryLoad(): void;
  /** The committed page's article, extracted without a request. */
  getArticle(): Promise<ParsedPage | null>;
}

/**
 * A renderer draws pages and owns the back and forward stacks. The address
 * bar, sheet, swipes, spinner, timeout, error cards, reader view and history
 * recording belong to the screen above it. The event callbacks never change.
 */
export interface PageRendererProps extends NavigationEvents {
  ref: Ref<PageRendererCommands>;
  /** Loaded on mount. Later values are ignored. */
  initialUrl: string;
  /** False while something covers the page, which then ignores rotary input. */
  isActive: boolean;
}
