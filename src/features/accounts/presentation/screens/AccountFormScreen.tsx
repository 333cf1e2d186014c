import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '@/components/form';
import {QueryScreen} from '@/components/ui';

import type {PaymentOptions} from '../../domain/accountDraft';
import {AccountFields} from '../components/AccountFields';
import {DeleteAccountSheet} from '../components/DeleteAccountSheet';
import {useAccountForm} from '../hooks/useAccountForm';
import {usePaymentOptions} from '../hooks/usePaymentOptions';

interface AccountFormProps {
  title: string;
  accountId: string | undefined;
  paymentOptions: PaymentOptions;
}

function AccountForm({
  title,
  accountId,
  paymentOptions,
}: AccountFormProps): ReactNode {
  const {accounts, paymentMethods} = paymentOptions;
  // Read once, because the screen is still closing after the account is deleted.
  const [account] = useState(accounts.find(({id}) => id === accountId) ?? null);
  const [isDeleting, setIsDeleting] = useState(false);
  const {control, submitForm, returnToAccounts} = useAccountForm(
    account,
    paymentOptions,
  );

  return (
    <FormScreen
      title={title}
      onSave={submitForm}
      onDelete={account ? () => setIsDeleting(true) : undefined}>
      <AccountFields
        control={control}
        account={account}
        paymentMethods={paymentMethods}
      />
      {account && isDeleting && (
        <DeleteAccountSheet
          account={account}
          accounts={accounts}
          onDeleted={returnToAccounts}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export function AccountFormScreen({
  route,
}: StaticScreenProps<{accountId: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const query = usePaymentOptions();
  const accountId = route.params?.accountId;
  const title = t(accountId ? 'accounts.edit' : 'accounts.new');
  return (
    <QueryScreen query={query} title={title}>
      {paymentOptions => (
        <AccountForm
          key={accountId}
          title={title}
          accountId={accountId}
          paymentOptions={paymentOptions}
        />
      )}
    </QueryScreen>
  );
}
