import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useShowToast } from '../../../../../../src/components/shared/Toast';
import { useAppSelector } from '../../../../../../src/hooks/useStore';
import { strings } from '../../../../../../src/localization/strings';
import type { ParsedPage } from '../../../../../../src/page/pageModel';
import { resolveLink } from '../../../../../../src/page/resolveLink';
import type { PageRequest } from '../../../../../../src/page/session/fetchDocument';
import { removeFragment } from '../../../../../../src/page/session/fragment';
import {
  setSectionExpanded,
  type PageState,
  type PageViewState,
  type ScrollAnchor,
} from '../../../../../../src/page/session/pageState';
import { selectSettings } from '../../../../../../src/settings/settingsSelectors';
import { useScreenShape } from '../../../hooks/useScreenShape';
import { PageContext, type PageContextValue } from './PageContext';
import { PageList } from './PageList';
import { createPageStyles } from './pageStyles';
import { useFormActions } from './useFormActions';

const ROUND_CONTENT_WIDTH_RATIO = 0.79;
const RECTANGULAR_SIDE_MARGIN = 13;

interface PageViewProps {
  page: ParsedPage;
  /** Read on mount. Give the view a new `key` to show another page or position. */
  initialViewState: PageViewState;
  header: ReactElement | null;
  isActive: boolean;
  /** Receives links, fragment links included, and form submissions. */
  onNavigate(request: PageRequest): void;
  onPageStateChange?(pageState: PageState): void;
  onSaveScrollAnchor?(scrollAnchor: ScrollAnchor | null): void;
}

/** Draws a parsed page, for the static renderer and for reader mode. */
export function PageView({
  page,
  initialViewState,
  header,
  isActive,
  onNavigate,
  onPageStateChange,
  onSaveScrollAnchor,
}: PageViewProps): ReactElement {
  const { width, isRound } = useScreenShape();
  const textScale = useAppSelector(state => selectSettings(state).textScale);
  const showToast = useShowToast();
  const [pageState, setPageState] = useState(initialViewState.pageState);

  const reportPageState = useEffectEvent((state: PageState) =>
    onPageStateChange?.(state),
  );
  useEffect(() => {
    reportPageState(pageState);
  }, [pageState]);

  const form = useFormActions({
    page,
    formEdits: pageState.formEdits,
    onEdit(formEdits) {
      setPageState(state => ({ ...state, formEdits }));
      // An edit may submit its form, and the next page may replace this one before any effect runs.
      onPageStateChange?.({ ...pageState, formEdits });
    },
    onSubmit: onNavigate,
  });

  const context = useMemo<PageContextValue>(
    () => ({
      page,
      styles: createPageStyles(textScale),
      textScale,
      contentWidth: isRound
        ? Math.round(width * ROUND_CONTENT_WIDTH_RATIO)
        : width - 2 * RECTANGULAR_SIDE_MARGIN,
      openLink(href) {
        const link = resolveLink(href, page);
        if (link === null) {
          showToast({ message: strings.browser.unsupportedLink });
        } else if (link.kind === 'page') {
          onNavigate({ url: link.url });
        } else {
          onNavigate({ url: `${removeFragment(page.url)}#${link.fragment}` });
        }
      },
      setSectionExpanded: (sectionId, isExpanded) =>
        setPageState(state => setSectionExpanded(state, sectionId, isExpanded)),
      setImageSize: (url, size) =>
        setPageState(state => ({
          ...state,
          imageSizes: { ...state.imageSizes, [url]: size },
        })),
    }),
    [isRound, onNavigate, page, showToast, textScale, width],
  );

  return (
    <PageContext value={context}>
      <PageList
        pageState={pageState}
        form={form}
        header={header}
        isRotaryEnabled={isActive}
        initialScrollAnchor={initialViewState.scrollAnchor}
        onSaveScrollAnchor={onSaveScrollAnchor}
      />
    </PageContext>
  );
}
