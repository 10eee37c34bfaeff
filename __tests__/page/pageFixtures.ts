import { getBlockText } from '../../src/page/blocks/blockText';
import { parsePage } from '../../src/page/parsePage';

export const PAGE_URL = 'https://example.org/news/today.html';

export function parse(html) {
  return parsePage(html, PAGE_URL);
}

export function getTexts({ blocks }) {
  return blocks.filter(block => 'spans' in block).map(getBlockText);
}

/** The blocks that show before any section is expanded: text, or else `[role]` or `[kind]`. */
export function describeVisibleBlocks({ blocks }) {
  return blocks
    .filter(block => block.sectionId === undefined)
    .map(block => getBlockText(block) || `[${block.role ?? block.kind}]`);
}

export function getHrefs({ blocks }) {
  return blocks
    .flatMap(block => block.spans ?? [block])
    .map(({ href }) => href)
    .filter(href => href !== undefined);
}

export function getImages({ blocks }) {
  return blocks.filter(block => block.kind === 'image');
}

/** A paragraph's worth of prose that starts with `topic`. */
export function createProse(topic) {
  return `${topic} came up at the harbour meeting, where the pilots, the ferry crews and the fishers talked for hours about the tides, the new breakwater and the winter timetable.`;
}

export function createParagraphs(...topics) {
  return topics.map(topic => `<p>${createProse(topic)}</p>`).join('');
}

export function createLinks(...labels) {
  return labels
    .map(label => `<div><a href="/${label}">${label}</a></div>`)
    .join('');
}
