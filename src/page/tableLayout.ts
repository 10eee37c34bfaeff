import type { TableColumn, TableRowBlock, TextBlock } from './pageModel';

/** A column is at least wide enough for its longest cell to wrap to this many lines. */
const MAX_LINE_COUNT = 2;

/**
 * Divides `lineWidth`, in digit widths, among `columns`. Returns null when a word
 * would break or a cell would need more than `MAX_LINE_COUNT` lines.
 */
export function getColumnWidths(
  columns: readonly TableColumn[],
  lineWidth: number,
): number[] | null {
  const widths = columns.map(column => column.maxCellWidth);
  let excessWidth = widths.reduce((sum, width) => sum + width, 0) - lineWidth;
  // The longest columns wrap first, so that short values stay on one line.
  const indexes = [...columns.keys()].sort((a, b) => widths[b] - widths[a]);
  for (const index of indexes) {
    const { maxCellWidth, maxWordWidth } = columns[index];
    const minWidth = Math.max(maxWordWidth, maxCellWidth / MAX_LINE_COUNT);
    const reduction = Math.min(
      Math.max(0, excessWidth),
      maxCellWidth - minWidth,
    );
    widths[index] -= reduction;
    excessWidth -= reduction;
  }
  return excessWidth > 0 ? null : widths;
}

/** The lines of a row whose columns do not fit side by side. */
export function stackRow({
  spans,
  cells,
  columns,
  isHeader,
  isRightToLeft,
}: TableRowBlock): TextBlock[] {
  if (isHeader) {
    return [{ kind: 'note', spans, isRightToLeft }];
  }
  return cells
    .map((cellSpans, index) => ({
      spans: cellSpans,
      label: columns[index].label,
    }))
    .filter(cell => cell.spans.length > 0)
    .map((cell, index) => ({
      ...cell,
      kind: 'tableCell',
      isFirstInRow: index === 0,
      isRightToLeft,
    }));
}
