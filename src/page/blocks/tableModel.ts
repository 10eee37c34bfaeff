import type { Span } from '../pageModel';
import type { BlockRange } from './buildState';

export interface Cell extends BlockRange {
  isHeader: boolean;
  columnSpan: number;
  rowSpan: number;
}

export interface Table {
  rows: Cell[][];
  /** True when the markup says so, or when the table contains another. */
  isLayout: boolean;
}

export function isFilled(cell: Cell): boolean {
  return cell.end > cell.start;
}

export function isHeaderRow(row: Cell[]): boolean {
  const filledCells = row.filter(isFilled);
  return filledCells.length > 1 && filledCells.every(cell => cell.isHeader);
}

/** The spans of `cells` on one line, with a dot between neighbours. */
export function joinCells(cells: Span[][]): Span[] {
  return cells
    .filter(spans => spans.length > 0)
    .flatMap((spans, index) =>
      index === 0 ? spans : [{ text: ' · ' }, ...spans],
    );
}
