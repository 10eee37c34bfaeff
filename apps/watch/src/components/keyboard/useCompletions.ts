import { useMemo } from 'react';
import { selectBookmarks } from '../../../../../src/bookmarks/bookmarkSelectors';
import { selectHistory } from '../../../../../src/history/historySelectors';
import { useAppSelector } from '../../../../../src/hooks/useStore';
import {
  buildSiteIndex,
  wordIndexTask,
} from '../../../../../src/keyboard/completionIndex';
import {
  getCompletions,
  type Completion,
} from '../../../../../src/keyboard/getCompletions';
import { createIncrementalTask } from '../../../../../src/keyboard/incrementalTask';
import type { TextEntryKind } from './textEntryRequest';
import { useTaskResult } from './useTaskResult';

/** An address gets sites and words, plain text gets words, and credentials get nothing. */
export function useCompletions(
  kind: TextEntryKind,
  text: string,
): Completion[] {
  const bookmarks = useAppSelector(selectBookmarks);
  const history = useAppSelector(selectHistory);
  const siteIndexTask = useMemo(
    () =>
      kind === 'address'
        ? createIncrementalTask(buildSiteIndex({ bookmarks, history }))
        : null,
    [kind, bookmarks, history],
  );
  const siteIndex = useTaskResult(siteIndexTask);
  const wordIndex = useTaskResult(
    kind === 'address' || kind === 'text' ? wordIndexTask : null,
  );
  return useMemo(
    () => getCompletions(text, { siteIndex, wordIndex }),
    [text, siteIndex, wordIndex],
  );
}
