import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Chip,
  ChipRow,
  ExportButtons,
  ProgressOverlay,
  QueryContent,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import type {EntryFilter} from '@/features/ledger/domain/entryFilter';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getExportSummary} from '../../data/exportRepository';
import {ExportEmptyState} from '../components/ExportEmptyState';
import {ExportPreview} from '../components/ExportPreview';
import {useCsvExport} from '../hooks/useCsvExport';
import {useExportScopes} from '../hooks/useExportScopes';

export function CsvExportScreen({
  route,
}: StaticScreenProps<{filter?: EntryFilter} | undefined>): ReactNode {
  const {t, i18n} = useTranslation();
  const {scopes, selectedScope, filter, selectScope, getScopeLabel} =
    useExportScopes(route.params?.filter);
  const {progress, saveCsv, shareCsv} = useCsvExport(filter);
  const summaryQuery = useDatabaseQuery(
    ['csvExportSummary', filter, i18n.language],
    database => getExportSummary(database, filter, t),
  );

  return (
    <ProgressOverlay progress={progress}>
      <Screen
        header={<ScreenHeader title={t('csvExport.title')} />}
        footer={
          summaryQuery.data && (
            <ExportButtons onShare={shareCsv} onSave={saveCsv} />
          )
        }>
        <View className="pb-3">
          <ChipRow>
            {scopes.map(scope => (
              <Chip
                key={scope}
                label={getScopeLabel(scope)}
                isSelected={scope === selectedScope}
                onPress={() => selectScope(scope)}
              />
            ))}
          </ChipRow>
        </View>
        <QueryContent query={summaryQuery}>
          {summary =>
            summary ? (
              <ExportPreview summary={summary} />
            ) : (
              <ExportEmptyState
                isFiltered={selectedScope !== 'allDates'}
                onSelectAll={() => selectScope('allDates')}
              />
            )
          }
        </QueryContent>
      </Screen>
    </ProgressOverlay>
  );
}
