import { useState, type ReactElement } from 'react';
import { signIn } from '../../../../src/account/accountThunks';
import type { AccountError } from '../../../../src/account/classifyAccountError';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useCloseScreen } from '../../../../src/hooks/useCloseScreen';
import { useIsOtherAccount } from '../../../../src/hooks/useIsOtherAccount';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectAccountEmail } from '../../../../src/sync/syncSelectors';
import { ConfirmCard } from '../components/ConfirmCard';
import { DiscardTextCard } from '../components/DiscardTextCard';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { MessageCard } from '../components/MessageCard';
import { SignInForm } from '../components/SignInForm';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

type SignInStep =
  | { kind: 'form' | 'confirmDiscard' | 'confirmSwitch' | 'submitting' }
  | { kind: 'failed'; error: AccountError };

export function SignInScreen({
  navigation,
}: WatchScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  // Not null after a forced sign-out, which keeps that account's data.
  const previousEmail = useAppSelector(selectAccountEmail);
  const [credentials, setCredentials] = useState({
    email: previousEmail ?? '',
    password: '',
  });
  const [step, setStep] = useState<SignInStep>({ kind: 'form' });
  const { account, common, watch } = strings;
  const showForm = () => setStep({ kind: 'form' });
  const isOtherAccount = useIsOtherAccount(credentials.email);
  const hasTypedText =
    credentials.email !== (previousEmail ?? '') || credentials.password !== '';

  async function submitCredentials(): Promise<void> {
    setStep({ kind: 'submitting' });
    const result = await dispatch(signIn(credentials));
    const message =
      result === 'success' ? watch.signedIn : account.errors[result];
    if (!navigation.isFocused()) {
      showToast({ message });
    } else if (result === 'success') {
      closeScreen();
    } else {
      setStep({ kind: 'failed', error: result });
    }
  }

  switch (step.kind) {
    case 'form':
      return (
        <WatchScreen
          onBack={
            hasTypedText ? () => setStep({ kind: 'confirmDiscard' }) : undefined
          }
        >
          <SignInForm
            credentials={credentials}
            onChange={setCredentials}
            onSubmit={
              isOtherAccount
                ? () => setStep({ kind: 'confirmSwitch' })
                : submitCredentials
            }
          />
        </WatchScreen>
      );
    case 'confirmDiscard':
      return (
        <WatchScreen onBack={showForm}>
          <DiscardTextCard onConfirm={closeScreen} onCancel={showForm} />
        </WatchScreen>
      );
    case 'confirmSwitch':
      return (
        <WatchScreen onBack={showForm}>
          <ConfirmCard
            question={watch.switchAccountQuestion}
            warning={watch.switchAccountWarning}
            confirmLabel={account.signIn}
            confirmIcon="login"
            onConfirm={submitCredentials}
            onCancel={showForm}
          />
        </WatchScreen>
      );
    case 'submitting':
      return (
        <WatchScreen>
          <LoadingIndicator label={watch.signingIn} />
        </WatchScreen>
      );
    case 'failed':
      return (
        <WatchScreen onBack={showForm}>
          <MessageCard
            icon="account-alert-outline"
            tone="danger"
            title={watch.signInFailed}
            message={account.errors[step.error]}
            action={{ label: common.back, onPress: showForm }}
          />
        </WatchScreen>
      );
  }
}
