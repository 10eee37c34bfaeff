import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  MIN_PASSWORD_LENGTH,
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../../../../../src/account/validateCredentials';
import { strings } from '../../../../../src/localization/strings';
import { AlertBanner } from '../AlertBanner';
import { FormField, type FormFieldProps } from './FormField';

type AccountFieldProps<Values extends FieldValues> = Omit<
  FormFieldProps<Values>,
  'label' | 'validate'
>;

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  return (
    <FormField
      label={strings.account.email}
      validate={validateEmail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: AccountFieldProps<Values> & { isNew?: boolean }): ReactElement {
  return (
    <FormField
      label={strings.account.password}
      validate={isNew ? validateNewPassword : validatePassword}
      hint={
        isNew
          ? strings.account.describePasswordRule(MIN_PASSWORD_LENGTH)
          : undefined
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}

export function RequestError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <AlertBanner
      severity="error"
      icon="alert-circle-outline"
      message={message}
    />
  ) : null;
}
