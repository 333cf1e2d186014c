import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {listFoods} from './food';
import {searchFoods} from './searchFoods';

function searchFoodIds(searchText) {
  const foods = listFoods(BUILT_IN_SHELF_LIFE_RULES);
  return searchFoods(foods, searchText, BUILT_IN_SHELF_LIFE_RULES).map(
    food => food.rule.foodId,
  );
}

it('puts the food that the name matches first', () => {
  expect(searchFoodIds('egg')[0]).toBe('egg');
});

it('finds a food by part of any spelling', () => {
  expect(searchFoodIds('ギュウニ')).toContain('milk');
});

it('finds nothing for an unknown name', () => {
  expect(searchFoodIds('zzz')).toEqual([]);
});
