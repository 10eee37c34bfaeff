/** Work that yields often enough to run between frames on a watch. */
export type Steps<Result> = Generator<void, Result, void>;

export interface IncrementalTask<Result> {
  runStep(): void;
  /** Null until the last step has run. */
  getResult(): Result | null;
  /** Runs every remaining step. */
  runToCompletion(): Result;
}

const ITEMS_PER_STEP = 100;

export function createIncrementalTask<Result>(
  steps: Steps<Result>,
): IncrementalTask<Result> {
  let result: Result | null = null;

  function runStep() {
    if (result === null) {
      const step = steps.next();
      result = step.done ? step.value : null;
    }
  }

  return {
    runStep,
    getResult: () => result,
    runToCompletion() {
      while (result === null) {
        runStep();
      }
      return result;
    },
  };
}

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index], index);
    if ((index + 1) % ITEMS_PER_STEP === 0) {
      yield;
    }
  }
}
