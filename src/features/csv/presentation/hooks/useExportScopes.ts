import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {EntryFilter} from '@/features/ledger/domain/entryFilter';
import {
  getNamedPeriods,
  PERIOD_NAMES,
} from '@/features/ledger/domain/filterPeriod';
import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';

type Scope = 'currentFilter' | (typeof PERIOD_NAMES)[number];

interface ExportScopes {
  scopes: readonly Scope[];
  selectedScope: Scope;
  filter: EntryFilter;
  selectScope(scope: Scope): void;
  getScopeLabel(scope: Scope): string;
}

/** `currentFilter` is the filter of the list from which the user came. */
export function useExportScopes(
  currentFilter: EntryFilter | undefined,
): ExportScopes {
  const {t} = useTranslation();
  const periods = getNamedPeriods(useToday(), useSetting('monthStartDay'));
  const [selectedScope, selectScope] = useState<Scope>(
    currentFilter ? 'currentFilter' : 'allDates',
  );
  const filtersByScope = {...periods, currentFilter: currentFilter ?? {}};

  function getScopeLabel(scope: Scope): string {
    if (scope === 'currentFilter') return t('csvExport.currentFilter');
    if (scope === 'allDates') return t('csvExport.allEntries');
    return t(`entryFilter.periods.${scope}`);
  }

  return {
    scopes: currentFilter ? ['currentFilter', ...PERIOD_NAMES] : PERIOD_NAMES,
    selectedScope,
    filter: filtersByScope[selectedScope],
    selectScope,
    getScopeLabel,
  };
}
