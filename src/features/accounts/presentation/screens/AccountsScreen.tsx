import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Entrance,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';

import type {AccountSummary} from '../../domain/account';
import {AccountRow} from '../components/AccountRow';
import {TotalBalanceCard} from '../components/TotalBalanceCard';
import {useAccountSummaries} from '../hooks/useAccountSummaries';

function AccountList({accounts}: {accounts: AccountSummary[]}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  if (accounts.length === 0) {
    return (
      <EmptyState
        emoji="purse"
        title={t('accounts.emptyTitle')}
        message={t('accounts.emptyMessage')}>
        <Button
          label={t('accounts.addFirst')}
          icon={Plus}
          onPress={() => navigate('AccountForm')}
        />
      </EmptyState>
    );
  }
  return (
    <Entrance>
      <TotalBalanceCard accounts={accounts} />
      <SectionHeader title={t('accounts.count', {count: accounts.length})} />
      <Card>
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
      </Card>
      {accounts.length > 1 && (
        <Button
          label={t('transfers.betweenAccounts')}
          icon={ArrowLeftRight}
          variant="tonal"
          className="mt-3.5"
          onPress={() => navigate('TransferForm')}
        />
      )}
    </Entrance>
  );
}

export function AccountsScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = useAccountSummaries();
  return (
    <Screen
      header={
        <ScreenHeader title={t('accounts.title')}>
          <IconButton
            icon={Plus}
            label={t('accounts.add')}
            onPress={() => navigate('AccountForm')}
          />
        </ScreenHeader>
      }>
      <QueryContent query={query}>
        {accounts => <AccountList accounts={accounts} />}
      </QueryContent>
    </Screen>
  );
}
