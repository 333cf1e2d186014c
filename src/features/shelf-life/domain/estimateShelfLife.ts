import type {StorageLocation} from '../../../database/enums';
import type {EmojiName} from '../../../theme/emoji';
import {findShelfLifeRule} from './findShelfLifeRule';
import type {FoodGroup, ShelfLifeRule} from './shelfLifeRule';

export interface ShelfLifeEstimate {
  days: number;
  location: StorageLocation;
  freezerDays: number | null;
  icon: EmojiName;
  foodGroup: FoodGroup;
  /** Null when no rule matches the name. */
  foodId: string | null;
  /** Null when no rule matches the name. */
  isFood: boolean | null;
}

const DEFAULT_ESTIMATE: ShelfLifeEstimate = {
  days: 7,
  location: 'fridge',
  freezerDays: null,
  icon: 'plate',
  foodGroup: 'other',
  foodId: null,
  isFood: null,
};

/** A name that matches no rule gets 7 days in the fridge. */
export function estimateShelfLife(
  name: string,
  rules: ShelfLifeRule[],
): ShelfLifeEstimate {
  const rule = findShelfLifeRule(name, rules);
  if (!rule) return DEFAULT_ESTIMATE;
  const {days, location, freezerDays, icon, foodGroup, foodId, isFood} = rule;
  return {days, location, freezerDays, icon, foodGroup, foodId, isFood};
}
