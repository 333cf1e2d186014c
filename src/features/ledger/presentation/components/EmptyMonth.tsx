import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import type {IsoMonth} from '@/utils/dates';

export function EmptyCurrentMonth({
  addButton,
}: {
  addButton: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <EmptyState
      emoji="ledger"
      title={t('ledger.emptyTitle')}
      message={t('ledger.emptyMessage')}
      className="mt-3">
      {addButton}
      <Button
        variant="plain"
        label={t('ledger.scanReceipt')}
        onPress={() => navigate('Tabs', {screen: 'Receipt'})}
      />
    </EmptyState>
  );
}

interface EmptyOtherMonthProps {
  month: IsoMonth;
  onShowCurrentMonth(): void;
}

export function EmptyOtherMonth({
  month,
  onShowCurrentMonth,
}: EmptyOtherMonthProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth} = useDateFormatter();
  return (
    <EmptyState
      emoji="calendar"
      title={t('ledger.emptyMonthTitle', {month: formatMonth(month)})}
      message={t('ledger.emptyMonthMessage')}
      className="mt-3">
      <Button
        variant="tonal"
        label={t('ledger.backToThisMonth')}
        onPress={onShowCurrentMonth}
      />
    </EmptyState>
  );
}
