import type {StaticScreenProps} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '@/components/form';
import {Screen, ScreenHeader} from '@/components/ui';
import {useDebouncedValue} from '@/utils/useDebouncedValue';

import {hasConditions, type EntryFilter} from '../../domain/entryFilter';
import {EntryList} from '../components/EntryList';
import {FilterButton} from '../components/FilterButton';
import {FilterChips} from '../components/FilterChips';
import {FilterTotalsCard} from '../components/FilterTotalsCard';
import {NoResults} from '../components/NoResults';
import {useEntryList} from '../hooks/useEntryList';

const SEARCH_DEBOUNCE_MS = 150;

type EntriesScreenProps = StaticScreenProps<{
  filter: Omit<EntryFilter, 'searchText'>;
  shouldFocusSearch?: boolean;
}>;

/** The results of a search or a filter. `route.params.filter` is only the initial filter. */
export function EntriesScreen({
  route: {params},
}: EntriesScreenProps): ReactNode {
  const {t} = useTranslation();
  const [conditions, setConditions] = useState(params.filter);
  const [typedText, setTypedText] = useState<string>();
  const [restartCount, setRestartCount] = useState(0);
  const searchText = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);
  const filter = useMemo(
    () => ({...conditions, searchText}),
    [conditions, searchText],
  );
  const query = useEntryList(filter);

  // The field is uncontrolled, so a remount clears and focuses it.
  function restartSearch(): void {
    setTypedText(undefined);
    setRestartCount(restartCount + 1);
  }

  const searchField = (
    <SearchField
      key={restartCount}
      placeholder={t('entryFilter.searchPlaceholder')}
      autoFocus={params.shouldFocusSearch || restartCount > 0}
      onChangeText={setTypedText}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={searchField}>
          <FilterButton filter={filter} onApply={setConditions} />
        </ScreenHeader>
      }>
      <EntryList
        query={query}
        scrollResetKey={filter}
        header={
          <>
            {hasConditions(filter) && (
              <FilterChips filter={filter} onChange={setConditions} />
            )}
            <FilterTotalsCard filter={filter} />
          </>
        }
        emptyState={
          <NoResults
            filter={filter}
            onClearConditions={() => setConditions({})}
            onRestartSearch={restartSearch}
          />
        }
      />
    </Screen>
  );
}
