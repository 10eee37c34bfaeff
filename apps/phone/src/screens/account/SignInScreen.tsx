import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  signIn,
  type Credentials,
} from '../../../../../src/account/accountThunks';
import { useIsOtherAccount } from '../../../../../src/hooks/useIsOtherAccount';
import { useAppSelector } from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { selectAccountEmail } from '../../../../../src/sync/syncSelectors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  EmailField,
  PasswordField,
  RequestError,
} from '../../components/form/AccountFields';
import { FormContent } from '../../components/form/FormContent';
import { Screen } from '../../components/Screen';
import { AlertBanner } from '../../components/AlertBanner';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useFinishAccountStep } from '../../hooks/useFinishAccountStep';
import type { PhoneScreenProps } from '../../navigation/routes';

export function SignInScreen({
  navigation,
}: PhoneScreenProps<'SignIn'>): ReactElement {
  const finishStep = useFinishAccountStep();
  // Set after a forced sign-out, which leaves that account's data on the device.
  const previousEmail = useAppSelector(selectAccountEmail);
  const form = useAccountForm<Credentials>({
    defaultValues: { email: previousEmail ?? '', password: '' },
    createRequest: signIn,
    onSuccess: () => finishStep(strings.phone.account.signedIn),
  });
  const { control } = form;
  const email = useWatch({ control, name: 'email' });
  const isOtherAccount = useIsOtherAccount(email);

  return (
    <Screen title={strings.account.signIn}>
      <FormContent>
        <Card>
          <EmailField
            control={control}
            name="email"
            autoFocus={previousEmail === null}
            onSubmitEditing={() => form.setFocus('password')}
          />
          {isOtherAccount && (
            <AlertBanner
              severity="warning"
              icon="alert-outline"
              message={strings.account.otherAccountWarning}
            />
          )}
          <PasswordField
            control={control}
            name="password"
            autoFocus={previousEmail !== null}
            onSubmitEditing={form.submitForm}
          />
        </Card>
        <RequestError message={form.requestError} />
        <Button
          label={strings.account.signIn}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          variant="plain"
          label={strings.account.forgotPassword}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      </FormContent>
    </Screen>
  );
}
