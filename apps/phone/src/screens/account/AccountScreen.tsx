import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { retrySync, signOut } from '../../../../../src/account/accountThunks';
import { useShowToast } from '../../../../../src/components/shared/Toast';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { usePhoneServices } from '../../../../../src/services/ServicesContext';
import {
  selectAccountEmail,
  selectAccountStatus,
  selectUnsentChangeCount,
} from '../../../../../src/sync/syncSelectors';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { useRequestConfirmation } from '../../components/ConfirmDialog';
import { Footnote } from '../../components/Footnote';
import { IconMessage } from '../../components/IconMessage';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { InfoRow, LinkRow } from '../../components/settings/SettingRows';
import { useSyncDescription } from '../../hooks/useSyncDescription';
import type { PhoneNavigation } from '../../navigation/routes';

const { account, phone } = strings;

export function AccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectAccountEmail);
  const { icon, color, title, details, canRetry } = useSyncDescription();
  return (
    <Screen title={account.title}>
      <ScrollContent>
        <Card>
          <IconMessage
            icon={icon}
            color={color}
            title={title}
            message={details.join('\n')}
          />
          {canRetry && (
            <Button
              variant="tinted"
              icon="refresh"
              label={strings.common.retry}
              onPress={() => dispatch(retrySync())}
            />
          )}
        </Card>
        {email === null ? (
          <SignedOutActions />
        ) : (
          <AccountActions email={email} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function SignedOutActions(): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const isSyncAvailable = usePhoneServices().loadFirebase !== null;
  if (!isSyncAvailable) {
    return <Footnote text={phone.account.unavailableNote} />;
  }
  return (
    <>
      <Button
        label={account.signIn}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="tinted"
        label={account.createAccount}
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Footnote text={phone.account.signedOutNote} />
    </>
  );
}

function AccountActions({ email }: { email: string }): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const accountStatus = useAppSelector(selectAccountStatus);
  const confirmSignOut = useConfirmSignOut();
  const openDeletion = () => navigation.navigate('DeleteAccount');
  return (
    <>
      {accountStatus === 'expired' && (
        <Button
          label={account.signInAgain}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {accountStatus === 'deleting' && (
        <Button
          variant="filledDanger"
          label={account.finishDeletion}
          onPress={openDeletion}
        />
      )}
      <RowGroup>
        <InfoRow
          icon="account"
          color="accent"
          title={account.email}
          detail={email}
        />
        <LinkRow
          icon="logout"
          color="violet"
          title={account.signOut}
          onPress={confirmSignOut}
        />
      </RowGroup>
      {accountStatus === 'signedIn' && (
        <Button
          variant="plainDanger"
          icon="account-remove-outline"
          label={account.deleteAccount}
          onPress={openDeletion}
        />
      )}
    </>
  );
}

function useConfirmSignOut(): () => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const unsentChangeCount = useAppSelector(selectUnsentChangeCount);

  async function signOutNow(): Promise<void> {
    const result = await dispatch(signOut());
    showToast({
      message:
        result === 'success' ? phone.account.signedOut : account.errors[result],
    });
  }

  return () =>
    requestConfirmation({
      title: account.signOutQuestion,
      message: account.signOutMessage,
      warning:
        unsentChangeCount > 0
          ? account.describeUnsentWarning(unsentChangeCount)
          : undefined,
      confirmLabel: account.signOut,
      onConfirm: signOutNow,
    });
}
