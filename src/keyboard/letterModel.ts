import domains from '../../keyboards/domains.json';
import {
  createIncrementalTask,
  forEachInSteps,
  type Steps,
} from './incrementalTask';
import { getWordLists } from './wordLists';

export interface LetterModel {
  /** A character 4-gram model: one row of letter counts for each context of up to `MAX_CONTEXT_LENGTH` symbols. */
  ngramCounts: Float32Array;
  /** For each prefix, the weighted count of the words that start with it. */
  prefixCounts: Map<string, number>;
}

const MAX_CONTEXT_LENGTH = 3;
/** Symbols 0 to 25 are the letters a to z. */
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LETTER_COUNT = 26;
const DOT_SYMBOL = 26;
const BOUNDARY_SYMBOL = 27;
const SYMBOL_COUNT = 28;
const CONTEXT_COUNT = 1 + SYMBOL_COUNT + SYMBOL_COUNT ** 2 + SYMBOL_COUNT ** 3;
const CHAR_CODE_A = 'a'.charCodeAt(0);
const NON_LETTER = /[^a-z]/;

/** The lists carry no frequencies, so each list has one weight. */
const UNCOMMON_WORD_WEIGHT = 1;
const COMMON_WORD_WEIGHT = 4;
const DOMAIN_WEIGHT = 6;
/** Divided by the word's rank, following Zipf's law. */
const TOP_WORD_WEIGHT = 6000;
/** The count that the shorter context contributes for each letter seen in a context. */
const NGRAM_SMOOTHING_WEIGHT = 10;
const PREFIX_SMOOTHING_WEIGHT = 4;

const WORD_START_ROW_INDEXES = getRowIndexes('');

export const letterModelTask = createIncrementalTask(trainLetterModel());

/**
 * The probability of each of the letters a to z after `precedingText`. The
 * 4-grams predict any word, and the prefixes refine that for a listed word.
 */
export function getLetterProbabilities(
  { ngramCounts, prefixCounts }: LetterModel,
  precedingText: string,
): number[] {
  const lastToken = precedingText
    .slice(precedingText.lastIndexOf(' ') + 1)
    .toLowerCase();
  let probabilities = LETTERS.map(() => 1 / LETTER_COUNT);
  for (const rowIndex of getRowIndexes(lastToken.slice(-MAX_CONTEXT_LENGTH))) {
    const rowOffset = rowIndex * LETTER_COUNT;
    probabilities = smoothCounts(
      Array.from(ngramCounts.subarray(rowOffset, rowOffset + LETTER_COUNT)),
      probabilities,
      NGRAM_SMOOTHING_WEIGHT,
    );
  }
  const prefix = lastToken.split(NON_LETTER).pop();
  return smoothCounts(
    LETTERS.map(letter => prefixCounts.get(prefix + letter) ?? 0),
    probabilities,
    PREFIX_SMOOTHING_WEIGHT,
  );
}

/** Witten-Bell smoothing of one context's letter `counts`. */
function smoothCounts(
  counts: number[],
  backoffProbabilities: number[],
  smoothingWeight: number,
): number[] {
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return backoffProbabilities;
  }
  const backoffCount =
    smoothingWeight * counts.filter(count => count > 0).length;
  return backoffProbabilities.map(
    (probability, letter) =>
      (counts[letter] + backoffCount * probability) /
      (totalCount + backoffCount),
  );
}

export function getSymbol(text: string, index: number): number {
  const letter = text.charCodeAt(index) - CHAR_CODE_A;
  if (letter >= 0 && letter < LETTER_COUNT) {
    return letter;
  }
  return text[index] === '.' ? DOT_SYMBOL : BOUNDARY_SYMBOL;
}

function* trainLetterModel(): Steps<LetterModel> {
  const ngramCounts = new Float32Array(CONTEXT_COUNT * LETTER_COUNT);
  const prefixCounts = new Map<string, number>();
  function countList(texts: string[], weight: number): Steps<void> {
    return forEachInSteps(texts, text => {
      countNgrams(ngramCounts, text, weight);
      countPrefixes(prefixCounts, text, weight);
    });
  }

  const { frequentWords, commonWords, uncommonWords } = getWordLists();
  // The 4-grams serve unlisted words, which do not resemble the frequent ones.
  yield* forEachInSteps(frequentWords, (word, index) =>
    countPrefixes(prefixCounts, word, TOP_WORD_WEIGHT / (index + 1)),
  );
  yield* countList(commonWords, COMMON_WORD_WEIGHT);
  yield* countList(uncommonWords, UNCOMMON_WORD_WEIGHT);
  yield* countList(domains, DOMAIN_WEIGHT);
  return { ngramCounts, prefixCounts };
}

function countPrefixes(
  prefixCounts: Map<string, number>,
  text: string,
  weight: number,
): void {
  for (const word of text.split(NON_LETTER)) {
    for (let length = 1; length <= word.length; length++) {
      const prefix = word.slice(0, length);
      prefixCounts.set(prefix, (prefixCounts.get(prefix) ?? 0) + weight);
    }
  }
}

function countNgrams(
  ngramCounts: Float32Array,
  text: string,
  weight: number,
): void {
  const rowIndexes = WORD_START_ROW_INDEXES.slice();
  for (let index = 0; index < text.length; index++) {
    const symbol = getSymbol(text, index);
    if (symbol < LETTER_COUNT) {
      for (let length = 0; length <= MAX_CONTEXT_LENGTH; length++) {
        ngramCounts[rowIndexes[length] * LETTER_COUNT + symbol] += weight;
      }
    }
    appendSymbol(rowIndexes, symbol);
  }
}

/**
 * `rowIndexes[n]` is the row of the last `n` symbols, read as a bijective
 * base-`SYMBOL_COUNT` number. A dot or boundary fills every position, so that
 * no context reaches into the previous word.
 */
function appendSymbol(rowIndexes: number[], symbol: number): void {
  const repeatCount = symbol < LETTER_COUNT ? 1 : MAX_CONTEXT_LENGTH;
  for (let repeat = 0; repeat < repeatCount; repeat++) {
    for (let length = MAX_CONTEXT_LENGTH; length > 0; length--) {
      rowIndexes[length] = rowIndexes[length - 1] * SYMBOL_COUNT + symbol + 1;
    }
  }
}

function getRowIndexes(context: string): number[] {
  const rowIndexes = new Array<number>(MAX_CONTEXT_LENGTH + 1).fill(0);
  appendSymbol(rowIndexes, BOUNDARY_SYMBOL);
  for (let index = 0; index < context.length; index++) {
    appendSymbol(rowIndexes, getSymbol(context, index));
  }
  return rowIndexes;
}
