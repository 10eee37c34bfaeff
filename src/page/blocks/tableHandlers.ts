import type { Attributes } from '../html/readHtml';
import type { BuildState, CloseHandler, ElementHandler } from './buildState';
import { formatTable } from './formatTable';
import type { Table } from './tableModel';

/** Bounds the work that one `colspan` attribute can cause. */
const MAX_COLUMN_SPAN = 50;

function openTable(state: BuildState, { role }: Attributes): CloseHandler {
  const outerTable = state.table;
  const table: Table = {
    rows: [],
    isLayout: role === 'presentation' || role === 'none',
  };
  if (outerTable !== null) {
    outerTable.isLayout = true;
  }
  state.table = table;
  return () => {
    state.table = outerTable;
    formatTable(table, state.writer);
  };
}

function openCell(
  { table, writer }: BuildState,
  attributes: Attributes,
  isHeader: boolean,
): CloseHandler {
  const row = table?.rows.at(-1);
  const start = writer.blocks.length;
  if (isHeader) {
    writer.style = { ...writer.style, isBold: true };
  }
  return () => {
    row?.push({
      start,
      end: writer.blocks.length,
      isHeader,
      columnSpan: Math.min(parseSpan(attributes.colspan), MAX_COLUMN_SPAN),
      rowSpan: parseSpan(attributes.rowspan),
    });
  };
}

function parseSpan(value: string | undefined): number {
  return value === undefined ? 1 : Math.max(1, parseInt(value, 10) || 1);
}

export const TABLE_HANDLERS: Record<string, ElementHandler> = {
  table: openTable,
  tr: ({ table }) => {
    table?.rows.push([]);
  },
  td: (state, attributes) => openCell(state, attributes, false),
  th: (state, attributes) => openCell(state, attributes, true),
};
