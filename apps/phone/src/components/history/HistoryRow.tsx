import { memo, type ReactElement } from 'react';
import { selectBookmarksByUrl } from '../../../../../src/bookmarks/bookmarkSelectors';
import { useShowToast } from '../../../../../src/components/shared/Toast';
import { formatTime } from '../../../../../src/history/groupByDay';
import type { HistoryEntry } from '../../../../../src/history/historySlice';
import {
  deleteHistoryEntry,
  restoreHistoryEntry,
} from '../../../../../src/history/historyThunks';
import { useBookmarkActions } from '../../../../../src/hooks/useBookmarkActions';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { getSearchQuery } from '../../../../../src/url/getSearchQuery';
import { getDisplayHost } from '../../../../../src/url/webUrl';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';
import { IconButton } from '../IconButton';
import { CardSegment } from '../list/CardSegment';
import type { RowItem } from '../list/listItems';
import { PageRow } from '../list/PageRow';
import { SwipeToDelete } from '../list/SwipeToDelete';

export const HistoryRow = memo(function HistoryRowView({
  item,
}: {
  item: RowItem<HistoryEntry>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { bookmarkPage } = useBookmarkActions();
  const openInBrowser = useOpenInBrowser();
  const { value: entry, indexInGroup, groupSize } = item;
  const isBookmarked = useAppSelector(state =>
    selectBookmarksByUrl(state).has(entry.url),
  );
  const title = getSearchQuery(entry.url) ?? entry.title;

  async function deleteEntry(): Promise<void> {
    const isStored = await dispatch(deleteHistoryEntry(entry.id));
    showToast({
      message: isStored
        ? strings.common.historyEntryDeleted
        : strings.phone.deleteNotSaved,
      action: {
        label: strings.common.undo,
        onPress: () => dispatch(restoreHistoryEntry(entry)),
      },
    });
  }

  const text = strings.phone.history;
  return (
    <CardSegment indexInGroup={indexInGroup} groupSize={groupSize}>
      <SwipeToDelete record={entry} onDelete={deleteEntry}>
        <PageRow
          page={{ url: entry.url, title }}
          subtitle={`${formatTime(entry.visitedAt)} · ${getDisplayHost(entry.url)}`}
          pressHint={text.openHint}
          onPress={() => openInBrowser(entry.url)}
          actions={[
            {
              name: 'delete',
              label: strings.common.delete,
              onSelect: deleteEntry,
            },
          ]}
        >
          <IconButton
            icon={isBookmarked ? 'bookmark-check' : 'bookmark-plus-outline'}
            color={isBookmarked ? 'success' : 'accent'}
            label={strings.phone.describePageAction(
              isBookmarked ? text.bookmarked : text.saveAsBookmark,
              title,
            )}
            onPress={() => bookmarkPage(entry)}
          />
        </PageRow>
      </SwipeToDelete>
    </CardSegment>
  );
});
