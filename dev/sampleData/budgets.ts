import {saveBudget} from '@/features/budgets/data/budgetRepository';
import {saveBusinessShare} from '@/features/summary/data/businessShareRepository';
import {getCalendarMonth} from '@/utils/dates';

import type {SampleContext} from './sampleContext';

const MONTHLY_BUDGETS = {food: 48_000, eatingOut: 15_000, household: 10_000};

const BUSINESS_PERCENTAGES = {housing: 20, phone: 30};

export async function addSampleBudgets({
  transaction,
  today,
  startDate,
}: SampleContext): Promise<void> {
  const startMonth = getCalendarMonth(startDate);
  for (const [categoryId, amount] of Object.entries(MONTHLY_BUDGETS)) {
    await saveBudget(transaction, {categoryId, startMonth, amount});
  }

  const currentYear = Number(today.slice(0, 4));
  for (const year of [currentYear - 1, currentYear]) {
    for (const [categoryId, percentage] of Object.entries(
      BUSINESS_PERCENTAGES,
    )) {
      await saveBusinessShare(transaction, {year, categoryId, percentage});
    }
  }
}
