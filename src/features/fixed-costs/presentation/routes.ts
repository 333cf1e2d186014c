import {FixedCostsScreen} from './screens/FixedCostsScreen';
import {FixedRuleFormScreen} from './screens/FixedRuleFormScreen';

export const FIXED_COST_ROUTES = {
  FixedCosts: FixedCostsScreen,
  FixedRuleForm: FixedRuleFormScreen,
};
