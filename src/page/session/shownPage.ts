import type { CachedDocument } from './DocumentCache';
import { getFragment } from './fragment';
import { revealFragment, type PageViewState } from './pageState';
import type { SessionEntry } from './sessionHistory';

export interface ShownPage {
  entry: SessionEntry;
  document: CachedDocument;
  viewState: PageViewState;
}

/** Opens `entry` where the user left it, or else at its URL's fragment. */
export function createShownPage(
  entry: SessionEntry,
  document: CachedDocument,
): ShownPage {
  const { request, scrollAnchor } = entry;
  const { page, pageState } = document;
  const viewState = scrollAnchor
    ? { pageState, scrollAnchor }
    : revealFragment(page, pageState, getFragment(request.url));
  return { entry, document, viewState };
}
