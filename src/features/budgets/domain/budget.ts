import * as z from 'zod';

import type {Category} from '@/features/categories/domain/category';
import {amountTextSchema} from '@/utils/validation';

export interface BudgetProgress {
  categoryId: string;
  budget: number;
  /** Net of refunds, so it can be negative. */
  spending: number;
}

export interface BudgetedCategory {
  category: Category;
  budget: number;
  spending: number;
}

/** One expense category in one month. */
export interface CategoryBudget {
  category: Category;
  budget: number | null;
  spending: number;
  averageSpending: number | null;
}

export function hasBudget(
  categoryBudget: CategoryBudget,
): categoryBudget is CategoryBudget & BudgetedCategory {
  return categoryBudget.budget !== null;
}

export const budgetFormSchema = z.object({amount: amountTextSchema});
