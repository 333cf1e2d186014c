import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LabeledValue, SummaryCard} from '@/components/ui';
import {sumBy} from '@/utils/collections';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {DayTotals} from '../../domain/entryTotals';

export function CalendarTotals({
  dayTotals,
}: {
  dayTotals: DayTotals[];
}): ReactNode {
  const {t} = useTranslation();
  const spending = sumBy(dayTotals, totals => totals.spending);
  const income = sumBy(dayTotals, totals => totals.income);

  return (
    <SummaryCard className="mb-3 flex-row flex-wrap justify-between gap-2">
      <LabeledValue
        isInverse
        label={t('ledger.spent')}
        value={formatYen(spending)}
      />
      <LabeledValue
        isInverse
        label={t('entryKinds.income')}
        value={formatSignedYen(income)}
        color="on-inverse-income"
      />
      <LabeledValue
        isInverse
        label={t('calendar.balance')}
        value={formatSignedYen(income - spending)}
      />
    </SummaryCard>
  );
}
