import type {FoodRow} from '../foodTable';

// prettier-ignore
export const RAW_MEATS: FoodRow[] = [
  ['mincedMeat', 2, 'fridge', 21, 'meat', 'ひき肉|挽肉|minced meat'],
];
