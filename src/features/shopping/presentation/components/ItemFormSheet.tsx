import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ControlledTextField, SheetActions} from '@/components/form';
import {Sheet} from '@/components/ui';

import {
  createUniqueInputSchema,
  type ShoppingInput,
} from '../../domain/shoppingItem';

interface ItemFormSheetProps extends PropsWithChildren {
  title: string;
  quantityLabel: string;
  defaultValues: ShoppingInput;
  /** The records whose names this one must not take. */
  otherItems: {name: string}[];
  /** Whether a control in `children` has changed. */
  hasOtherChanges?: boolean;
  onSave(input: ShoppingInput): Promise<void>;
  onDelete?(): Promise<void>;
  onClose(): void;
}

/** The name and quantity form of a list item or a staple. */
export function ItemFormSheet({
  title,
  quantityLabel,
  defaultValues,
  otherItems,
  hasOtherChanges = false,
  onSave,
  onDelete,
  onClose,
  children,
}: ItemFormSheetProps): ReactNode {
  const {t} = useTranslation();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(createUniqueInputSchema(otherItems)),
    defaultValues,
  });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.isDirty || hasOtherChanges}
      onClose={onClose}>
      <ControlledTextField
        control={control}
        name="name"
        label={t('common.name')}
      />
      <ControlledTextField
        control={control}
        name="quantity"
        label={quantityLabel}
        placeholder={t('shopping.quantityPlaceholder')}
        autoCapitalize="none"
      />
      {children}
      <SheetActions onSave={handleSubmit(onSave)} onDelete={onDelete} />
    </Sheet>
  );
}
