import type {StaticScreenProps} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
  YearSwitcher,
} from '@/components/ui';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getBusinessReport} from '../../data/businessReportRepository';
import {hasReportRows} from '../../domain/businessReport';
import {BusinessReportContent} from '../components/business/BusinessReportContent';
import {useExportBusinessReport} from '../hooks/useExportBusinessReport';

export function BusinessYearScreen({
  route,
}: StaticScreenProps<{year: number}>): ReactNode {
  const {t} = useTranslation();
  const [year, setYear] = useState(route.params.year);
  const exportReport = useExportBusinessReport();
  const query = useDatabaseQuery(['businessReport', year], database =>
    getBusinessReport(database, year),
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('businessYear.title')}>
          {query.isSuccess && hasReportRows(query.data) && (
            <IconButton
              icon={Share}
              label={t('businessYear.export')}
              onPress={() => exportReport(query.data)}
            />
          )}
        </ScreenHeader>
      }>
      <View className="mb-2">
        <YearSwitcher year={year} onChange={setYear} />
      </View>
      <QueryContent query={query}>
        {report => <BusinessReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}
