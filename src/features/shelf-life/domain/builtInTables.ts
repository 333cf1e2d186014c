import {
  BREAD_BRANDS,
  DRINK_BRANDS,
  ICE_CREAM_BRANDS,
  INSTANT_FOOD_BRANDS,
  SNACK_BRANDS,
} from './foods/brands';
import {BREAD} from './foods/bread';
import {
  CANNED_AND_INSTANT_FOODS,
  PACKAGING_WORDS,
} from './foods/cannedAndInstant';
import {DAIRY_AND_EGGS, DAIRY_AND_EGG_PRODUCTS} from './foods/dairyAndEggs';
import {DRINKS, DRINK_WORDS, GENERIC_DRINKS} from './foods/drinks';
import {DRIED_WORDS, DRY_GOODS, GRAINS_AND_NUTS} from './foods/dryGoods';
import {FROZEN_FOODS, FROZEN_WORDS} from './foods/frozenFoods';
import {FRUIT, FRUIT_WORDS} from './foods/fruit';
import {GENERIC_FOODS, GENERIC_GOODS, OBJECT_WORDS} from './foods/genericWords';
import {HOUSEHOLD_GOODS} from './foods/householdGoods';
import {MEAT_WORDS, PROCESSED_MEATS, RAW_MEATS} from './foods/meat';
import {DRIED_NOODLES, FRESH_NOODLES, NOODLE_WORDS} from './foods/noodles';
import {PERSONAL_CARE_GOODS} from './foods/personalCare';
import {PICKLES, PICKLING_WORDS} from './foods/pickles';
import {
  COOKING_WORDS,
  PREPARED_DISHES,
  READY_TO_EAT_WORDS,
} from './foods/preparedDishes';
import {PROCESSED_SEAFOOD, RAW_SEAFOOD, SEAFOOD_WORDS} from './foods/seafood';
import {BASIC_SEASONINGS, SAUCES_AND_OILS} from './foods/seasonings';
import {FRESH_SWEETS, SNACKS} from './foods/snacks';
import {SOY_FOODS} from './foods/soy';
import {
  PACKAGED_VEGETABLES,
  VEGETABLES,
  VEGETABLE_WORDS,
} from './foods/vegetables';
import type {FoodTable} from './foodTable';

// prettier-ignore
export const BUILT_IN_TABLES: FoodTable[] = [
  {foodGroup: 'vegetable', keywordKind: 'ingredient', rows: VEGETABLES},
  {foodGroup: 'vegetable', keywordKind: 'product', rows: PACKAGED_VEGETABLES},
  {foodGroup: 'vegetable', keywordKind: 'generic', rows: VEGETABLE_WORDS},
  {foodGroup: 'fruit', keywordKind: 'ingredient', rows: FRUIT},
  {foodGroup: 'fruit', keywordKind: 'generic', rows: FRUIT_WORDS},
  {foodGroup: 'meat', keywordKind: 'rawMeatOrFish', rows: RAW_MEATS},
  {foodGroup: 'meat', keywordKind: 'unlistedCut', rows: MEAT_WORDS},
  {foodGroup: 'processedMeat', keywordKind: 'product', rows: PROCESSED_MEATS},
  {foodGroup: 'seafood', keywordKind: 'rawMeatOrFish', rows: RAW_SEAFOOD},
  {foodGroup: 'seafood', keywordKind: 'unlistedCut', rows: SEAFOOD_WORDS},
  {foodGroup: 'processedSeafood', keywordKind: 'product', rows: PROCESSED_SEAFOOD},
  {foodGroup: 'dairyAndEgg', keywordKind: 'ingredient', rows: DAIRY_AND_EGGS},
  {foodGroup: 'dairyAndEgg', keywordKind: 'product', rows: DAIRY_AND_EGG_PRODUCTS},
  {foodGroup: 'soy', keywordKind: 'product', rows: SOY_FOODS},
  {foodGroup: 'pickle', keywordKind: 'product', rows: PICKLES},
  {foodGroup: 'pickle', keywordKind: 'ingredient', rows: PICKLING_WORDS},
  {foodGroup: 'bread', keywordKind: 'product', rows: BREAD},
  {foodGroup: 'noodle', keywordKind: 'product', rows: FRESH_NOODLES},
  {foodGroup: 'noodle', keywordKind: 'product', rows: DRIED_NOODLES},
  {foodGroup: 'noodle', keywordKind: 'ingredient', rows: NOODLE_WORDS},
  {foodGroup: 'preparedDish', keywordKind: 'product', rows: PREPARED_DISHES},
  {foodGroup: 'preparedDish', keywordKind: 'suffix', rows: COOKING_WORDS},
  {foodGroup: 'preparedDish', keywordKind: 'preservation', rows: READY_TO_EAT_WORDS},
  {foodGroup: 'frozen', keywordKind: 'product', rows: FROZEN_FOODS},
  {foodGroup: 'frozen', keywordKind: 'preservation', rows: FROZEN_WORDS},
  {foodGroup: 'dryGoods', keywordKind: 'ingredient', rows: GRAINS_AND_NUTS},
  {foodGroup: 'dryGoods', keywordKind: 'product', rows: DRY_GOODS},
  {foodGroup: 'dryGoods', keywordKind: 'preservation', rows: DRIED_WORDS},
  {foodGroup: 'cannedAndInstant', keywordKind: 'product', rows: CANNED_AND_INSTANT_FOODS},
  {foodGroup: 'cannedAndInstant', keywordKind: 'preservation', rows: PACKAGING_WORDS},
  {foodGroup: 'seasoning', keywordKind: 'ingredient', rows: BASIC_SEASONINGS},
  {foodGroup: 'seasoning', keywordKind: 'product', rows: SAUCES_AND_OILS},
  {foodGroup: 'snack', keywordKind: 'product', rows: SNACKS},
  {foodGroup: 'snack', keywordKind: 'product', rows: FRESH_SWEETS},
  {foodGroup: 'drink', keywordKind: 'product', rows: DRINKS},
  {foodGroup: 'drink', keywordKind: 'ingredient', rows: DRINK_WORDS},
  {foodGroup: 'drink', keywordKind: 'generic', rows: GENERIC_DRINKS},
  {foodGroup: 'snack', keywordKind: 'brand', rows: SNACK_BRANDS},
  {foodGroup: 'frozen', keywordKind: 'brand', rows: ICE_CREAM_BRANDS},
  {foodGroup: 'cannedAndInstant', keywordKind: 'brand', rows: INSTANT_FOOD_BRANDS},
  {foodGroup: 'bread', keywordKind: 'brand', rows: BREAD_BRANDS},
  {foodGroup: 'drink', keywordKind: 'brand', rows: DRINK_BRANDS},
  {foodGroup: 'other', keywordKind: 'generic', rows: GENERIC_FOODS},
  {foodGroup: 'nonFood', keywordKind: 'generic', rows: GENERIC_GOODS},
  {foodGroup: 'nonFood', keywordKind: 'suffix', rows: OBJECT_WORDS},
  {foodGroup: 'nonFood', keywordKind: 'nonFood', rows: HOUSEHOLD_GOODS},
  {foodGroup: 'nonFood', keywordKind: 'nonFood', rows: PERSONAL_CARE_GOODS},
];
