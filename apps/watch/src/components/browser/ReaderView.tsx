import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ParsedPage } from '../../../../../src/page/pageModel';
import type { PageRequest } from '../../../../../src/page/session/fetchDocument';
import { getSameDocumentFragment } from '../../../../../src/page/session/fragment';
import {
  INITIAL_PAGE_STATE,
  revealFragment,
} from '../../../../../src/page/session/pageState';
import { findAnchorBlock } from '../../../../../src/page/visibleBlocks';
import { spacing } from '../../../../../src/styles/sizes';
import { LoadingSpinner } from './LoadingSpinner';
import { usePageContext } from './page/PageContext';
import { getHeadingStyle } from './page/pageStyles';
import { PageView } from './page/PageView';

interface ReaderViewProps {
  isActive: boolean;
  getArticle(): Promise<ParsedPage | null>;
  onNoArticle(): void;
  onOpenUrl(url: string): void;
}

/** Extracts the committed page's article on mount, and shows it. */
export function ReaderView({
  isActive,
  getArticle,
  onNoArticle,
  onOpenUrl,
}: ReaderViewProps): ReactElement {
  const [article, setArticle] = useState<ParsedPage | null>(null);
  const [jump, setJump] = useState({
    count: 0,
    fragment: null as string | null,
  });

  const requestArticle = useEffectEvent(() => getArticle().catch(() => null));
  const showArticle = useEffectEvent((result: ParsedPage | null) =>
    result ? setArticle(result) : onNoArticle(),
  );
  useEffect(() => {
    let isMounted = true;
    // Extraction blocks the JavaScript thread, so the spinner is drawn first.
    const frame = requestAnimationFrame(async () => {
      const result = await requestArticle();
      if (isMounted) {
        showArticle(result);
      }
    });
    return () => {
      isMounted = false;
      cancelAnimationFrame(frame);
    };
  }, []);

  const navigate = useCallback(
    ({ url }: PageRequest) => {
      const fragment = article && getSameDocumentFragment(url, article.url);
      if (
        article &&
        fragment !== null &&
        findAnchorBlock(article.blocks, fragment)
      ) {
        setJump(({ count }) => ({ count: count + 1, fragment }));
      } else {
        onOpenUrl(url);
      }
    },
    [article, onOpenUrl],
  );

  if (article === null) {
    return <LoadingSpinner />;
  }
  return (
    <PageView
      key={jump.count}
      page={article}
      initialViewState={revealFragment(
        article,
        INITIAL_PAGE_STATE,
        jump.fragment,
      )}
      header={<ArticleHeader />}
      isActive={isActive}
      onNavigate={navigate}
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
