import type { ReactElement } from 'react';
import { clearHistory } from '../../../../src/history/historyThunks';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectAccountStatus } from '../../../../src/sync/syncSelectors';
import { ConfirmCard } from '../components/ConfirmCard';
import { WatchScreen } from '../components/WatchScreen';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import type { WatchScreenProps } from '../navigation/routes';

export function ClearHistoryScreen({
  navigation,
}: WatchScreenProps<'ClearHistory'>): ReactElement {
  const dispatch = useAppDispatch();
  const hasAccount = useAppSelector(selectAccountStatus) !== 'signedOut';
  const { confirmWrite } = useWriteFeedback();
  const { common, watch } = strings;
  const closeQuestion = () => navigation.popTo('History');

  function handleConfirm(): void {
    confirmWrite(dispatch(clearHistory()), { message: common.historyCleared });
    closeQuestion();
  }

  return (
    <WatchScreen>
      <ConfirmCard
        question={watch.clearHistoryQuestion}
        message={
          hasAccount
            ? watch.clearSyncedHistoryMessage
            : watch.clearHistoryMessage
        }
        confirmLabel={common.clearAll}
        confirmIcon="delete"
        onConfirm={handleConfirm}
        onCancel={closeQuestion}
      />
    </WatchScreen>
  );
}
