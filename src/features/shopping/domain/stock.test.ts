import {BUILT_IN_SHELF_LIFE_RULES} from '@/features/shelf-life/domain/builtInRules';
import {buildFridgeItem} from '@test/factories';

import {sumStockByFood} from './stock';

function listStock(...items) {
  return [
    ...sumStockByFood(
      items.map(buildFridgeItem),
      BUILT_IN_SHELF_LIFE_RULES,
    ).values(),
  ];
}

it('sums the items of one food', () => {
  expect(
    listStock({name: '卵', quantity: 2}, {name: 'たまご', quantity: 10}),
  ).toMatchObject([{quantity: 12}]);
});

it('does not sum different units', () => {
  expect(
    listStock({quantity: 1, unit: 'L'}, {quantity: 500, unit: 'ml'}),
  ).toMatchObject([{quantity: 1, unit: 'L'}]);
});
