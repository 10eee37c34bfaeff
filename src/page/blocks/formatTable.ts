import type { PageBlock, TableCellBlock } from '../pageModel';
import { getBlockText, hasLink, joinBlockText } from './blockText';
import type { BlockWriter } from './BlockWriter';
import { formatGrid, isGrid } from './formatGrid';
import {
  isFilled,
  isHeaderRow,
  joinCells,
  type Cell,
  type Table,
} from './tableModel';

const ORDINAL = /^(?:\d{1,4}[.)]|[•·*-])$/;
const MIN_DATA_ROW_COUNT = 2;
const MIN_DATA_ROW_SHARE = 0.75;
const MAX_VALUE_LENGTH = 80;
/** Cells further right get no label, which bounds the work for one row. */
const MAX_LABELLED_COLUMN_COUNT = 100;

/** Rewrites the blocks of a finished table, in which every cell is still a paragraph. */
export function formatTable(table: Table, writer: BlockWriter): void {
  const rows = table.rows.filter(row => row.some(isFilled));
  if (table.isLayout || !isDataTable(rows, writer.blocks)) {
    rows.forEach(row => convertOrdinalToMarker(row, writer));
  } else if (isGrid(rows, writer.blocks)) {
    formatGrid(rows, writer);
  } else {
    formatStackedTable(rows, writer);
  }
}

function isDataTable(rows: Cell[][], blocks: PageBlock[]): boolean {
  if (rows.some(row => row.length > 1 && row.some(cell => cell.isHeader))) {
    return true;
  }
  const dataRows = rows.filter(
    row =>
      row.filter(isFilled).length > 1 &&
      row.every(cell => isShortValue(cell, blocks)),
  );
  return (
    dataRows.length >=
    Math.max(MIN_DATA_ROW_COUNT, rows.length * MIN_DATA_ROW_SHARE)
  );
}

function isShortValue({ start, end }: Cell, blocks: PageBlock[]): boolean {
  return (
    end === start ||
    (end === start + 1 &&
      blocks[start].kind === 'paragraph' &&
      getBlockText(blocks[start]).length <= MAX_VALUE_LENGTH)
  );
}

/** Layout tables number their rows in a column of its own. */
function convertOrdinalToMarker(row: Cell[], writer: BlockWriter): void {
  const [firstCell, secondCell] = row.filter(isFilled);
  if (secondCell === undefined || firstCell.end !== firstCell.start + 1) {
    return;
  }
  const ordinalBlock = writer.blocks[firstCell.start];
  const itemBlock = writer.blocks[secondCell.start];
  const marker = getBlockText(ordinalBlock);
  if (
    ORDINAL.test(marker) &&
    !hasLink(ordinalBlock) &&
    itemBlock.kind !== 'tableRow' &&
    'spans' in itemBlock
  ) {
    itemBlock.marker = marker;
    writer.discardedBlocks.add(ordinalBlock);
  }
}

function formatStackedTable(rows: Cell[][], writer: BlockWriter): void {
  let columnLabels: string[] = [];
  /** For each column, the index of the first row that no earlier cell spans. */
  const firstFreeRows: number[] = [];
  rows.forEach((row, rowIndex) => {
    const columns = assignColumns(row, rowIndex, firstFreeRows);
    if (isHeaderRow(row) && rowIndex < rows.length - 1) {
      columnLabels = readColumnLabels(
        row,
        columns,
        columnLabels,
        writer.blocks,
      );
      mergeHeaderRow(row, writer);
    } else {
      const labels =
        row.length > 1 ? columns.map(column => columnLabels[column]) : [];
      convertRow(row, labels, writer.blocks);
    }
  });
}

/** Returns each cell's first column, and records in `firstFreeRows` what it spans. */
function assignColumns(
  row: Cell[],
  rowIndex: number,
  firstFreeRows: number[],
): number[] {
  let nextColumn = 0;
  return row.map(({ columnSpan, rowSpan }) => {
    while (firstFreeRows[nextColumn] > rowIndex) {
      nextColumn++;
    }
    const firstColumn = nextColumn;
    nextColumn += columnSpan;
    for (
      let column = firstColumn;
      column < Math.min(nextColumn, MAX_LABELLED_COLUMN_COUNT);
      column++
    ) {
      firstFreeRows[column] = rowIndex + rowSpan;
    }
    return firstColumn;
  });
}

/** A lower header row replaces the labels of only the columns that it covers. */
function readColumnLabels(
  row: Cell[],
  columns: number[],
  upperLabels: string[],
  blocks: PageBlock[],
): string[] {
  const labels = Array.from(
    { length: MAX_LABELLED_COLUMN_COUNT },
    (_, column) => upperLabels[column],
  );
  row.forEach(({ start, end, columnSpan }, cellIndex) => {
    const label = joinBlockText(blocks.slice(start, end)).replaceAll('\n', ' ');
    labels.fill(label, columns[cellIndex], columns[cellIndex] + columnSpan);
  });
  return labels;
}

/** The cells repeat the headers as labels, so the row itself shrinks to one line. */
function mergeHeaderRow(
  row: Cell[],
  { blocks, discardedBlocks }: BlockWriter,
): void {
  const rowStart = row[0].start;
  const textBlocks = blocks
    .slice(rowStart, row[row.length - 1].end)
    .filter(block => 'spans' in block);
  const spans = joinCells(textBlocks.map(block => block.spans));
  const [firstBlock, ...otherBlocks] = textBlocks;
  if (firstBlock !== undefined) {
    Object.assign(firstBlock, { kind: 'note', spans, href: undefined });
    otherBlocks.forEach(block => discardedBlocks.add(block));
  }
}

function convertRow(
  row: Cell[],
  labels: (string | undefined)[],
  blocks: PageBlock[],
): void {
  let isFirstInRow = true;
  row.forEach(({ start, end }, cellIndex) => {
    let label = labels[cellIndex] || undefined;
    for (let index = start; index < end; index++) {
      const block = blocks[index];
      if (block.kind === 'paragraph') {
        const cell: Partial<TableCellBlock> = {
          kind: 'tableCell',
          label,
          isFirstInRow,
        };
        Object.assign(block, cell);
        label = undefined;
        isFirstInRow = false;
      }
    }
  });
}
