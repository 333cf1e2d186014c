import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type Control} from 'react-hook-form';

import type {ClosedStatus, FridgeItem} from '../../domain/fridgeItem';
import {parseQuantity} from '../../domain/quantity';
import {
  createPartFormSchema,
  getPartStep,
  splitItem,
  stepPartQuantity,
  type ItemSplit,
} from '../../domain/splitItem';
import type {FridgeItemActions} from './useFridgeItemActions';

interface PartFormState {
  control: Control<{quantity: string}, unknown, {quantity: number}>;
  /** Null while the typed quantity is invalid. */
  split: ItemSplit | null;
  stepQuantity(direction: -1 | 1): void;
  submitForm(status: ClosedStatus): Promise<void>;
}

export function usePartForm(
  item: FridgeItem,
  closeItem: FridgeItemActions['closeItem'],
): PartFormState {
  const schema = createPartFormSchema(item.quantity);
  const {control, handleSubmit, setValue} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {quantity: String(getPartStep(item.quantity))},
    mode: 'onChange',
  });
  const quantityText = useWatch({control, name: 'quantity'});
  const {data: validValues} = schema.safeParse({quantity: quantityText});

  function stepQuantity(direction: -1 | 1): void {
    const quantity = stepPartQuantity(
      parseQuantity(quantityText) ?? 0,
      direction,
      item.quantity,
    );
    setValue('quantity', String(quantity), {shouldValidate: true});
  }

  return {
    control,
    split: validValues ? splitItem(item, validValues.quantity) : null,
    stepQuantity,
    submitForm: status =>
      handleSubmit(({quantity}) => closeItem(item, status, quantity))(),
  };
}
