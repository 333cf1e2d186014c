import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable, type TextColor} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import {formatYen} from '@/utils/money';

import {formatCompactAmount} from '../../domain/calendar';
import type {DayTotals} from '../../domain/entryTotals';

function DayAmount({text, color}: {text: string; color: TextColor}): ReactNode {
  return (
    <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}

interface CalendarDayProps extends DayTotals {
  dayNumber: string;
  dayNumberColor: TextColor;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDay({
  date,
  spending,
  income,
  dayNumber,
  dayNumberColor,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const {t, i18n} = useTranslation();
  const {formatDateWithWeekday} = useDateFormatter();
  const isToday = date === useToday();
  const borderClass =
    isToday || isSelected ? 'border-primary' : 'border-surface';

  const labelParts = [formatDateWithWeekday(date)];
  if (spending !== 0)
    labelParts.push(`${t('ledger.spent')} ${formatYen(spending)}`);
  if (income > 0)
    labelParts.push(`${t('entryKinds.income')} ${formatYen(income)}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      className={`min-h-[52px] flex-1 items-center rounded-[10px] pt-0.5 ${isSelected ? 'bg-primary-container' : 'bg-surface'}`}
      onPress={onPress}>
      <View
        className={`min-w-[22px] items-center rounded-full border px-0.5 ${borderClass} ${isSelected ? 'bg-primary' : 'bg-surface'}`}>
        <Text
          variant="label"
          color={isSelected ? 'on-primary' : dayNumberColor}>
          {dayNumber}
        </Text>
      </View>
      {spending !== 0 && (
        <DayAmount
          color="text"
          text={formatCompactAmount(spending, i18n.language)}
        />
      )}
      {income > 0 && (
        <DayAmount
          color="income"
          text={`+${formatCompactAmount(income, i18n.language)}`}
        />
      )}
    </Touchable>
  );
}
