import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Emoji, SummaryCard} from '@/components/ui';

import type {AccountSummary} from '../../domain/account';
import {AdjustBalanceSheet} from './AdjustBalanceSheet';
import {BalanceHeadline} from './BalanceHeadline';

interface AccountOverviewProps {
  account: AccountSummary;
  canTransfer: boolean;
}

export function AccountOverview({
  account,
  canTransfer,
}: AccountOverviewProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <View className="gap-3">
      <SummaryCard className="flex-row flex-wrap-reverse items-center justify-between gap-2">
        <BalanceHeadline
          label={t('accounts.balance')}
          balance={account.balance}
          balanceToday={account.balanceToday}
        />
        <Emoji name={account.icon} size={48} />
      </SummaryCard>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('adjustments.adjustBalance')}
          icon={Scale}
          variant="tonal"
          className="grow"
          onPress={() => setIsAdjusting(true)}
        />
        {canTransfer && (
          <Button
            label={t('transfers.title')}
            icon={ArrowLeftRight}
            variant="tonal"
            className="grow"
            onPress={() => navigate('TransferForm', {accountId: account.id})}
          />
        )}
      </View>
      {isAdjusting && (
        <AdjustBalanceSheet
          account={account}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </View>
  );
}
