import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {createShelfLifeFormSchema} from './shelfLifeForm';

function parseForm(overrides) {
  return createShelfLifeFormSchema(
    BUILT_IN_SHELF_LIFE_RULES,
    undefined,
  ).safeParse({
    keyword: 'Vegemite',
    isFood: true,
    location: 'pantry',
    days: '7',
    freezerDays: '',
    ...overrides,
  });
}

it('reads full-width days', () => {
  expect(parseForm({days: '１４'}).data.days).toBe(14);
});

it.each(['', '-1', '1.5', '3651'])('rejects %j days', days => {
  expect(parseForm({days}).error.issues[0].message).toBe(
    'shelfLife.daysInvalid',
  );
});

it('rejects another spelling of an existing keyword', () => {
  expect(parseForm({keyword: 'ﾀﾏｺﾞ'}).error.issues[0].message).toBe(
    'shelfLife.duplicateKeyword',
  );
});
