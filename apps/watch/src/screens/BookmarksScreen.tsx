import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { selectBookmarks } from '../../../../src/bookmarks/bookmarkSelectors';
import type { Bookmark } from '../../../../src/bookmarks/bookmarksSlice';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { BookmarkRow } from '../components/BookmarkRow';
import { MessageCard } from '../components/MessageCard';
import { RoundList } from '../components/RoundList';
import { ScreenHeader } from '../components/ScreenHeader';
import { SwipeRowGroup } from '../components/SwipeRow';
import { WatchScreen } from '../components/WatchScreen';

const renderBookmark: ListRenderItem<Bookmark> = ({ item }) => (
  <BookmarkRow bookmark={item} />
);

export function BookmarksScreen(): ReactElement {
  const bookmarks = useAppSelector(selectBookmarks);
  const title = strings.common.bookmarks;

  if (bookmarks.length === 0) {
    return (
      <WatchScreen>
        <ScreenHeader title={title} />
        <MessageCard
          icon="bookmark-outline"
          message={strings.common.noBookmarks}
        />
      </WatchScreen>
    );
  }
  return (
    <WatchScreen>
      <SwipeRowGroup>
        <RoundList
          title={title}
          data={bookmarks}
          keyExtractor={bookmark => bookmark.id}
          renderItem={renderBookmark}
        />
      </SwipeRowGroup>
    </WatchScreen>
  );
}
