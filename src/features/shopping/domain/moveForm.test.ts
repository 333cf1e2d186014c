import {BUILT_IN_SHELF_LIFE_RULES} from '@/features/shelf-life/domain/builtInRules';
import {TODAY} from '@test/factories';

import {moveFormSchema, toFridgeInputs, toMoveFormValues} from './moveForm';

function buildRow(name) {
  return toMoveFormValues(
    [{name, quantity: ''}],
    BUILT_IN_SHELF_LIFE_RULES,
    TODAY,
  ).rows[0];
}

it.each([
  ['牛乳', true],
  ['zzz', true],
  ['トイレットペーパー', false],
])('sets the fridge toggle of %s to %s', (name, expected) => {
  expect(buildRow(name).isStored).toBe(expected);
});

it('creates fridge items only for the rows that are stored', () => {
  const output = moveFormSchema.parse({
    rows: [buildRow('Milk'), buildRow('Toilet paper')],
  });

  expect(toFridgeInputs(output, TODAY)).toMatchObject([{name: 'Milk'}]);
});

it('rejects an invalid price on a stored row', () => {
  expect(
    moveFormSchema.safeParse({rows: [{...buildRow('Milk'), price: 'abc'}]})
      .success,
  ).toBe(false);
});

it('ignores an invalid price on a row that is not stored', () => {
  expect(
    moveFormSchema.safeParse({
      rows: [{...buildRow('Milk'), isStored: false, price: 'abc'}],
    }).success,
  ).toBe(true);
});
