import {DAIRY_AND_EGGS} from './foods/dairyAndEggs';
import {HOUSEHOLD_GOODS} from './foods/householdGoods';
import {RAW_MEATS} from './foods/meat';
import {SOY_FOODS} from './foods/soy';
import {VEGETABLES} from './foods/vegetables';
import type {FoodTable} from './foodTable';

// prettier-ignore
export const BUILT_IN_TABLES: FoodTable[] = [
  {foodGroup: 'vegetable', keywordKind: 'ingredient', rows: VEGETABLES},
  {foodGroup: 'meat', keywordKind: 'rawMeatOrFish', rows: RAW_MEATS},
  {foodGroup: 'dairyAndEgg', keywordKind: 'ingredient', rows: DAIRY_AND_EGGS},
  {foodGroup: 'soy', keywordKind: 'product', rows: SOY_FOODS},
  {foodGroup: 'nonFood', keywordKind: 'nonFood', rows: HOUSEHOLD_GOODS},
];
