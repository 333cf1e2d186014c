import type {FoodRow} from '../foodTable';

// prettier-ignore
export const DAIRY_AND_EGGS: FoodRow[] = [
  ['milk', 7, 'fridge', null, 'milk', '牛乳|ぎゅうにゅう|ミルク|milk'],
  ['egg', 14, 'fridge', null, 'egg', '卵|たまご|玉子|egg'],
];
