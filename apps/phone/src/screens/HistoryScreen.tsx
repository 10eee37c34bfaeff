import type { ReactElement } from 'react';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { selectHistory } from '../../../../src/history/historySelectors';
import { clearHistory } from '../../../../src/history/historyThunks';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSettings } from '../../../../src/settings/settingsSelectors';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { Button } from '../components/Button';
import { useRequestConfirmation } from '../components/ConfirmDialog';
import { EmptyState } from '../components/EmptyState';
import { HistoryList } from '../components/history/HistoryList';
import { SearchableList } from '../components/list/SearchableList';
import { Screen } from '../components/Screen';
import {
  SyncProblemBanner,
  SyncStatusButton,
} from '../components/sync/SyncIndicators';
import type { SectionScreenProps } from '../navigation/routes';

export function HistoryScreen({
  onOpenDrawer,
}: SectionScreenProps): ReactElement {
  const entries = useAppSelector(selectHistory);
  const hasEntries = entries.length > 0;
  return (
    <Screen
      title={strings.common.history}
      onOpenDrawer={onOpenDrawer}
      headerAction={hasEntries ? <ClearAllButton /> : <SyncStatusButton />}
    >
      <SyncProblemBanner />
      {hasEntries ? (
        <SearchableList
          label={strings.phone.history.search}
          records={entries}
          List={HistoryList}
        />
      ) : (
        <EmptyHistory />
      )}
    </Screen>
  );
}

function ClearAllButton(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();

  async function clearAll(): Promise<void> {
    const isStored = await dispatch(clearHistory());
    showToast({
      message: isStored
        ? strings.common.historyCleared
        : strings.phone.deleteNotSaved,
    });
  }

  return (
    <Button
      variant="plainDanger"
      label={strings.common.clearAll}
      onPress={() =>
        requestConfirmation({
          title: strings.phone.history.clearTitle,
          message: strings.phone.history.clearMessage,
          confirmLabel: strings.common.clearAll,
          onConfirm: clearAll,
        })
      }
    />
  );
}

function EmptyHistory(): ReactElement {
  const dispatch = useAppDispatch();
  const { historyEnabled } = useAppSelector(selectSettings);
  const text = strings.phone.history;
  return (
    <EmptyState
      icon="history"
      color="teal"
      title={strings.common.noHistory}
      message={historyEnabled ? text.emptyMessage : text.disabledMessage}
    >
      {!historyEnabled && (
        <Button
          variant="tinted"
          label={text.enable}
          onPress={() => dispatch(updateSettings({ historyEnabled: true }))}
        />
      )}
    </EmptyState>
  );
}
