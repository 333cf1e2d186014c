import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  createShelfLifeRule,
  deleteShelfLifeRule,
  insertShelfLifeRule,
  updateShelfLifeRule,
} from '../../data/shelfLifeRepository';
import {estimateShelfLife} from '../../domain/estimateShelfLife';
import {getFoodName, type Food} from '../../domain/food';
import {
  createShelfLifeFormSchema,
  toShelfLifeFormValues,
  type ShelfLifeFormValues,
  type ShelfLifeRuleInput,
} from '../../domain/shelfLifeForm';
import type {ShelfLifeRule} from '../../domain/shelfLifeRule';

export interface ShelfLifeFormOptions {
  /** Null adds a food named `initialKeyword`. */
  food: Food | null;
  initialKeyword: string;
  rules: ShelfLifeRule[];
  onClose(): void;
}

interface ShelfLifeForm {
  control: Control<ShelfLifeFormValues, unknown, ShelfLifeRuleInput>;
  isDirty: boolean;
  submitForm(): Promise<void>;
  /** Deletes the user's own food, or resets a built-in one. */
  removeUserRule(food: Food): Promise<void>;
}

function proposeRule(
  keyword: string,
  rules: ShelfLifeRule[],
): ShelfLifeRuleInput {
  const estimate = estimateShelfLife(keyword, rules);
  return {...estimate, keyword, isFood: estimate.isFood ?? true};
}

export function useShelfLifeForm({
  food,
  initialKeyword,
  rules,
  onClose,
}: ShelfLifeFormOptions): ShelfLifeForm {
  const {t, i18n} = useTranslation();
  const showToast = useShowToast();
  const createRule = useDatabaseMutation(createShelfLifeRule);
  const updateRule = useDatabaseMutation(updateShelfLifeRule);
  const deleteRule = useDatabaseMutation(deleteShelfLifeRule);
  const insertRule = useDatabaseMutation(insertShelfLifeRule);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(createShelfLifeFormSchema(rules, food?.rule)),
    defaultValues: toShelfLifeFormValues(
      food?.rule ?? proposeRule(initialKeyword, rules),
    ),
  });
  const {isDirty} = formState;

  async function saveRule(input: ShelfLifeRuleInput): Promise<void> {
    // Storing unchanged values would stop the food from following later table updates.
    if (food && !isDirty) return onClose();
    const result = await (food
      ? updateRule(food.rule, input)
      : createRule(input));
    if (!result.isSuccess) return;
    onClose();
    if (!food)
      showToast({message: t('shelfLife.saved', {name: input.keyword})});
  }

  async function removeUserRule(editedFood: Food): Promise<void> {
    const {rule} = editedFood;
    const result = await deleteRule(rule);
    if (!result.isSuccess) return;
    onClose();
    showToast({
      message: t(rule.builtIn ? 'shelfLife.wasReset' : 'shelfLife.deleted', {
        name: getFoodName(editedFood, i18n.language),
      }),
      onUndo: () => insertRule(rule),
    });
  }

  return {control, isDirty, submitForm: handleSubmit(saveRule), removeUserRule};
}
