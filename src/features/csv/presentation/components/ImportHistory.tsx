import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Card,
  Chip,
  ListRow,
  QueryContent,
  SectionHeader,
} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {toIsoDate} from '@/utils/dates';

import {listImportBatches} from '../../data/importBatchRepository';
import type {ImportBatch} from '../../domain/importPlan';

interface ImportHistoryProps {
  onUndo(batch: ImportBatch): Promise<void>;
}

function BatchRow({
  batch,
  onUndo,
}: ImportHistoryProps & {batch: ImportBatch}): ReactNode {
  const {t} = useTranslation();
  const {formatRange, formatRelativeDate} = useDateFormatter();
  const title = [
    formatRelativeDate(toIsoDate(new Date(batch.importedAt))),
    t('csv.entryCount', {count: batch.entryCount}),
  ].join(t('common.separator'));
  return (
    <ListRow
      title={title}
      subtitle={formatRange(batch)}
      trailing={
        <Chip
          label={t('common.undo')}
          aria-label={t('csvImport.undoLabel', {title})}
          onPress={() => onUndo(batch)}
        />
      }
    />
  );
}

export function ImportHistory({onUndo}: ImportHistoryProps): ReactNode {
  const {t} = useTranslation();
  const batchesQuery = useDatabaseQuery(['importBatches'], listImportBatches);
  if (batchesQuery.isPending || batchesQuery.data?.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('csvImport.historyTitle')} />
      <QueryContent query={batchesQuery}>
        {batches => (
          <Card>
            {batches.map(batch => (
              <BatchRow key={batch.id} batch={batch} onUndo={onUndo} />
            ))}
          </Card>
        )}
      </QueryContent>
    </>
  );
}
