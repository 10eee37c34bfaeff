import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { groupByDay } from '../../../../../src/history/groupByDay';
import type { HistoryEntry } from '../../../../../src/history/historySlice';
import { useEndOfToday } from '../../../../../src/hooks/useEndOfToday';
import { GroupedList } from '../list/GroupedList';
import { createListItems, type ListItem } from '../list/listItems';
import type { MatchListProps } from '../list/SearchableList';
import { HistoryRow } from './HistoryRow';

export function HistoryList({
  records,
  searchQuery,
}: MatchListProps<HistoryEntry>): ReactElement {
  const listRef = useRef<FlashListRef<ListItem<HistoryEntry>>>(null);
  const endOfToday = useEndOfToday();
  const items = useMemo(
    () => createListItems(groupByDay(records, endOfToday)),
    [records, endOfToday],
  );
  return (
    <GroupedList
      listRef={listRef}
      items={items}
      searchQuery={searchQuery}
      renderRow={item => <HistoryRow item={item} />}
    />
  );
}
