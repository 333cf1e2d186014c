export interface BudgetProgress {
  categoryId: string;
  budget: number;
  /** Net of refunds, so it can be negative. */
  spending: number;
}
