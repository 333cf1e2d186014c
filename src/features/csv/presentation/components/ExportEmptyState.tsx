import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '@/components/ui';

interface ExportEmptyStateProps {
  isFiltered: boolean;
  onSelectAll(): void;
}

export function ExportEmptyState({
  isFiltered,
  onSelectAll,
}: ExportEmptyStateProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        emoji="calendar"
        title={t('csvExport.noResultsTitle')}
        message={t('csvExport.noResultsMessage')}>
        <Button
          variant="tonal"
          label={t('csvExport.selectAll')}
          onPress={onSelectAll}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      emoji="ledger"
      title={t('csvExport.emptyTitle')}
      message={t('csvExport.emptyMessage')}>
      <Button
        icon={Plus}
        label={t('csvExport.addEntry')}
        onPress={() => navigate('EntryForm')}
      />
    </EmptyState>
  );
}
