import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, ListRow, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

import type {SkippedFileRow} from '../../domain/importPlan';

interface SkippedRowItemProps {
  row: SkippedFileRow;
  hasFileName: boolean;
}

export function SkippedRowItem({
  row,
  hasFileName,
}: SkippedRowItemProps): ReactNode {
  const {t} = useTranslation();
  const {rowNumber, dateText, description, amount, value = '', fileName} = row;
  const details = [
    t('csvImport.rowNumber', {rowNumber}),
    dateText === value ? '' : dateText,
  ];

  return (
    <ListRow
      title={description || t('csvImport.blankName')}
      subtitle={
        <>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {details.filter(Boolean).join(t('common.separator'))}
          </Text>
          {hasFileName && (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              ellipsizeMode="middle">
              {fileName}
            </Text>
          )}
          {value !== '' && (
            <Badge
              label={value}
              color="amber"
              className="mt-1 max-w-full self-start"
            />
          )}
        </>
      }
      trailing={
        amount !== null && (
          <Text variant="bodyStrong" color="muted">
            {formatYen(amount)}
          </Text>
        )
      }
    />
  );
}
