import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '@/components/form';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {createFridgeItems, updateFridgeItem} from '../../data/fridgeRepository';
import type {FridgeItem} from '../../domain/fridgeItem';
import {
  createFridgeItemFormSchema,
  resolveStorage,
  toFridgeItemFormValues,
  type FridgeItemFormOutput,
  type FridgeItemFormValues,
  type ResolvedStorage,
} from '../../domain/fridgeItemForm';

interface FridgeItemFormState {
  control: Control<FridgeItemFormValues, unknown, FridgeItemFormOutput>;
  name: string;
  storage: ResolvedStorage;
  submitForm(): Promise<void>;
}

export function useFridgeItemForm(
  item: FridgeItem | null,
  rules: ShelfLifeRule[],
): FridgeItemFormState {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const today = useToday();
  const showToast = useShowToast();
  const createItems = useDatabaseMutation(createFridgeItems);
  const updateItem = useDatabaseMutation(updateFridgeItem);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(createFridgeItemFormSchema(today)),
    defaultValues: toFridgeItemFormValues(item, today),
  });
  const {closeScreen} = useUnsavedChangesGuard(formState.isDirty);
  const [name, purchasedOn, location, bestBefore] = useWatch({
    control,
    name: ['name', 'purchasedOn', 'location', 'bestBefore'],
  });
  const storage = resolveStorage(
    {name, purchasedOn, location, bestBefore},
    item,
    rules,
    today,
  );

  async function saveItem(output: FridgeItemFormOutput): Promise<void> {
    const input = {
      ...output,
      location: storage.location,
      bestBefore: storage.bestBefore,
    };
    const result = await (item
      ? updateItem(item.id, input)
      : createItems([{...input, receiptId: null}]));
    if (!result.isSuccess) return;
    closeScreen();
    // The new row may be out of view, far down the list.
    if (!item) {
      showToast({
        message: t('fridge.form.added', {
          name: input.name,
          date: formatDate(input.bestBefore),
        }),
      });
    }
  }

  return {control, name, storage, submitForm: handleSubmit(saveItem)};
}
