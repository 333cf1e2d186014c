import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DeleteRecordSheet} from '@/components/form';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {
  countAccountReferences,
  deleteAccount,
} from '../../data/accountDeletionRepository';
import type {Account} from '../../domain/account';
import {toAccountOption} from '../toAccountOption';

interface DeleteAccountSheetProps {
  account: Account;
  accounts: Account[];
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAccountSheet({
  account,
  accounts,
  onDeleted,
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runDelete = useDatabaseMutation(deleteAccount);
  const referencesQuery = useDatabaseQuery(
    ['accountReferences', account.id],
    database => countAccountReferences(database, account.id),
  );

  function openNewAccountForm(): void {
    onClose();
    // `navigate` would reuse the form that is already open.
    navigation.dispatch(StackActions.push('AccountForm'));
  }

  return (
    <DeleteRecordSheet
      name={account.name}
      referencesQuery={referencesQuery}
      targets={accounts
        .filter(other => other.id !== account.id)
        .map(toAccountOption)}
      canDeleteLast
      messages={{
        unused: t('accounts.deleteUnused'),
        inUse: t('accounts.deleteInUse'),
        blocked: t('accounts.deleteBlocked'),
      }}
      blockedAction={{label: t('accounts.add'), onPress: openNewAccountForm}}
      onDelete={targetId => runDelete(account.id, targetId)}
      onDeleted={onDeleted}
      onClose={onClose}
    />
  );
}
