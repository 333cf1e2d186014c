import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '@/components/ui';

import {hasConditions, type EntryFilter} from '../../domain/entryFilter';

interface NoResultsProps {
  filter: EntryFilter;
  onClearConditions(): void;
  onRestartSearch(): void;
}

export function NoResults({
  filter,
  onClearConditions,
  onRestartSearch,
}: NoResultsProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasSearchText = Boolean(filter.searchText);

  if (!hasSearchText && !hasConditions(filter)) {
    return (
      <EmptyState
        emoji="ledger"
        title={t('ledger.emptyTitle')}
        message={t('entryFilter.noEntriesMessage')}>
        <Button
          icon={Plus}
          label={t('ledger.add')}
          onPress={() => navigate('EntryForm')}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      emoji="magnifier"
      title={t('entryFilter.noResultsTitle')}
      message={t('entryFilter.noResultsMessage')}>
      {hasConditions(filter) && (
        <Button
          variant="tonal"
          label={t('entryFilter.clearFilters')}
          onPress={onClearConditions}
        />
      )}
      {hasSearchText && (
        <Button
          variant="tonal"
          label={t('entryFilter.newSearch')}
          onPress={onRestartSearch}
        />
      )}
    </EmptyState>
  );
}
