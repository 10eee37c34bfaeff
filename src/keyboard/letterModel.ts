import domains from '../../keyboards/domains.json';
import {
  createIncrementalTask,
  forEachInSteps,
  type Steps,
} from './incrementalTask';
import { getWordLists } from './wordLists';

/**
 * A character 4-gram model: one row of weighted letter counts for each context
 * of up to `MAX_CONTEXT_LENGTH` symbols.
 */
export type LetterModel = Float32Array;

const MAX_CONTEXT_LENGTH = 3;
/** Symbols 0 to 25 are the letters a to z. */
const LETTER_COUNT = 26;
const DOT_SYMBOL = 26;
const BOUNDARY_SYMBOL = 27;
const SYMBOL_COUNT = 28;
const CONTEXT_COUNT = 1 + SYMBOL_COUNT + SYMBOL_COUNT ** 2 + SYMBOL_COUNT ** 3;
const CHAR_CODE_A = 'a'.charCodeAt(0);

/** The lists carry no frequencies, so each list has one weight. */
const UNCOMMON_WORD_WEIGHT = 1;
const COMMON_WORD_WEIGHT = 4;
const DOMAIN_WEIGHT = 6;
/** Divided by the word's rank, following Zipf's law. */
const TOP_WORD_WEIGHT = 2000;
/** The count that the shorter context contributes for each letter seen in a context. */
const SMOOTHING_WEIGHT = 4;

const WORD_START_ROW_INDEXES = getRowIndexes('');

export const letterModelTask = createIncrementalTask(trainLetterModel());

/** The probability of each of the letters a to z after `precedingText` (Witten-Bell smoothing). */
export function getLetterProbabilities(
  model: LetterModel,
  precedingText: string,
): number[] {
  const context = precedingText.slice(-MAX_CONTEXT_LENGTH).toLowerCase();
  let probabilities: number[] = new Array(LETTER_COUNT).fill(1 / LETTER_COUNT);
  for (const rowIndex of getRowIndexes(context)) {
    const rowOffset = rowIndex * LETTER_COUNT;
    const counts = model.subarray(rowOffset, rowOffset + LETTER_COUNT);
    const totalCount = counts.reduce((sum, count) => sum + count, 0);
    if (totalCount === 0) {
      break;
    }
    const backoffCount =
      SMOOTHING_WEIGHT * counts.filter(count => count > 0).length;
    probabilities = probabilities.map(
      (probability, letter) =>
        (counts[letter] + backoffCount * probability) /
        (totalCount + backoffCount),
    );
  }
  return probabilities;
}

export function getSymbol(text: string, index: number): number {
  const letter = text.charCodeAt(index) - CHAR_CODE_A;
  if (letter >= 0 && letter < LETTER_COUNT) {
    return letter;
  }
  return text[index] === '.' ? DOT_SYMBOL : BOUNDARY_SYMBOL;
}

function* trainLetterModel(): Steps<LetterModel> {
  const model = new Float32Array(CONTEXT_COUNT * LETTER_COUNT);
  const { frequentWords, commonWords, uncommonWords } = getWordLists();
  yield* forEachInSteps(frequentWords, (word, index) =>
    countLetters(model, word, TOP_WORD_WEIGHT / (index + 1)),
  );
  yield* forEachInSteps(commonWords, word =>
    countLetters(model, word, COMMON_WORD_WEIGHT),
  );
  yield* forEachInSteps(uncommonWords, word =>
    countLetters(model, word, UNCOMMON_WORD_WEIGHT),
  );
  yield* forEachInSteps(domains, domain =>
    countLetters(model, domain, DOMAIN_WEIGHT),
  );
  return model;
}

function countLetters(model: LetterModel, text: string, weight: number): void {
  const rowIndexes = WORD_START_ROW_INDEXES.slice();
  for (let index = 0; index < text.length; index++) {
    const symbol = getSymbol(text, index);
    if (symbol < LETTER_COUNT) {
      for (let length = 0; length <= MAX_CONTEXT_LENGTH; length++) {
        model[rowIndexes[length] * LETTER_COUNT + symbol] += weight;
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
