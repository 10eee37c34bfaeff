import type { ListRenderItem } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { groupByDay } from '../../../../src/history/groupByDay';
import { selectHistory } from '../../../../src/history/historySelectors';
import type { HistoryEntry } from '../../../../src/history/historySlice';
import { useEndOfToday } from '../../../../src/hooks/useEndOfToday';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSettings } from '../../../../src/settings/settingsSelectors';
import { EdgeButton } from '../components/EdgeButton';
import { HistoryRow } from '../components/HistoryRow';
import { MessageCard } from '../components/MessageCard';
import { RoundList } from '../components/RoundList';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionHeader } from '../components/SectionHeader';
import { SwipeRowGroup } from '../components/SwipeRow';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

/** A day's title, or one of its entries. */
type HistoryItem = string | HistoryEntry;

const renderHistoryItem: ListRenderItem<HistoryItem> = ({ item }) =>
  typeof item === 'string' ? (
    <SectionHeader title={item} />
  ) : (
    <HistoryRow entry={item} />
  );

export function HistoryScreen({
  navigation,
}: WatchScreenProps<'History'>): ReactElement {
  const entries = useAppSelector(selectHistory);
  const { historyEnabled } = useAppSelector(selectSettings);
  const endOfToday = useEndOfToday();
  const items = useMemo(
    () =>
      groupByDay(entries, endOfToday).flatMap(day => [
        day.title,
        ...day.entries,
      ]),
    [entries, endOfToday],
  );
  const title = strings.common.history;

  if (entries.length === 0) {
    return (
      <WatchScreen>
        <ScreenHeader title={title} />
        <MessageCard
          icon="history"
          title={strings.common.noHistory}
          message={
            historyEnabled
              ? strings.watch.historyHint
              : strings.watch.historyOffHint
          }
        />
      </WatchScreen>
    );
  }
  return (
    <WatchScreen>
      <SwipeRowGroup>
        <RoundList
          title={title}
          data={items}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={renderHistoryItem}
          footer={
            <EdgeButton
              label={strings.common.clearAll}
              variant="dangerContainer"
              onPress={() => navigation.navigate('ClearHistory')}
            />
          }
        />
      </SwipeRowGroup>
    </WatchScreen>
  );
}
