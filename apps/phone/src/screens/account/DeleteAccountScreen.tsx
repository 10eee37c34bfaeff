import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { deleteAccount } from '../../../../../src/account/accountThunks';
import { useAppSelector } from '../../../../../src/hooks/useStore';
import { strings } from '../../../../../src/localization/strings';
import { selectAccountEmail } from '../../../../../src/sync/syncSelectors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  PasswordField,
  RequestError,
} from '../../components/form/AccountFields';
import { FormContent } from '../../components/form/FormContent';
import { IconMessage } from '../../components/IconMessage';
import { Screen } from '../../components/Screen';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useFinishAccountStep } from '../../hooks/useFinishAccountStep';

export function DeleteAccountScreen(): ReactElement {
  const finishStep = useFinishAccountStep();
  const email = useAppSelector(selectAccountEmail);
  const form = useAccountForm<{ password: string }>({
    defaultValues: { password: '' },
    createRequest: ({ password }) => deleteAccount(password),
    onSuccess: () => finishStep(strings.account.accountDeleted),
  });

  return (
    <Screen title={strings.account.deleteAccount}>
      <FormContent>
        <IconMessage
          icon="account-remove-outline"
          color="danger"
          title={email ?? undefined}
          message={strings.account.deleteAccountMessage}
        />
        <Card>
          <PasswordField
            control={form.control}
            name="password"
            hint={strings.phone.account.deletePasswordHint}
            onSubmitEditing={Keyboard.dismiss}
          />
        </Card>
        <RequestError message={form.requestError} />
        <Button
          variant="filledDanger"
          label={strings.account.deleteAccount}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </FormContent>
    </Screen>
  );
}
