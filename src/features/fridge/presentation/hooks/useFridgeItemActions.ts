import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  closeFridgeItem,
  undoCloseFridgeItem,
} from '../../data/fridgeHistoryRepository';
import {
  createFridgeItems,
  deleteFridgeItems,
  updateFridgeItem,
} from '../../data/fridgeRepository';
import type {ClosedStatus, FridgeItem} from '../../domain/fridgeItem';
import {formatMeasure} from '../../domain/quantity';
import type {ItemStorage} from '../../domain/storage';

export interface FridgeItemActions {
  /** Without `quantity`, closes the whole item. */
  closeItem(
    item: FridgeItem,
    status: ClosedStatus,
    quantity?: number,
  ): Promise<void>;
  moveItem(item: FridgeItem, storage: ItemStorage): Promise<void>;
  deleteItem(item: FridgeItem): Promise<void>;
}

/** Each action that succeeds calls `onSuccess` and shows a toast with Undo. */
export function useFridgeItemActions(onSuccess: () => void): FridgeItemActions {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const recordClose = useDatabaseMutation(closeFridgeItem);
  const undoClose = useDatabaseMutation(undoCloseFridgeItem);
  const createItems = useDatabaseMutation(createFridgeItems);
  const updateItem = useDatabaseMutation(updateFridgeItem);
  const deleteItems = useDatabaseMutation(deleteFridgeItems);

  function reportSuccess(message: string, onUndo: () => unknown): void {
    onSuccess();
    showToast({message, onUndo});
  }

  return {
    closeItem: async (item, status, quantity = item.quantity) => {
      const result = await recordClose(item.id, {
        status,
        closedOn: today,
        quantity,
      });
      if (!result.isSuccess) return;
      const {name, unit} = item;
      const message =
        result.value.partId === null
          ? t(`fridge.closed.${status}`, {name})
          : t(`fridge.part.closed.${status}`, {
              name,
              quantity: formatMeasure({quantity, unit}),
            });
      reportSuccess(message, () => undoClose(result.value));
    },

    moveItem: async (item, storage) => {
      const result = await updateItem(item.id, storage);
      if (!result.isSuccess) return;
      const messageKey =
        storage.location === 'freezer'
          ? 'fridge.item.frozen'
          : 'fridge.item.thawed';
      reportSuccess(t(messageKey, {name: item.name}), () =>
        updateItem(item.id, item),
      );
    },

    deleteItem: async item => {
      const result = await deleteItems([item.id]);
      if (!result.isSuccess) return;
      reportSuccess(t('fridge.deleted', {name: item.name}), () =>
        createItems([item]),
      );
    },
  };
}
