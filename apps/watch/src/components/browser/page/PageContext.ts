import { createContext } from 'react';
import { useRequiredContext } from '../../../../../../src/hooks/useRequiredContext';
import type { ParsedPage } from '../../../../../../src/page/pageModel';
import type { ImageSize } from '../../../../../../src/page/session/pageState';
import type { PageStyles } from './pageStyles';

/** Stable while a page shows, so that an edit re-renders no text block. */
export interface PageContextValue {
  page: ParsedPage;
  styles: PageStyles;
  /** The width of a line of text, in dp. */
  contentWidth: number;
  /** The user's text size setting, which `styles` already includes. */
  textScale: number;
  openLink(href: string): void;
  setSectionExpanded(sectionId: number, isExpanded: boolean): void;
  setImageSize(url: string, size: ImageSize): void;
}

export const PageContext = createContext<PageContextValue | null>(null);

export function usePageContext(): PageContextValue {
  return useRequiredContext(PageContext, 'PageContext');
}
