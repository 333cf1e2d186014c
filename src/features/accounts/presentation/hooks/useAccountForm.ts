import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm, type Control} from 'react-hook-form';

import {useUnsavedChangesGuard} from '@/components/form';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {saveAccount} from '../../data/accountRepository';
import type {Account} from '../../domain/account';
import {
  buildAccountDraft,
  createAccountSchema,
  type AccountDraft,
  type AccountFormInput,
  type PaymentOptions,
} from '../../domain/accountDraft';

interface AccountFormState {
  control: Control<AccountDraft, unknown, AccountFormInput>;
  submitForm(): Promise<void>;
  /** Closes the form and the deleted account's screen behind it. */
  returnToAccounts(): void;
}

/** `account` is null for a new account. */
export function useAccountForm(
  account: Account | null,
  {accounts, paymentMethods}: PaymentOptions,
): AccountFormState {
  const {navigate} = useNavigation();
  const runSave = useDatabaseMutation(saveAccount);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: buildAccountDraft(account, paymentMethods),
    resolver: zodResolver(createAccountSchema(account, accounts)),
  });
  const {closeScreen, disableGuard} = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async input => {
    const result = await runSave(account?.id ?? null, input);
    if (result.isSuccess) closeScreen();
  });

  function returnToAccounts(): void {
    disableGuard();
    navigate('Accounts', undefined, {pop: true});
  }

  return {control, submitForm, returnToAccounts};
}
