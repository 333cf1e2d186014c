import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useCurrentMonth, useMonthRange} from '@/providers/useLedgerMonth';
import {shiftMonth, type IsoMonth} from '@/utils/dates';

import {MonthPickerSheet} from './MonthPickerSheet';
import {Stepper} from './Stepper';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface MonthSwitcherProps {
  month: IsoMonth;
  onChange(month: IsoMonth): void;
  className?: string;
}

/** The title of a monthly screen. It shows the date range when months do not start on the 1st. */
export function MonthSwitcher({
  month,
  onChange,
  className,
}: MonthSwitcherProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth, formatMonthRange} = useDateFormatter();
  const currentMonth = useCurrentMonth();
  const range = useMonthRange(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Stepper
      previousLabel={t('monthSwitcher.previousMonth')}
      nextLabel={t('monthSwitcher.nextMonth')}
      className={className}
      onStep={step => onChange(shiftMonth(month, step))}>
      <Touchable
        className="min-h-11 shrink justify-center"
        onPress={() => setIsPickerOpen(true)}>
        <Text variant="heading" numberOfLines={1} className="text-center">
          {formatMonth(month)}
        </Text>
        {range.start !== `${month}-01` && (
          <Text variant="caption" color="muted" className="-mt-0.5 text-center">
            {formatMonthRange(range)}
          </Text>
        )}
      </Touchable>
      {isPickerOpen && (
        <MonthPickerSheet
          value={month}
          currentMonth={currentMonth}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Stepper>
  );
}
