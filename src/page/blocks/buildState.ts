import { FormCollector } from '../forms/FormCollector';
import type { Attributes } from '../html/readHtml';
import { BlockWriter } from './BlockWriter';
import type { Table } from './tableModel';

/** The blocks from index `start` up to, but not including, `end`. */
export interface BlockRange {
  start: number;
  end: number;
}

/** A block-level element and the blocks that it produced. */
export interface Container extends BlockRange {
  name: string;
  attributes: Attributes;
}

export interface PageMetadata {
  title: string;
  baseHref?: string;
  refreshContent?: string;
  iconHrefs: string[];
  /** The attributes of the first visible `<iframe>`. */
  inlineFrame?: Attributes;
  isDeclaredArticle: boolean;
  hasScript: boolean;
}

/** What the element handlers read and change during one pass over a document. */
export interface BuildState {
  writer: BlockWriter;
  forms: FormCollector;
  metadata: PageMetadata;
  /** In the order of their end tags, so inner elements come first. */
  containers: Container[];
  /** Collects text that is a control's value or a title instead of running text. */
  textCapture: { text: string } | null;
  isHidden: boolean;
  isInNoscript: boolean;
  list: { nextNumber: number | null; step: number } | null;
  table: Table | null;
  /** The `srcset` of a usable `<source>` in the open `<picture>`. */
  pictureSourceSet: string | undefined;
  /** The last icon's alternative text or hidden text, which names a link without text. */
  iconLabel: string | undefined;
  lastHref: string | undefined;
}

export type CloseHandler = () => void;

/** Runs at a start tag. What it returns runs at the matching end tag. */
export type ElementHandler = (
  state: BuildState,
  attributes: Attributes,
) => CloseHandler | void;

export function createBuildState(): BuildState {
  const writer = new BlockWriter();
  return {
    writer,
    forms: new FormCollector(writer),
    metadata: {
      title: '',
      iconHrefs: [],
      isDeclaredArticle: false,
      hasScript: false,
    },
    containers: [],
    textCapture: null,
    isHidden: false,
    isInNoscript: false,
    list: null,
    table: null,
    pictureSourceSet: undefined,
    iconLabel: undefined,
    lastHref: undefined,
  };
}

/** Diverts the open element's text from the page to `onText`. */
export function captureText(
  state: BuildState,
  onText: (text: string) => void,
): CloseHandler {
  const outerCapture = state.textCapture;
  const capture = { text: '' };
  state.textCapture = capture;
  return () => {
    state.textCapture = outerCapture;
    onText(capture.text);
  };
}
