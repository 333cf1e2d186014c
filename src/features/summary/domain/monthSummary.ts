import type {Purpose} from '@/database/enums';
import type {PaymentMethod} from '@/features/accounts/domain/paymentMethod';
import type {BudgetedCategory} from '@/features/budgets/domain/budget';
import type {DateRange, IsoMonth} from '@/utils/dates';

import type {CategoryTotal} from './categoryBreakdown';
import type {FoodLoss} from './foodLoss';

export interface SummaryScope {
  month: IsoMonth;
  monthStartDay: number;
  /** Undefined includes both purposes. */
  purpose?: Purpose;
}

export interface PaymentMethodTotal {
  paymentMethod: PaymentMethod;
  spending: number;
  entryCount: number;
}

export interface MonthTotals {
  month: IsoMonth;
  income: number;
  spending: number;
}

/** `budgets` and `foodLoss` count both purposes, whatever `scope.purpose` is. */
export interface MonthSummary {
  scope: SummaryScope;
  range: DateRange;
  categoryTotals: CategoryTotal[];
  paymentMethodTotals: PaymentMethodTotal[];
  trend: MonthTotals[];
  budgets: BudgetedCategory[];
  foodLoss: FoodLoss;
}
