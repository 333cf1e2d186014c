import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {estimateShelfLife} from './estimateShelfLife';

it('returns the values of the matching rule', () => {
  expect(estimateShelfLife('人参 3本', BUILT_IN_SHELF_LIFE_RULES)).toEqual({
    days: 21,
    location: 'fridge',
    freezerDays: 60,
    icon: 'carrot',
    foodGroup: 'vegetable',
    foodId: 'carrot',
    isFood: true,
  });
});

it('returns 7 days in the fridge for an unknown name', () => {
  expect(estimateShelfLife('xyzzy', BUILT_IN_SHELF_LIFE_RULES)).toEqual({
    days: 7,
    location: 'fridge',
    freezerDays: null,
    icon: 'plate',
    foodGroup: 'other',
    foodId: null,
    isFood: null,
  });
});
