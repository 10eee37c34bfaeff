import type { Attributes } from '../html/readHtml';
import type { PageBlock } from '../pageModel';
import type { BlockWriter } from './BlockWriter';
import type { BuildState, CloseHandler, ElementHandler } from './buildState';

const BULLET = '•';

function openList(
  state: BuildState,
  firstNumber: number | null,
  step: number,
): CloseHandler {
  const outerList = state.list;
  state.list = { nextNumber: firstNumber, step };
  increaseListDepth(state.writer);
  return () => {
    state.list = outerList;
  };
}

function openNumberedList(
  state: BuildState,
  { start, reversed }: Attributes,
): CloseHandler {
  const firstNumber = parseInteger(start);
  // Without `start`, counting down would need the item count in advance.
  const step = reversed !== undefined && firstNumber !== null ? -1 : 1;
  return openList(state, firstNumber ?? 1, step);
}

function openListItem(
  { writer, list }: BuildState,
  { value }: Attributes,
): CloseHandler {
  if (list === null || list.nextNumber === null) {
    writer.marker = BULLET;
  } else {
    const itemNumber = parseInteger(value) ?? list.nextNumber;
    writer.marker = `${itemNumber}.`;
    list.nextNumber = itemNumber + list.step;
  }
  const start = writer.blocks.length;
  return () => {
    writer.marker = undefined;
    if (writer.format.listDepth === 1 && writer.blocks.length > start) {
      flattenCard(writer.blocks.slice(start));
    }
  };
}

/** An item with a heading is a result or a teaser, which needs the full width. */
function flattenCard(itemBlocks: PageBlock[]): void {
  if (!itemBlocks.some(block => block.kind === 'heading')) {
    return;
  }
  for (const block of itemBlocks) {
    if ('listDepth' in block && block.listDepth === 1) {
      delete block.listDepth;
      delete block.marker;
    }
  }
}

function increaseListDepth(writer: BlockWriter): void {
  writer.format = {
    ...writer.format,
    listDepth: (writer.format.listDepth ?? 0) + 1,
  };
}

function parseInteger(value: string | undefined): number | null {
  return value !== undefined && /^-?\d{1,9}$/.test(value)
    ? Number(value)
    : null;
}

export const LIST_HANDLERS: Record<string, ElementHandler> = {
  ul: state => openList(state, null, 0),
  menu: state => openList(state, null, 0),
  ol: openNumberedList,
  li: openListItem,
  dd: ({ writer }) => increaseListDepth(writer),
};
