import type { FormField, PageForm } from './forms/formModel';

/** Parsing stops at an element that is nested deeper than this. */
export const MAX_NESTING_DEPTH = 512;
/** The list keeps a layout record for every block, so a longer page is cut off. */
export const MAX_BLOCK_COUNT = 30_000;

/** A run of equally styled text. `\n` is a line break. */
export interface Span {
  text: string;
  /** As written in the page, so possibly relative. Open it with `resolveLink`. */
  href?: string;
  isBold?: boolean;
  isItalic?: boolean;
  isCode?: boolean;
  isStruck?: boolean;
  /** Superscript, subscript and small print. */
  isSmall?: boolean;
  isSuperscript?: boolean;
}

interface BlockBase {
  /** The `id` of the `SectionBlock` that collapses this block. */
  sectionId?: number;
  /** The fragment identifiers that scroll to this block. */
  anchorIds?: string[];
}

export interface TextBlockBase extends BlockBase {
  spans: Span[];
  /** Set when a single link fills the block, which is then one touch target. */
  href?: string;
  /** The number of enclosing lists. Absent outside a list. */
  listDepth?: number;
  /** The bullet or number, on the first block of a list item. */
  marker?: string;
  isQuoted?: boolean;
  isRightToLeft?: boolean;
}

export interface ParagraphBlock extends TextBlockBase {
  /** `code` keeps its white space. `note` is a caption or other small print. */
  kind: 'paragraph' | 'code' | 'note';
}

export interface HeadingBlock extends TextBlockBase {
  kind: 'heading';
  /** From 1 to 6. */
  level: number;
}

/** A cell of a data table that is too wide for any watch. Each row is a stack of these. */
export interface TableCellBlock extends TextBlockBase {
  kind: 'tableCell';
  /** The text of the cell's column header. */
  label?: string;
  isFirstInRow: boolean;
}

export type TextBlock = ParagraphBlock | HeadingBlock | TableCellBlock;

/** Widths are estimates, as multiples of a digit's width. */
export interface TableColumn {
  /** The text of the column's header. */
  label?: string;
  maxCellWidth: number;
  maxWordWidth: number;
  isNumeric: boolean;
}

/** A row of a table with a few short columns, which may fit side by side. */
export interface TableRowBlock extends BlockBase {
  kind: 'tableRow';
  /** The text of all cells. */
  spans: Span[];
  /** One entry for each of `columns`. */
  cells: Span[][];
  /** Shared by all rows of the table. */
  columns: TableColumn[];
  isHeader: boolean;
  isRightToLeft?: boolean;
}

export interface ImageBlock extends BlockBase {
  kind: 'image';
  /** `src` and `srcset` as written in the page. Load `selectImageUrl`'s result. */
  source: string;
  sourceSet?: string;
  /** The declared size in CSS pixels. */
  width?: number;
  height?: number;
  /** The figure's caption, else the alternative text, else empty. */
  caption: string;
  /** False when `caption` is only a fallback for an image that is not shown. */
  isCaptionVisible: boolean;
  href?: string;
}

export interface RuleBlock extends BlockBase {
  kind: 'rule';
}

export interface FieldBlock extends BlockBase {
  kind: 'field';
  field: Exclude<FormField, { kind: 'hidden' }>;
}

export type SectionRole =
  | 'navigation'
  | 'header'
  | 'footer'
  | 'sidebar'
  | 'search'
  | 'sharing'
  | 'details';

/** A row that expands the blocks after it that carry its `id`. Never nested. */
export interface SectionBlock extends BlockBase {
  kind: 'section';
  id: number;
  role: SectionRole;
  /** The page's own name for the section. Without one, `role` names it. */
  label?: string;
}

export type PageBlock =
  | TextBlock
  | TableRowBlock
  | ImageBlock
  | RuleBlock
  | FieldBlock
  | SectionBlock;

export interface PageRefresh {
  /** An absolute http or https URL, other than the page's own. */
  url: string;
  delaySeconds: number;
}

export interface ParsedPage {
  /** Empty when the page has none. */
  title: string;
  blocks: PageBlock[];
  url: string;
  /** The URL that relative references resolve against. */
  baseUrl: string;
  /** The character encoding of the response, which its forms submit in. */
  encoding: string;
  forms: PageForm[];
  /** Absolute, in document order. */
  iconUrls: string[];
  refresh: PageRefresh | null;
  /** The text of the block that repeats the title, which omits the site's name. */
  headline: string | null;
  /** An article's author line. It is not repeated in `blocks`. */
  byline: string | null;
  isRightToLeft: boolean;
  /** Whether to offer reader mode. An estimate that needs no extraction. */
  hasArticle: boolean;
  /** Whether the page has scripts and almost no content without them. */
  needsJavaScript: boolean;
  /** Whether `blocks` ends early because of `MAX_NESTING_DEPTH` or `MAX_BLOCK_COUNT`. */
  isTruncated: boolean;
}

export function createEmptyPage(url: string): ParsedPage {
  return {
    title: '',
    blocks: [],
    url,
    baseUrl: url,
    encoding: 'UTF-8',
    forms: [],
    iconUrls: [],
    refresh: null,
    headline: null,
    byline: null,
    isRightToLeft: false,
    hasArticle: false,
    needsJavaScript: false,
    isTruncated: false,
  };
}
