import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, ListRow, SectionHeader, Text} from '@/components/ui';

import {CSV_SOURCES} from '../../domain/ledgerCsv';
import {SourceIcon} from './SourceIcon';

export function ImportSources(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('csvImport.sourcesTitle')} />
      <Card className="py-1">
        {CSV_SOURCES.map(source => (
          <ListRow
            key={source}
            title={t(`csvImport.sources.${source}`)}
            subtitle={t(`csvImport.sourceHints.${source}`)}
            leading={<SourceIcon source={source} />}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted" className="px-1 pt-2">
        {t('csvImport.explanation')}
      </Text>
    </>
  );
}
