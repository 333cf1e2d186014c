import type {ColorToken} from '@/theme/tokens';

import type {BudgetLevel} from '../domain/budgetLevel';

/** For a budget bar on a `SummaryCard`. */
export const INVERSE_BAR_COLORS: Record<BudgetLevel, ColorToken> = {
  normal: 'on-inverse-primary',
  warning: 'on-inverse-amber',
  exceeded: 'on-inverse-red',
};
