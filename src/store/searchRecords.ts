import { weakMapMemoize } from '@reduxjs/toolkit';
import type { PageLink } from './recordFields';

/** Letters whose accent is not a combining mark, so that NFD keeps it. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Records are immutable, so each is folded once for all keystrokes. */
const searchTextByRecord = new WeakMap<PageLink, string>();

const getSearchTexts = weakMapMemoize((records: PageLink[]) =>
  records.map(getSearchText),
);

/** Removes case and accents. */
function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter]);
}

/** The records whose title or URL contains every word of `query`. */
export function searchRecords<Value extends PageLink>(
  records: Value[],
  query: string,
): Value[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) {
    return records;
  }
  const texts = getSearchTexts(records);
  return records.filter((_record, index) =>
    words.every(word => texts[index].includes(word)),
  );
}

function getSearchText(record: PageLink): string {
  let searchText = searchTextByRecord.get(record);
  if (searchText === undefined) {
    searchText = foldText(`${record.title} ${record.url}`);
    searchTextByRecord.set(record, searchText);
  }
  return searchText;
}
