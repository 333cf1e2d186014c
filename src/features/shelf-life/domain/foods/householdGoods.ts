import type {FoodRow} from '../foodTable';

// prettier-ignore
export const HOUSEHOLD_GOODS: FoodRow[] = [
  ['toiletPaper', 365, 'pantry', null, 'toiletPaper', 'トイレットペーパー|toilet paper'],
];
