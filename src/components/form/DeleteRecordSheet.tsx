import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, QueryContent, Sheet} from '@/components/ui';
import {useShowToast} from '@/providers/OverlayProvider';
import type {Mutation} from '@/providers/useAppMutation';
import type {ReferenceCount} from '@/database/entryReferences';
import {formatInteger} from '@/utils/money';

import {DeletionContent, type DeletionProps} from './DeletionContent';

interface DeleteRecordSheetProps extends Omit<DeletionProps, 'onConfirm'> {
  name: string;
  referencesQuery: UseQueryResult<ReferenceCount[]>;
  /** `targetId` is null when nothing refers to the record. */
  onDelete: Mutation<[targetId: string | null], void>;
  onDeleted(): void;
  onClose(): void;
}

/** Confirms a deletion. A record in use first needs another record to take over its references. */
export function DeleteRecordSheet({
  name,
  referencesQuery,
  onDelete,
  onDeleted,
  onClose,
  ...props
}: DeleteRecordSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();

  async function deleteRecord(targetId: string | null): Promise<void> {
    const result = await onDelete(targetId);
    if (!result.isSuccess) return;
    onClose();
    onDeleted();
    showToast({message: t('recordEditor.deleted', {name})});
  }

  return (
    <Sheet title={t('recordEditor.deleteTitle', {name})} onClose={onClose}>
      <QueryContent query={referencesQuery}>
        {references => (
          <>
            {references.length > 0 && (
              <View className="flex-row flex-wrap gap-2">
                {references.map(({source, count}) => (
                  <Badge
                    key={source}
                    color="primary"
                    label={t(`recordEditor.references.${source}`, {
                      count,
                      formattedCount: formatInteger(count),
                    })}
                  />
                ))}
              </View>
            )}
            <DeletionContent
              isInUse={references.length > 0}
              onConfirm={deleteRecord}
              {...props}
            />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
