import {BudgetsScreen} from './screens/BudgetsScreen';

export const BUDGET_ROUTES = {Budgets: BudgetsScreen};
