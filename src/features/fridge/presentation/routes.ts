import {FridgeHistoryScreen} from './screens/FridgeHistoryScreen';
import {FridgeItemFormScreen} from './screens/FridgeItemFormScreen';

export const FRIDGE_ROUTES = {
  FridgeHistory: FridgeHistoryScreen,
  FridgeItemForm: FridgeItemFormScreen,
};
