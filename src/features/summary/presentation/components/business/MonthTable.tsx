import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatYen} from '@/utils/money';

import type {BusinessReport} from '../../../domain/businessReport';

/** `−¥9,999,999` is the longest text that fits a column at the caption size. */
const MAX_CAPTION_LENGTH = 11;

const ROW_CLASSES = 'min-h-9 flex-row items-center gap-1 px-3.5';
const FIT_PROPS = {numberOfLines: 1, adjustsFontSizeToFit: true};

interface TableRowProps {
  label: string;
  totals: {income: number; spending: number};
  isTotal?: boolean;
}

function TableRow({
  label,
  totals: {income, spending},
  isTotal = false,
}: TableRowProps): ReactNode {
  const {t} = useTranslation();
  const cells = {
    income: formatYen(income),
    expenses: formatYen(spending),
    profit: formatYen(income - spending),
  };
  const color = income === 0 && spending === 0 ? 'muted' : 'text';
  const variant = isTotal ? 'captionStrong' : 'caption';

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('businessYear.rowLabel', {label, ...cells})}
      className={`border-t border-border ${ROW_CLASSES} ${isTotal ? 'bg-neutral-fill' : ''}`}>
      <Text
        variant="captionStrong"
        color={color}
        className="w-9"
        {...FIT_PROPS}>
        {label}
      </Text>
      {Object.entries(cells).map(([column, text]) => (
        <Text
          key={column}
          variant={text.length > MAX_CAPTION_LENGTH ? 'micro' : variant}
          color={color}
          className="flex-1 text-right"
          {...FIT_PROPS}>
          {text}
        </Text>
      ))}
    </View>
  );
}

interface MonthTableProps {
  report: BusinessReport;
}

export function MonthTable({report}: MonthTableProps): ReactNode {
  const {t} = useTranslation();
  const {formatShortMonth} = useDateFormatter();
  const columnTitles = [
    t('businessYear.income'),
    t('businessYear.expenses'),
    t('businessYear.profit'),
  ];

  return (
    <Card role="list">
      <View aria-hidden className={ROW_CLASSES}>
        <View className="w-9" />
        {columnTitles.map(title => (
          <Text
            key={title}
            variant="captionStrong"
            color="muted"
            className="flex-1 text-right"
            {...FIT_PROPS}>
            {title}
          </Text>
        ))}
      </View>
      {report.months.map(totals => (
        <TableRow
          key={totals.month}
          label={formatShortMonth(totals.month)}
          totals={totals}
        />
      ))}
      <TableRow isTotal label={t('businessYear.total')} totals={report} />
    </Card>
  );
}
