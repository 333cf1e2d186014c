import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  IconButton,
  MonthSwitcher,
  QueryContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '@/components/ui';
import type {Purpose} from '@/database/enums';
import type {IsoMonth} from '@/utils/dates';

import {SummaryContent} from '../components/month/SummaryContent';
import {useMonthSummary} from '../hooks/useMonthSummary';

export function SummaryScreen({
  route,
}: StaticScreenProps<{month: IsoMonth}>): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [month, setMonth] = useState(route.params.month);
  const [purpose, setPurpose] = useState<Purpose>();
  const query = useMonthSummary(month, purpose);

  function openBusinessYear(): void {
    navigate('BusinessYear', {year: Number(month.slice(0, 4))});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            <MonthSwitcher
              month={month}
              className="justify-center"
              onChange={setMonth}
            />
          }>
          <IconButton
            icon={Briefcase}
            label={t('businessYear.title')}
            onPress={openBusinessYear}
          />
        </ScreenHeader>
      }>
      <SegmentedControl<Purpose | undefined>
        label={t('fields.purpose')}
        options={[
          {value: undefined, label: t('common.all')},
          {value: 'living', label: t('purposes.living')},
          {value: 'business', label: t('purposes.business')},
        ]}
        value={purpose}
        className="mb-3"
        onChange={setPurpose}
      />
      <QueryContent query={query}>
        {summary => (
          <SummaryContent
            summary={summary}
            onOpenBusinessYear={openBusinessYear}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
