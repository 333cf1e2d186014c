import {findShelfLifeRule} from './findShelfLifeRule';
import type {Food} from './food';
import {createLookupKey} from './lookupKey';
import type {FoodGroup, ShelfLifeRule} from './shelfLifeRule';

export type FoodFilter = 'all' | 'customized' | FoodGroup;

export function filterFoods(foods: Food[], filter: FoodFilter): Food[] {
  if (filter === 'all') return foods;
  if (filter === 'customized')
    return foods.filter(({rule}) => rule.isUserEdited);
  return foods.filter(({rule}) => rule.foodGroup === filter);
}

/** The food that an item named `searchText` would match, then those with a spelling that contains it. */
export function searchFoods(
  foods: Food[],
  searchText: string,
  rules: ShelfLifeRule[],
): Food[] {
  const searchKey = createLookupKey(searchText);
  if (searchKey === '') return foods;

  const matchedFoodId = findShelfLifeRule(searchText, rules)?.foodId;
  const matchedFoods = foods.filter(({rule}) => rule.foodId === matchedFoodId);
  const partialMatches = foods.filter(({spellings}) =>
    spellings.some(({lookupKey}) => lookupKey.includes(searchKey)),
  );
  return [...new Set([...matchedFoods, ...partialMatches])];
}
