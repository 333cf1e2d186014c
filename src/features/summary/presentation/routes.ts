import {BusinessSharesScreen} from './screens/BusinessSharesScreen';
import {BusinessYearScreen} from './screens/BusinessYearScreen';
import {FoodLossScreen} from './screens/FoodLossScreen';
import {SummaryScreen} from './screens/SummaryScreen';

export const SUMMARY_ROUTES = {
  Summary: SummaryScreen,
  FoodLoss: FoodLossScreen,
  BusinessYear: BusinessYearScreen,
  BusinessShares: BusinessSharesScreen,
};
