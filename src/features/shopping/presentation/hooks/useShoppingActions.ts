import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {
  addShoppingItem,
  deleteShoppingItems,
  insertShoppingItems,
  setShoppingItemChecked,
} from '../../data/shoppingRepository';
import {createStaple, deleteStaple} from '../../data/stapleRepository';
import {
  findByName,
  type ShoppingInput,
  type ShoppingItem,
} from '../../domain/shoppingItem';

export interface ShoppingActions {
  /** Resolves to whether the item is now on the list. */
  addItem(input: ShoppingInput): Promise<boolean>;
  toggleItem(item: ShoppingItem): Promise<unknown>;
  deleteItem(item: ShoppingItem): Promise<void>;
  markStaple(item: ShoppingItem): Promise<void>;
}

export function useShoppingActions({
  items,
  staples,
}: ShoppingOverview): ShoppingActions {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const addListItem = useDatabaseMutation(addShoppingItem);
  const setChecked = useDatabaseMutation(setShoppingItemChecked);
  const deleteItems = useDatabaseMutation(deleteShoppingItems);
  const insertItems = useDatabaseMutation(insertShoppingItems);
  const addStaple = useDatabaseMutation(createStaple);
  const removeStaple = useDatabaseMutation(deleteStaple);

  return {
    addItem: async input => {
      const listedItem = findByName(items, input.name);
      if (
        listedItem &&
        !listedItem.checked &&
        ['', listedItem.quantity].includes(input.quantity)
      ) {
        showToast({
          message: t('shopping.alreadyListed', {name: listedItem.name}),
        });
        return true;
      }
      return (await addListItem(input)).isSuccess;
    },

    toggleItem: item => setChecked(item.id, !item.checked),

    deleteItem: async item => {
      const result = await deleteItems([item.id]);
      if (!result.isSuccess) return;
      showToast({
        message: t('shopping.deleted', {name: item.name}),
        onUndo: () => insertItems([item]),
      });
    },

    markStaple: async item => {
      const {name} = item;
      if (findByName(staples, name))
        return showToast({message: t('staples.alreadyMarked', {name})});
      const result = await addStaple(item);
      if (!result.isSuccess) return;
      showToast({
        message: t('staples.marked', {name}),
        onUndo: () => removeStaple(result.value.id),
      });
    },
  };
}
