import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import type {IsoMonth} from '@/utils/dates';

import {saveBudget} from '../../data/budgetRepository';
import {budgetFormSchema, type CategoryBudget} from '../../domain/budget';

export interface BudgetFormOptions {
  month: IsoMonth;
  categoryBudget: CategoryBudget;
  onClose(): void;
}

interface BudgetForm {
  control: Control<{amount: string}, unknown, {amount: number}>;
  isDirty: boolean;
  setAmount(amount: number): void;
  submitForm(): Promise<void>;
  removeBudget(): Promise<void>;
}

export function useBudgetForm({
  month,
  categoryBudget: {category, budget},
  onClose,
}: BudgetFormOptions): BudgetForm {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const saveAmount = useDatabaseMutation((transaction, amount: number | null) =>
    saveBudget(transaction, {
      categoryId: category.id,
      startMonth: month,
      amount,
    }),
  );
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: {amount: String(budget ?? '')},
  });

  const submitForm = handleSubmit(async ({amount}) => {
    if (amount === budget || (await saveAmount(amount)).isSuccess) onClose();
  });

  function setAmount(amount: number): void {
    setValue('amount', String(amount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function removeBudget(): Promise<void> {
    const result = await saveAmount(null);
    if (!result.isSuccess) return;
    onClose();
    showToast({
      message: t('budgets.removed'),
      onUndo: () => saveAmount(budget),
    });
  }

  return {
    control,
    isDirty: formState.isDirty,
    setAmount,
    submitForm,
    removeBudget,
  };
}
