export type BudgetLevel = 'normal' | 'warning' | 'exceeded';

const WARNING_PERCENTAGE = 80;

/** `warning` runs from exactly 80% to exactly 100% of `budget`. */
export function getBudgetLevel(spending: number, budget: number): BudgetLevel {
  if (spending > budget) return 'exceeded';
  if (spending * 100 >= budget * WARNING_PERCENTAGE) return 'warning';
  return 'normal';
}

/** Rounds down, except that 100.1% is 101, so the figure always agrees with the level. */
export function getBudgetPercentage(spending: number, budget: number): number {
  const percentage = (Math.max(spending, 0) * 100) / budget;
  return spending > budget
    ? Math.max(Math.floor(percentage), 101)
    : Math.floor(percentage);
}
