import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledAmountField} from '@/components/form';
import {Button, Notice, Sheet} from '@/components/ui';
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
      <View className="flex-row gap-2">
        {budget !== null && (
          <Button
            variant="destructive"
            label={t('budgets.remove')}
            className="flex-1"
            onPress={form.removeBudget}
          />
        )}
        <Button
          label={t('common.save')}
          className="flex-1"
          onPress={form.submitForm}
        />
      </View>
    </Sheet>
  );
}
