import type { ReactElement } from 'react';
import { addBookmark } from '../../../../src/bookmarks/bookmarkThunks';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { formatTime } from '../../../../src/history/groupByDay';
import type { HistoryEntry } from '../../../../src/history/historySlice';
import {
  deleteHistoryEntry,
  restoreHistoryEntry,
} from '../../../../src/history/historyThunks';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { getSearchQuery } from '../../../../src/url/getSearchQuery';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import { PageRow } from './PageRow';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { confirmWrite } = useWriteFeedback();
  const { common, watch } = strings;

  async function handleBookmark(): Promise<void> {
    const result = await dispatch(addBookmark(entry));
    showToast({ message: common.bookmarkResults[result] });
  }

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
          onPress: handleBookmark,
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
