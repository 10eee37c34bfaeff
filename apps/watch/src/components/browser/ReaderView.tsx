import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { PageRequest } from '../../../../../src/page/session/fetchDocument';
import { getSameDocumentFragment } from '../../../../../src/page/session/fragment';
import { revealFragment } from '../../../../../src/page/session/pageState';
import { findAnchorBlock } from '../../../../../src/page/visibleBlocks';
import { spacing } from '../../../../../src/styles/sizes';
import { usePageContext } from './page/PageContext';
import { getHeadingStyle } from './page/pageStyles';
import { PageView } from './page/PageView';
import type { ReaderArticle } from './useReaderArticle';

interface ReaderViewProps {
  /** Its `viewState` is updated as the user reads. */
  readerArticle: ReaderArticle;
  isActive: boolean;
  onOpenUrl(url: string): void;
}

export function ReaderView({
  readerArticle,
  isActive,
  onOpenUrl,
}: ReaderViewProps): ReactElement {
  const { article, viewState } = readerArticle;
  // A fragment link remounts the page at its anchor.
  const [mount, setMount] = useState({ key: 0, viewState: { ...viewState } });

  const navigate = useCallback(
    ({ url }: PageRequest) => {
      const fragment = getSameDocumentFragment(url, article.url);
      if (fragment !== null && findAnchorBlock(article.blocks, fragment)) {
        setMount(({ key }) => ({
          key: key + 1,
          viewState: revealFragment(article, viewState.pageState, fragment),
        }));
      } else {
        onOpenUrl(url);
      }
    },
    [article, onOpenUrl, viewState],
  );

  return (
    <PageView
      key={mount.key}
      page={article}
      initialViewState={mount.viewState}
      header={<ArticleHeader />}
      isActive={isActive}
      onNavigate={navigate}
      onPageStateChange={pageState => {
        viewState.pageState = pageState;
      }}
      onSaveScrollAnchor={scrollAnchor => {
        viewState.scrollAnchor = scrollAnchor;
      }}
    />
  );
}

function ArticleHeader(): ReactElement {
  const { page, styles: pageStyles } = usePageContext();
  return (
    <View style={styles.header}>
      {page.title ? (
        <Text role="heading" style={getHeadingStyle(1, page.title, pageStyles)}>
          {page.title}
        </Text>
      ) : null}
      {page.byline ? (
        <Text numberOfLines={3} style={[pageStyles.note, styles.byline]}>
          {page.byline}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: 6, paddingBottom: spacing.xs },
  byline: { textAlign: 'center' },
});
