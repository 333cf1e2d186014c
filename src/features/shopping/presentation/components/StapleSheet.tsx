import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  createStaple,
  deleteStaple,
  insertStaple,
  updateStaple,
} from '../../data/stapleRepository';
import type {ShoppingInput, Staple} from '../../domain/shoppingItem';
import {ItemFormSheet} from './ItemFormSheet';

interface StapleSheetProps {
  /** Null adds a staple. */
  staple: Staple | null;
  staples: Staple[];
  onClose(): void;
}

export function StapleSheet({
  staple,
  staples,
  onClose,
}: StapleSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const createRecord = useDatabaseMutation(createStaple);
  const updateRecord = useDatabaseMutation(updateStaple);
  const deleteRecord = useDatabaseMutation(deleteStaple);
  const restoreRecord = useDatabaseMutation(insertStaple);

  async function saveStaple(input: ShoppingInput): Promise<void> {
    const result = await (staple
      ? updateRecord(staple.id, input)
      : createRecord(input));
    if (result.isSuccess) onClose();
  }

  async function removeStaple(record: Staple): Promise<void> {
    const result = await deleteRecord(record.id);
    if (!result.isSuccess) return;
    onClose();
    showToast({
      message: t('shopping.deleted', {name: record.name}),
      onUndo: () => restoreRecord(record),
    });
  }

  return (
    <ItemFormSheet
      title={t(staple ? 'staples.editTitle' : 'staples.addTitle')}
      quantityLabel={t('staples.defaultQuantity')}
      defaultValues={{
        name: staple?.name ?? '',
        quantity: staple?.defaultQuantity ?? '',
      }}
      otherItems={staples.filter(({id}) => id !== staple?.id)}
      onSave={saveStaple}
      onDelete={staple ? () => removeStaple(staple) : undefined}
      onClose={onClose}
    />
  );
}
