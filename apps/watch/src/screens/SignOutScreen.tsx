import type { ReactElement } from 'react';
import { signOut } from '../../../../src/account/accountThunks';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectUnsentChangeCount } from '../../../../src/sync/syncSelectors';
import { ConfirmCard } from '../components/ConfirmCard';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

export function SignOutScreen({
  navigation,
}: WatchScreenProps<'SignOut'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const unsentChangeCount = useAppSelector(selectUnsentChangeCount);
  const hasUnsentChanges = unsentChangeCount > 0;
  const { account, watch } = strings;
  const closeQuestion = () => navigation.popTo('Account');

  async function handleConfirm(): Promise<void> {
    closeQuestion();
    const result = await dispatch(signOut());
    showToast({
      message: result === 'success' ? watch.signedOut : account.errors[result],
    });
  }

  return (
    <WatchScreen>
      <ConfirmCard
        question={account.signOutQuestion}
        message={
          hasUnsentChanges ? watch.shortSignOutMessage : account.signOutMessage
        }
        warning={
          hasUnsentChanges
            ? account.describeUnsentWarning(unsentChangeCount)
            : undefined
        }
        confirmLabel={account.signOut}
        confirmIcon="logout"
        onConfirm={handleConfirm}
        onCancel={closeQuestion}
      />
    </WatchScreen>
  );
}
