import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AccountResult } from '../../../../src/account/accountThunks';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import type { AppThunk } from '../../../../src/store/createStore';

interface AccountFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  createRequest(values: Values): AppThunk<Promise<AccountResult>>;
  onSuccess(values: Values): void;
}

export interface AccountFormState<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submitForm(): void;
  isSubmitting: boolean;
  /** Why the last request failed, in the user's words. */
  requestError: string | undefined;
}

/** A form that sends one account request at a time. */
export function useAccountForm<Values extends FieldValues>({
  defaultValues,
  createRequest,
  onSuccess,
}: AccountFormOptions<Values>): AccountFormState<Values> {
  const dispatch = useAppDispatch();
  const form = useForm<Values>({ defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function sendRequest(values: Values): Promise<void> {
    Keyboard.dismiss();
    const result = await dispatch(createRequest(values));
    if (result === 'success') {
      onSuccess(values);
    } else {
      form.setError('root', { message: strings.account.errors[result] });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) {
      form.handleSubmit(sendRequest)();
    }
  }

  return {
    ...form,
    submitForm,
    isSubmitting,
    requestError: errors.root?.message,
  };
}
