import type { ReactElement } from 'react';
import {
  createAccount,
  type Credentials,
} from '../../../../../src/account/accountThunks';
import { strings } from '../../../../../src/localization/strings';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import {
  EmailField,
  PasswordField,
  RequestError,
} from '../../components/form/AccountFields';
import { FormContent } from '../../components/form/FormContent';
import { Screen } from '../../components/Screen';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useFinishAccountStep } from '../../hooks/useFinishAccountStep';
import type { PhoneScreenProps } from '../../navigation/routes';

export function CreateAccountScreen({
  navigation,
}: PhoneScreenProps<'CreateAccount'>): ReactElement {
  const finishStep = useFinishAccountStep();
  const form = useAccountForm<Credentials>({
    defaultValues: { email: '', password: '' },
    createRequest: createAccount,
    onSuccess: () => finishStep(strings.phone.account.accountCreated),
  });

  return (
    <Screen title={strings.account.createAccount}>
      <FormContent>
        <Card>
          <EmailField
            control={form.control}
            name="email"
            autoFocus
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            isNew
            onSubmitEditing={form.submitForm}
          />
        </Card>
        <RequestError message={form.requestError} />
        <Button
          label={strings.account.createAccount}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Footnote text={strings.phone.account.createNote} />
        <Button
          variant="plain"
          icon="shield-lock-outline"
          label={strings.phone.privacy.title}
          onPress={() => navigation.navigate('Privacy')}
        />
      </FormContent>
    </Screen>
  );
}
