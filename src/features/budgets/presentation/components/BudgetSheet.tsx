import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ControlledAmountField, SheetActions} from '@/components/form';
import {Notice, Sheet} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatYen} from '@/utils/money';

import {useBudgetForm, type BudgetFormOptions} from '../hooks/useBudgetForm';

export function BudgetSheet({
  month,
  categoryBudget,
  onClose,
}: BudgetFormOptions): ReactNode {
  const {t} = useTranslation();
  const {formatMonth} = useDateFormatter();
  const form = useBudgetForm({month, categoryBudget, onClose});
  const {category, budget, averageSpending} = categoryBudget;

  return (
    <Sheet
      title={getCategoryName(category, t)}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}>
      <ControlledAmountField
        control={form.control}
        name="amount"
        label={t('budgets.monthlyBudget')}
        hint={t('budgets.appliesFrom', {month: formatMonth(month)})}
        selectTextOnFocus
      />
      {averageSpending !== null && (
        <Notice
          message={t('budgets.averageHint', {
            amount: formatYen(averageSpending),
          })}
          action={{
            label: t('budgets.useAverage'),
            onPress: () => form.setAmount(averageSpending),
          }}
        />
      )}
      <SheetActions
        deleteLabel={t('budgets.remove')}
        onSave={form.submitForm}
        onDelete={budget === null ? undefined : form.removeBudget}
      />
    </Sheet>
  );
}
