import { getLatinLength } from '../html/text';
import type { PageBlock, Span, TableColumn, TableRowBlock } from '../pageModel';
import { getSpanText } from './blockText';
import type { BlockWriter } from './BlockWriter';
import { isFilled, isHeaderRow, joinCells, type Cell } from './tableModel';

const MAX_COLUMN_COUNT = 4;
const MAX_CELL_LENGTH = 40;
/** An amount, a time or a score, perhaps with a short unit. A dash stands for none. */
const NUMERIC_TEXT = /^(?:[^\w\s]{0,2} ?\d[\d\s.,:–-]*\D{0,4}|[–—-]?)$/;

/** Whether `rows` have the same few columns of short text, without merged cells. */
export function isGrid(rows: Cell[][], blocks: PageBlock[]): boolean {
  const columnCount = rows[0].length;
  const hasUniformRows =
    columnCount <= MAX_COLUMN_COUNT &&
    rows.every(
      row =>
        row.length === columnCount &&
        row.every(cell => isGridCell(cell, blocks)),
    );
  return hasUniformRows && !isLinkTable(rows, blocks);
}

function isGridCell(cell: Cell, blocks: PageBlock[]): boolean {
  const block = blocks[cell.start];
  const hasShortText =
    cell.end === cell.start + 1 &&
    block.kind === 'paragraph' &&
    getSpanText(block.spans).length <= MAX_CELL_LENGTH;
  return (
    cell.columnSpan === 1 &&
    cell.rowSpan === 1 &&
    (hasShortText || !isFilled(cell))
  );
}

/** A directory of links needs a full-width touch target for each. */
function isLinkTable(rows: Cell[][], blocks: PageBlock[]): boolean {
  const cells = rows.flat().filter(isFilled);
  const linkCells = cells.filter(({ start }) => 'href' in blocks[start]);
  return linkCells.length > cells.length / 2;
}

/** Replaces the cells of each row with one `TableRowBlock`. `isGrid` must hold for `rows`. */
export function formatGrid(
  rows: Cell[][],
  { blocks, discardedBlocks }: BlockWriter,
): void {
  const cellsByRow = rows.map(row =>
    row.map(cell => getCellSpans(cell, blocks)),
  );
  const hasHeader = rows.length > 1 && isHeaderRow(rows[0]);
  const columns = rows[0].map((_, columnIndex) =>
    measureColumn(
      cellsByRow.map(cells => getSpanText(cells[columnIndex])),
      hasHeader,
    ),
  );
  rows.forEach((row, rowIndex) => {
    const [{ start }, ...otherCells] = row.filter(isFilled);
    const firstBlock = blocks[start];
    const cells = cellsByRow[rowIndex];
    const rowBlock: TableRowBlock = {
      kind: 'tableRow',
      spans: joinCells(cells),
      cells,
      columns,
      isHeader: hasHeader && rowIndex === 0,
      isRightToLeft: 'isRightToLeft' in firstBlock,
      anchorIds: firstBlock.anchorIds,
    };
    blocks[start] = rowBlock;
    otherCells.forEach(cell => discardedBlocks.add(blocks[cell.start]));
  });
}

function getCellSpans(cell: Cell, blocks: PageBlock[]): Span[] {
  const block = blocks[cell.start];
  return isFilled(cell) && 'spans' in block ? block.spans : [];
}

function measureColumn(texts: string[], hasHeader: boolean): TableColumn {
  const isNumeric = texts
    .slice(hasHeader ? 1 : 0)
    .every(text => NUMERIC_TEXT.test(text));
  // A number stays on one line with its unit.
  const words = texts.flatMap(text =>
    NUMERIC_TEXT.test(text) ? text : text.split(/[ \n]/),
  );
  return {
    label: hasHeader ? texts[0].replaceAll('\n', ' ') : undefined,
    maxCellWidth: getMaxWidth(texts),
    maxWordWidth: getMaxWidth(words),
    isNumeric,
  };
}

function getMaxWidth(texts: string[]): number {
  return texts.reduce((max, text) => Math.max(max, estimateWidth(text)), 0);
}

/** In digit widths. Rows are laid out one by one, so their text cannot be measured together. */
function estimateWidth(text: string): number {
  const countMatches = (pattern: RegExp): number =>
    text.match(pattern)?.length ?? 0;
  return (
    getLatinLength(text) +
    countMatches(/[mwMW%]/g) * 0.5 +
    countMatches(/[A-Z]/g) * 0.25 -
    countMatches(/[fijlrt.,: ]/g) * 0.5
  );
}
