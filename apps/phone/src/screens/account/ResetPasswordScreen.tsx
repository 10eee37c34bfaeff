import { useState, type ReactElement } from 'react';
import { resetPassword } from '../../../../../src/account/accountThunks';
import { useCloseScreen } from '../../../../../src/hooks/useCloseScreen';
import { strings } from '../../../../../src/localization/strings';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EmailField, RequestError } from '../../components/form/AccountFields';
import { FormContent } from '../../components/form/FormContent';
import { IconMessage } from '../../components/IconMessage';
import { Screen } from '../../components/Screen';
import { useAccountForm } from '../../hooks/useAccountForm';
import type { PhoneScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({
  route,
}: PhoneScreenProps<'ResetPassword'>): ReactElement {
  const closeScreen = useCloseScreen();
  const [recipient, setRecipient] = useState<string | null>(null);
  const text = strings.phone.account;
  const form = useAccountForm<{ email: string }>({
    defaultValues: route.params,
    createRequest: ({ email }) => resetPassword(email),
    onSuccess: ({ email }) => setRecipient(email.trim()),
  });

  return (
    <Screen title={strings.account.resetPassword}>
      {recipient === null ? (
        <FormContent>
          <IconMessage
            icon="lock-reset"
            color="accent"
            message={text.resetMessage}
          />
          <Card>
            <EmailField
              control={form.control}
              name="email"
              enterKeyHint="send"
              onSubmitEditing={form.submitForm}
            />
          </Card>
          <RequestError message={form.requestError} />
          <Button
            label={strings.account.sendResetLink}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </FormContent>
      ) : (
        <EmptyState
          icon="email-check-outline"
          color="success"
          title={text.resetSentTitle}
          message={strings.account.describeResetLink(recipient)}
        >
          <Button label={text.backToSignIn} onPress={closeScreen} />
        </EmptyState>
      )}
    </Screen>
  );
}
