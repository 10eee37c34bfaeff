import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectBookmarks } from '../../../../src/bookmarks/bookmarkSelectors';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { AddButton } from '../components/AddButton';
import { BookmarkList } from '../components/bookmarks/BookmarkList';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SearchableList } from '../components/list/SearchableList';
import { Screen } from '../components/Screen';
import {
  SyncProblemBanner,
  SyncStatusButton,
} from '../components/sync/SyncIndicators';
import type { PhoneNavigation, SectionScreenProps } from '../navigation/routes';

export function BookmarksScreen({
  onOpenDrawer,
}: SectionScreenProps): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const bookmarks = useAppSelector(selectBookmarks);
  const text = strings.phone.bookmarks;

  return (
    <Screen
      title={strings.common.bookmarks}
      onOpenDrawer={onOpenDrawer}
      headerAction={<SyncStatusButton />}
    >
      <SyncProblemBanner />
      {bookmarks.length > 0 ? (
        <SearchableList
          label={text.search}
          records={bookmarks}
          List={BookmarkList}
        />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          color="accent"
          title={text.emptyTitle}
          message={strings.common.noBookmarks}
        >
          <Button
            variant="tinted"
            icon="import"
            label={strings.phone.import.title}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      )}
      <AddButton
        label={strings.common.addBookmark}
        onPress={() => navigation.navigate('BookmarkEditor', {})}
      />
    </Screen>
  );
}
