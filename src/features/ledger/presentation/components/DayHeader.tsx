import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionHeader, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {DayTotals} from '../../domain/entryTotals';

export const DayHeader = memo(function DayHeader({
  date,
  spending,
  income,
}: DayTotals): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const dateText = useDateFormatter().formatDateWithWeekday(date);

  return (
    <SectionHeader
      title={
        date === today ? t('ledger.todayHeading', {date: dateText}) : dateText
      }
      trailing={
        <View className="max-w-[55%] flex-row flex-wrap justify-end gap-x-2.5">
          {income > 0 && (
            <Text variant="label" color="income">
              {formatSignedYen(income)}
            </Text>
          )}
          {(spending !== 0 || income === 0) && (
            <Text variant="label" color="muted">
              {formatYen(spending)}
            </Text>
          )}
        </View>
      }
    />
  );
});
