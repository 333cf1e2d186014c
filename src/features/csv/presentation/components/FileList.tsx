import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, ListRow} from '@/components/ui';

import type {ParsedFile} from '../../domain/importPlan';
import {SourceIcon} from './SourceIcon';

interface FileListProps {
  files: ParsedFile[];
}

export function FileList({files}: FileListProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="mt-3 py-1">
      {files.map(({fileName, source, entries, skippedRows}, index) => (
        <ListRow
          key={index}
          title={fileName}
          subtitle={[
            t(`csvImport.sources.${source}`),
            t('csvImport.rowCount', {
              count: entries.length + skippedRows.length,
            }),
          ].join(t('common.separator'))}
          leading={<SourceIcon source={source} />}
        />
      ))}
    </Card>
  );
}
