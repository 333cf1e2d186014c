import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';
import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  moveItemsToFridge,
  undoMoveToFridge,
} from '../../data/shoppingRepository';
import {
  moveFormSchema,
  toFridgeInputs,
  toMoveFormValues,
  type MoveFormOutput,
  type MoveFormValues,
} from '../../domain/moveForm';
import type {ShoppingItem} from '../../domain/shoppingItem';

export interface MoveFormOptions {
  items: ShoppingItem[];
  rules: ShelfLifeRule[];
  onClose(): void;
}

export type MoveFormControl = Control<MoveFormValues, unknown, MoveFormOutput>;

interface MoveFormState {
  control: MoveFormControl;
  isDirty: boolean;
  storedItemCount: number;
  submitForm(): Promise<void>;
}

export function useMoveForm({
  items,
  rules,
  onClose,
}: MoveFormOptions): MoveFormState {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const moveItems = useDatabaseMutation(moveItemsToFridge);
  const undoMove = useDatabaseMutation(undoMoveToFridge);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(moveFormSchema),
    defaultValues: toMoveFormValues(items, rules, today),
  });
  const storedItemCount = useWatch({
    control,
    name: 'rows',
    compute: rows => rows.filter(row => row.isStored).length,
  });

  async function saveMove(output: MoveFormOutput): Promise<void> {
    const result = await moveItems(items, toFridgeInputs(output, today));
    if (!result.isSuccess) return;
    onClose();
    const itemCount = result.value.length;
    showToast({
      message:
        itemCount > 0
          ? t('shopping.move.moved', {itemCount})
          : t('shopping.move.removed'),
      onUndo: () => undoMove(items, result.value),
    });
  }

  return {
    control,
    isDirty: formState.isDirty,
    storedItemCount,
    submitForm: handleSubmit(saveMove),
  };
}
