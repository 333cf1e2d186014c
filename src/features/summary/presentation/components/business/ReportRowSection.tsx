import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Badge,
  Card,
  EmojiCircle,
  ListRow,
  SectionHeader,
  Text,
} from '@/components/ui';
import {toFilterPeriod} from '@/features/ledger/domain/filterPeriod';
import {getCategoryName} from '@/i18n/recordNames';
import {sumBy} from '@/utils/collections';
import {formatYen} from '@/utils/money';

import {
  getYearRange,
  type BusinessReportRow,
} from '../../../domain/businessReport';

interface ReportRowSectionProps {
  title: string;
  year: number;
  rows: readonly BusinessReportRow[];
}

export function ReportRowSection({
  title,
  year,
  rows,
}: ReportRowSectionProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  if (rows.length === 0) return null;

  function openEntries({category, percentage}: BusinessReportRow): void {
    navigate('Entries', {
      filter: {
        ...toFilterPeriod(getYearRange(year)),
        categoryId: category.id,
        purpose: percentage === null ? 'business' : 'living',
      },
    });
  }

  return (
    <>
      <SectionHeader
        title={title}
        trailing={formatYen(sumBy(rows, row => row.amount))}
      />
      <Card>
        {rows.map(row => (
          <ListRow
            key={`${row.category.id}-${row.percentage}`}
            title={getCategoryName(row.category, t)}
            subtitle={
              row.percentage !== null && (
                <Badge
                  color="business"
                  label={t('businessYear.shareBadge', {
                    percentage: row.percentage,
                  })}
                  className="max-w-full self-start"
                />
              )
            }
            leading={
              <EmojiCircle
                name={row.category.icon}
                color={row.category.color}
              />
            }
            trailing={<Text variant="bodyStrong">{formatYen(row.amount)}</Text>}
            onPress={() => openEntries(row)}
          />
        ))}
      </Card>
    </>
  );
}
