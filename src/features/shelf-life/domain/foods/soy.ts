import type {FoodRow} from '../foodTable';

// prettier-ignore
export const SOY_FOODS: FoodRow[] = [
  ['tofu', 5, 'fridge', 30, 'tofu', '豆腐|とうふ|tofu'],
];
