import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '@/components/form';
import {QueryScreen} from '@/components/ui';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listAccountSummaries} from '../../data/accountRepository';
import {getTransfer} from '../../data/transferRepository';
import type {AccountSummary} from '../../domain/account';
import {buildNewTransferDraft, type TransferDraft} from '../../domain/transfer';
import {TransferFields} from '../components/TransferFields';
import {useTransferForm} from '../hooks/useTransferForm';

/** `transferId` edits a transfer. `accountId` preselects one side of a new transfer. */
type TransferFormParams = {transferId?: string; accountId?: string} | undefined;

interface TransferFormProps {
  title: string;
  transferId: string | undefined;
  initialDraft: TransferDraft;
  accounts: AccountSummary[];
}

function TransferForm({
  title,
  transferId,
  initialDraft,
  accounts,
}: TransferFormProps): ReactNode {
  const {control, submitForm, deleteWithUndo} = useTransferForm(
    transferId,
    initialDraft,
  );
  return (
    <FormScreen
      title={title}
      onSave={submitForm}
      onDelete={transferId ? () => deleteWithUndo(transferId) : undefined}>
      <TransferFields
        control={control}
        accounts={accounts}
        isNew={!transferId}
      />
    </FormScreen>
  );
}

export function TransferFormScreen({
  route,
}: StaticScreenProps<TransferFormParams>): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {transferId, accountId} = route.params ?? {};
  const query = useDatabaseQuery(
    ['transferForm', transferId, today],
    async database => ({
      transfer: transferId ? await getTransfer(database, transferId) : null,
      accounts: await listAccountSummaries(database, today),
    }),
  );
  const title = t(transferId ? 'transfers.edit' : 'transfers.title');

  return (
    <QueryScreen query={query} title={title}>
      {({accounts, transfer}) => (
        <TransferForm
          key={transfer?.id}
          title={title}
          transferId={transfer?.id}
          accounts={accounts}
          initialDraft={
            transfer
              ? {...transfer, amount: String(transfer.amount)}
              : buildNewTransferDraft(accounts, accountId, today)
          }
        />
      )}
    </QueryScreen>
  );
}
