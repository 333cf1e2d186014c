import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '@/components/ui';
import type {Purpose} from '@/database/enums';
import {getDefaultDate} from '@/features/ledger/domain/calendar';
import {useToday} from '@/providers/TodayProvider';
import type {DateRange} from '@/utils/dates';

interface NoSpendingStateProps {
  range: DateRange;
  purpose: Purpose | undefined;
}

export function NoSpendingState({
  range,
  purpose,
}: NoSpendingStateProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const date = getDefaultDate(range, useToday());

  return (
    <EmptyState
      emoji="barChart"
      title={t(`summary.emptyTitle.${purpose ?? 'all'}`)}
      message={t('summary.emptyMessage')}>
      <Button
        icon={Plus}
        label={t('summary.addEntry')}
        onPress={() => navigate('EntryForm', {date, purpose})}
      />
    </EmptyState>
  );
}
