import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SummaryCard, SummaryTile} from '@/components/ui';
import {formatYen} from '@/utils/money';

import {getBalanceTotals, type AccountSummary} from '../../domain/account';
import {BalanceHeadline} from './BalanceHeadline';

interface TotalBalanceCardProps {
  accounts: AccountSummary[];
}

export function TotalBalanceCard({accounts}: TotalBalanceCardProps): ReactNode {
  const {t} = useTranslation();
  const {balance, balanceToday, assets, liabilities} =
    getBalanceTotals(accounts);
  return (
    <SummaryCard>
      <BalanceHeadline
        label={t('accounts.totalBalance')}
        balance={balance}
        balanceToday={balanceToday}
      />
      <View className="mt-3 flex-row flex-wrap gap-2">
        <SummaryTile label={t('accounts.assets')} value={formatYen(assets)} />
        <SummaryTile
          label={t('accounts.liabilities')}
          value={formatYen(liabilities)}
        />
      </View>
    </SummaryCard>
  );
}
