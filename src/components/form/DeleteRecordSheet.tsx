import type {UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, QueryContent, Sheet} from '@/components/ui';
import type {ReferenceCount} from '@/database/entryReferences';
import {useShowToast} from '@/providers/OverlayProvider';
import type {Mutation} from '@/providers/useAppMutation';
import {formatInteger} from '@/utils/money';

import {DeletionContent, type DeletionProps} from './DeletionContent';

interface DeleteRecordSheetProps extends Omit<
  DeletionProps,
  'isDeleting' | 'onConfirm'
> {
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
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRecord(targetId: string | null): Promise<void> {
    setIsDeleting(true);
    const result = await onDelete(targetId);
    setIsDeleting(false);
    if (!result.isSuccess) return;
    onClose();
    onDeleted();
    showToast({message: t('recordEditor.deleted', {name})});
  }

  return (
    <Sheet
      title={t('recordEditor.deleteTitle', {name})}
      isBusy={isDeleting}
      onClose={onClose}>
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
              isDeleting={isDeleting}
              onConfirm={deleteRecord}
              {...props}
            />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
