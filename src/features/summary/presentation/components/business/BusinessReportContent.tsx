import {useNavigation} from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  SectionHeader,
  Text,
} from '@/components/ui';
import {getDefaultDate} from '@/features/ledger/domain/calendar';
import {useToday} from '@/providers/TodayProvider';

import {
  getYearRange,
  hasReportRows,
  type BusinessReport,
} from '../../../domain/businessReport';
import {MonthTable} from './MonthTable';
import {ProfitCard} from './ProfitCard';
import {ReportRowSection} from './ReportRowSection';

interface BusinessReportContentProps {
  report: BusinessReport;
}

export function BusinessReportContent({
  report,
}: BusinessReportContentProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {year} = report;
  const date = getDefaultDate(getYearRange(year), useToday());

  const sharesLink = (
    <Card className="mt-3">
      <ListRow
        title={t('businessShares.title')}
        subtitle={t('businessYear.sharesHint')}
        leading={<IconTile icon={Percent} />}
        hasChevron
        onPress={() => navigate('BusinessShares', {year})}
      />
    </Card>
  );

  if (!hasReportRows(report)) {
    return (
      <>
        <EmptyState
          emoji="briefcase"
          title={t('businessYear.emptyTitle')}
          message={t('businessYear.emptyMessage')}>
          <Button
            icon={Plus}
            label={t('summary.addEntry')}
            onPress={() => navigate('EntryForm', {date, purpose: 'business'})}
          />
        </EmptyState>
        {sharesLink}
      </>
    );
  }

  return (
    <>
      <ProfitCard report={report} />
      <ReportRowSection
        title={t('businessYear.income')}
        year={year}
        rows={report.incomeRows}
      />
      <ReportRowSection
        title={t('businessYear.expenses')}
        year={year}
        rows={report.expenseRows}
      />
      {sharesLink}
      <SectionHeader title={t('businessYear.byMonth')} />
      <MonthTable report={report} />
      <Text variant="caption" color="muted" className="px-1 pt-2">
        {t('businessYear.disclaimer')}
      </Text>
    </>
  );
}
