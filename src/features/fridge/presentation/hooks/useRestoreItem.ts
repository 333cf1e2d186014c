import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {restoreFridgeItem} from '../../data/fridgeHistoryRepository';
import {updateFridgeItem} from '../../data/fridgeRepository';
import type {ClosedFridgeItem} from '../../domain/fridgeItem';

export function useRestoreItem(): (item: ClosedFridgeItem) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const restoreItem = useDatabaseMutation(restoreFridgeItem);
  const updateItem = useDatabaseMutation(updateFridgeItem);

  return async item => {
    const result = await restoreItem(item.id);
    if (!result.isSuccess) return;
    showToast({
      message: t('fridge.history.restored', {name: item.name}),
      onUndo: () => updateItem(item.id, item),
    });
  };
}
