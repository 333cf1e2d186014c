import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDateFormatter} from '@/i18n/useDateFormatter';
import {shiftMonth, type IsoMonth} from '@/utils/dates';

import {Button} from './Button';
import {Sheet} from './Sheet';
import {YearSwitcher} from './Stepper';

interface MonthPickerSheetProps {
  value: IsoMonth;
  /** The month that the "This month" button selects. */
  currentMonth: IsoMonth;
  onChange(month: IsoMonth): void;
  onClose(): void;
}

export function MonthPickerSheet({
  value,
  currentMonth,
  onChange,
  onClose,
}: MonthPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth, formatShortMonth} = useDateFormatter();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from({length: 12}, (_, index) =>
    shiftMonth(`${year}-01`, index),
  );

  function selectMonth(month: IsoMonth): void {
    onChange(month);
    onClose();
  }

  return (
    <Sheet title={t('monthSwitcher.title')} onClose={onClose}>
      <YearSwitcher year={year} onChange={setYear} />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {months.map(month => (
          <Button
            key={month}
            role="radio"
            aria-checked={month === value}
            aria-label={formatMonth(month)}
            label={formatShortMonth(month)}
            variant={month === value ? 'primary' : 'outline'}
            className="grow basis-1/4"
            onPress={() => selectMonth(month)}
          />
        ))}
      </View>
      <Button
        label={t('monthSwitcher.currentMonth')}
        variant="tonal"
        onPress={() => selectMonth(currentMonth)}
      />
    </Sheet>
  );
}
