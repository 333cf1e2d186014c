import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, EmptyState, type TouchableProps} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import {useCurrentMonth, useMonthRange} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';

import {getDefaultDate} from '../../domain/calendar';

interface EmptyMonthProps {
  month: IsoMonth;
  /** Spread on the Add button. */
  quickAddProps: TouchableProps;
  onMonthChange(month: IsoMonth): void;
}

/** Its Add button replaces the floating one and dates the entry in `month`. */
export function EmptyMonth({
  month,
  quickAddProps,
  onMonthChange,
}: EmptyMonthProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMonth} = useDateFormatter();
  const currentMonth = useCurrentMonth();
  const date = getDefaultDate(useMonthRange(month), useToday());

  function renderButtons(
    secondLabel: string,
    onPressSecond: () => void,
  ): ReactNode {
    return (
      <View className="-mx-2 flex-row flex-wrap gap-2">
        <Button
          icon={Plus}
          label={t('ledger.add')}
          className="grow"
          onPress={() => navigate('EntryForm', {date})}
          {...quickAddProps}
        />
        <Button
          variant="tonal"
          label={secondLabel}
          className="grow"
          onPress={onPressSecond}
        />
      </View>
    );
  }

  return month === currentMonth ? (
    <EmptyState
      emoji="ledger"
      title={t('ledger.emptyTitle')}
      message={t('ledger.emptyMessage')}
      className="mt-3">
      {renderButtons(t('ledger.scanReceipt'), () =>
        navigate('Tabs', {screen: 'Receipt'}),
      )}
    </EmptyState>
  ) : (
    <EmptyState
      emoji="calendar"
      title={t('ledger.emptyMonthTitle', {month: formatMonth(month)})}
      message={t('ledger.emptyMonthMessage')}
      className="mt-3">
      {renderButtons(t('ledger.backToThisMonth'), () =>
        onMonthChange(currentMonth),
      )}
    </EmptyState>
  );
}
