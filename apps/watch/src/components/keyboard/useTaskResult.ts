import { useEffect, useReducer } from 'react';
import type { IncrementalTask } from '../../../../../src/keyboard/incrementalTask';
import { TRANSITION_DURATION_MS } from '../../../../../src/styles/sizes';

/**
 * Runs `task` one step per timer callback, so that touches are handled between
 * steps. Returns null until it has finished, and for a null `task`.
 */
export function useTaskResult<Result>(
  task: IncrementalTask<Result> | null,
): Result | null {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (task === null || task.getResult() !== null) {
      return undefined;
    }
    const runStep = () => {
      task.runStep();
      if (task.getResult() === null) {
        timer = setTimeout(runStep);
      } else {
        rerender();
      }
    };
    // The keyboard's opening transition runs first.
    let timer = setTimeout(runStep, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [task]);

  return task?.getResult() ?? null;
}
