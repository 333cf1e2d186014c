import type {FoodRow} from '../foodTable';

// prettier-ignore
export const VEGETABLES: FoodRow[] = [
  ['carrot', 21, 'fridge', 60, 'carrot', 'にんじん|人参|carrot'],
  ['cabbage', 14, 'fridge', 30, 'leafyGreen', 'キャベツ|cabbage'],
];
