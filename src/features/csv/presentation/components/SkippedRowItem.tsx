import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, Text} from '@/components/ui';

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
  return (
    <View accessible className="gap-0.5 px-3.5 py-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong">
          {t('csvImport.rowNumber', {rowNumber: row.rowNumber})}
        </Text>
        {row.value ? (
          <Badge label={row.value} color="amber" className="shrink" />
        ) : null}
      </View>
      <Text variant="label" numberOfLines={2}>
        {row.excerpt.join(t('common.separator'))}
      </Text>
      {hasFileName && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle">
          {row.fileName}
        </Text>
      )}
    </View>
  );
}
