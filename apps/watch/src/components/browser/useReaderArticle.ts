import { useEffect, useEffectEvent, useState } from 'react';
import { useShowToast } from '../../../../../src/components/shared/Toast';
import { strings } from '../../../../../src/localization/strings';
import type { ParsedPage } from '../../../../../src/page/pageModel';
import type { CommittedPage } from '../../../../../src/page/session/navigationEvents';
import {
  INITIAL_PAGE_STATE,
  type PageViewState,
} from '../../../../../src/page/session/pageState';
import type { Browser } from './useBrowser';

export interface ReaderArticle {
  article: ParsedPage;
  /** Where the user left the article. */
  viewState: PageViewState;
}

/**
 * The article of the committed page, or null until it is extracted. Extraction
 * starts when reader mode first opens, and its result lasts until another page commits.
 */
export function useReaderArticle(browser: Browser): ReaderArticle | null {
  const showToast = useShowToast();
  const { committedPage, isReaderOpen } = browser;
  const [cache, setCache] = useState<{
    page: CommittedPage | null;
    readerArticle: ReaderArticle;
  } | null>(null);
  const readerArticle =
    cache?.page === committedPage ? cache.readerArticle : null;
  const needsExtraction = isReaderOpen && readerArticle === null;

  const requestArticle = useEffectEvent(() =>
    browser.getArticle().catch(() => null),
  );
  const storeArticle = useEffectEvent((article: ParsedPage | null) => {
    if (article === null) {
      browser.setReaderOpen(false);
      showToast({ message: strings.browser.noArticle });
    } else {
      const viewState = { pageState: INITIAL_PAGE_STATE, scrollAnchor: null };
      setCache({ page: committedPage, readerArticle: { article, viewState } });
    }
  });
  useEffect(() => {
    if (!needsExtraction) {
      return undefined;
    }
    let isCurrent = true;
    // Extraction blocks the JavaScript thread, so the spinner is drawn first.
    const frame = requestAnimationFrame(async () => {
      const article = await requestArticle();
      if (isCurrent) {
        storeArticle(article);
      }
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frame);
    };
  }, [needsExtraction]);

  return readerArticle;
}
