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
  const { account, watch } = strings;
  const close = () => navigation.popTo('Account');

  async function handleConfirm(): Promise<void> {
    close();
    const result = await dispatch(signOut());
    showToast({
      message: result === 'success' ? watch.signedOut : account.errors[result],
    });
  }

  return (
    <WatchScreen>
      <ConfirmCard
        question={account.signOutQuestion}
        warning={
          unsentChangeCount > 0
            ? account.describeUnsentWarning(unsentChangeCount)
            : undefined
        }
        message={account.signOutMessage}
        confirmLabel={account.signOut}
        confirmIcon="logout"
        onConfirm={handleConfirm}
        onCancel={close}
      />
    </WatchScreen>
  );
}
