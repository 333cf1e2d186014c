import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {getFoodName, listFoods} from './food';

const MILK_RULES = BUILT_IN_SHELF_LIFE_RULES.filter(
  rule => rule.foodId === 'milk',
);

it('lists the spellings of a built-in food as one food', () => {
  expect(listFoods(MILK_RULES)).toHaveLength(1);
});

it('lists a user rule first and apart from the food whose id it shares', () => {
  const userRule = {...MILK_RULES[0], keyword: '低温殺菌牛乳', builtIn: false};

  expect(
    listFoods([...MILK_RULES, userRule]).map(food => food.rule.keyword),
  ).toEqual(['低温殺菌牛乳', '牛乳']);
});

it.each([
  ['ja', '牛乳'],
  ['en', 'Milk'],
])('names a food in %s', (language, expected) => {
  expect(getFoodName(listFoods(MILK_RULES)[0], language)).toBe(expected);
});
