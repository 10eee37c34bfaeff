import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { extractArticle } from '../../../../../src/page/extractArticle';
import { BrowseSession } from '../../../../../src/page/session/BrowseSession';
import type { ShownPage } from '../../../../../src/page/session/shownPage';
import type { PageRequest } from '../../../../../src/page/session/fetchDocument';
import { useWatchServices } from '../../../../../src/services/ServicesContext';
import { JavaScriptNotice } from './page/PageNotices';
import { PageView } from './page/PageView';
import type { PageRendererProps } from './PageRenderer';

/** Fetches and parses pages and draws them as native views. It runs no page scripts. */
export function StaticHtmlRenderer({
  ref,
  initialUrl,
  isActive,
  ...events
}: PageRendererProps): ReactElement | null {
  const { http } = useWatchServices();
  const [shownPage, setShownPage] = useState<ShownPage | null>(null);
  const [session] = useState(
    () => new BrowseSession(http, { ...events, onShowPage: setShownPage }),
  );
  const [firstUrl] = useState(initialUrl);
  const navigate = useCallback(
    (request: PageRequest) => session.navigate(request),
    [session],
  );

  useEffect(() => {
    session.navigate({ url: firstUrl });
    return () => session.stopLoading();
  }, [session, firstUrl]);

  useImperativeHandle(
    ref,
    () => ({
      loadUrl: url => session.navigate({ url }),
      goBack: () => session.goBack(),
      goForward: () => session.goForward(),
      reload: () => session.reload(),
      stopLoading: () => session.stopLoading(),
      retryLoad: () => session.retryLoad(),
      async getArticle() {
        const document = session.getCurrentDocument();
        return document?.html
          ? extractArticle(document.html, document.url)
          : null;
      },
    }),
    [session],
  );

  if (shownPage === null) {
    return null;
  }
  const { entry, document, viewState } = shownPage;
  return (
    <PageView
      key={entry.id}
      page={document.page}
      initialViewState={viewState}
      header={
        document.page.needsJavaScript ? (
          <JavaScriptNotice requestedUrl={document.requestedUrl} />
        ) : null
      }
      isActive={isActive}
      onNavigate={navigate}
      onPageStateChange={pageState =>
        session.savePageState(document, pageState)
      }
      onSaveScrollAnchor={anchor => session.saveScrollAnchor(entry, anchor)}
    />
  );
}
