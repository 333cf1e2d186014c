import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LargeAmount, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

interface BalanceHeadlineProps {
  label: string;
  balance: number;
  balanceToday: number;
}

/** The main figure of a `SummaryCard`, with today's balance where future-dated moves change it. */
export function BalanceHeadline({
  label,
  balance,
  balanceToday,
}: BalanceHeadlineProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="shrink">
      <Text variant="label" color="on-inverse-muted">
        {label}
      </Text>
      <LargeAmount amount={balance} />
      {balanceToday !== balance && (
        <Text variant="labelStrong" color="on-inverse-primary">
          {t('accounts.balanceToday', {amount: formatYen(balanceToday)})}
        </Text>
      )}
    </View>
  );
}
