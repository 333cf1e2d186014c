import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SummaryCard, Text, type TextColor} from '@/components/ui';
import {sumBy} from '@/utils/collections';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {DayTotals} from '../../domain/entryTotals';

interface LabeledAmountProps {
  label: string;
  text: string;
  color?: TextColor;
}

function LabeledAmount({
  label,
  text,
  color = 'on-inverse',
}: LabeledAmountProps): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" color="on-inverse-muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {text}
      </Text>
    </View>
  );
}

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
      <LabeledAmount label={t('ledger.spent')} text={formatYen(spending)} />
      <LabeledAmount
        label={t('entryKinds.income')}
        text={formatSignedYen(income)}
        color="on-inverse-income"
      />
      <LabeledAmount
        label={t('calendar.balance')}
        text={formatSignedYen(income - spending)}
      />
    </SummaryCard>
  );
}
