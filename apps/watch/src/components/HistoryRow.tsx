import type { ReactElement } from 'react';
import { formatTime } from '../../../../src/history/groupByDay';
import type { HistoryEntry } from '../../../../src/history/historySlice';
import {
  deleteHistoryEntry,
  restoreHistoryEntry,
} from '../../../../src/history/historyThunks';
import { useBookmarkActions } from '../../../../src/hooks/useBookmarkActions';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { getSearchQuery } from '../../../../src/url/getSearchQuery';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import { PageRow } from './PageRow';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const { bookmarkPage } = useBookmarkActions();
  const { confirmWrite } = useWriteFeedback();
  const { common, watch } = strings;

  function handleDelete(): void {
    confirmWrite(dispatch(deleteHistoryEntry(entry.id)), {
      message: common.historyEntryDeleted,
      action: {
        label: common.undo,
        onPress: () => dispatch(restoreHistoryEntry(entry)),
      },
    });
  }

  return (
    <PageRow
      page={entry}
      title={getSearchQuery(entry.url) ?? entry.title}
      detail={formatTime(entry.visitedAt)}
      actions={[
        {
          label: watch.bookmarkAction,
          icon: 'bookmark-plus',
          variant: 'primary',
          onPress: () => bookmarkPage(entry),
        },
        {
          label: common.delete,
          icon: 'delete',
          variant: 'danger',
          onPress: handleDelete,
        },
      ]}
    />
  );
}
