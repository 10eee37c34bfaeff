import { getBlockText } from '../blocks/blockText';
import { hasArticle, isNearlyEmpty } from './classifyContent';
import { findHeadline } from './findHeadline';
import { findMarkedSections } from './findMarkedSections';
import {
  extendToMenu,
  findArticleFooter,
  findArticleHeader,
  findMenus,
  findPageHeader,
} from './findUnmarkedSections';
import type { MarkedOutline, PageOutline, Section } from './outline';

export interface PageLayout {
  /** The ranges to collapse, ordered and without overlap. */
  sections: Section[];
  headline: string | null;
  hasArticle: boolean;
  isNearlyEmpty: boolean;
}

export function analyzeLayout(
  pageOutline: PageOutline,
  isDeclaredArticle: boolean,
): PageLayout {
  const headlineIndex = findHeadline(pageOutline);
  const mainStart = pageOutline.main?.start ?? 0;
  const markedSections = findMarkedSections(pageOutline, headlineIndex);
  const outline = markChrome(pageOutline, markedSections);
  const isArticle = hasArticle(outline, isDeclaredArticle);

  const header =
    (isArticle && headlineIndex !== -1
      ? findArticleHeader(outline, headlineIndex)
      : null) ??
    findPageHeader(
      outline,
      headlineIndex === -1 ? mainStart : Math.min(mainStart, headlineIndex),
    );
  const footer = isArticle ? findArticleFooter(outline) : null;
  const menus = findMenus(outline);
  const sections = [
    header && !isArticle ? extendToMenu(outline, header, menus) : header,
    footer,
    ...markedSections,
    ...menus,
  ].filter(section => section !== null);
  return {
    // A page of nothing but chrome, such as a site map, stays expanded.
    sections: outline.isChrome.includes(false) ? mergeSections(sections) : [],
    headline:
      headlineIndex === -1 ? null : getBlockText(outline.blocks[headlineIndex]),
    hasArticle: isArticle,
    isNearlyEmpty: isNearlyEmpty(outline),
  };
}

function markChrome(outline: PageOutline, sections: Section[]): MarkedOutline {
  const isChrome = outline.blocks.map(() => false);
  for (const { start, end, role } of sections) {
    isChrome.fill(role !== 'details', start, end);
  }
  return { ...outline, isChrome };
}

/** Chrome that overlaps or touches becomes one row. Each `<details>` keeps its own. */
function mergeSections(sections: Section[]): Section[] {
  const mergedSections: Section[] = [];
  for (const section of sections.sort(
    (a, b) => a.start - b.start || b.end - a.end,
  )) {
    const previous = mergedSections.at(-1);
    const isSeparate =
      previous?.role === 'details' || section.role === 'details';
    if (
      previous === undefined ||
      section.start > previous.end ||
      (section.start === previous.end && isSeparate)
    ) {
      mergedSections.push({ ...section });
    } else {
      previous.end = Math.max(previous.end, section.end);
      if (section.role === 'footer' && previous.start > 0) {
        previous.role = 'footer';
      }
    }
  }
  return mergedSections;
}
