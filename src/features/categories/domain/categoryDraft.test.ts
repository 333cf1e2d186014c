import {createI18n} from '@/i18n/createI18n';

import {buildCategoryDraft, createCategorySchema} from './categoryDraft';

const {t} = createI18n('en');
const FOOD = {
  name: null,
  defaultKey: 'food',
  isFood: true,
  icon: 'apple',
  color: 'green',
};
const PETS = {
  name: 'ペット',
  defaultKey: null,
  isFood: false,
  icon: 'dog',
  color: 'pink',
};

function parseName(category, name) {
  const schema = createCategorySchema(category, [FOOD, PETS], t);
  return schema.safeParse({...buildCategoryDraft(category, t), name});
}

it('keeps following the language when the default name is unchanged', () => {
  expect(parseName(FOOD, 'Food').data.name).toBeNull();
});

it('stores the new name of a default category', () => {
  expect(parseName(FOOD, ' Groceries ').data.name).toBe('Groceries');
});

it("accepts the category's own name", () => {
  expect(parseName(PETS, 'ペット').data.name).toBe('ペット');
});

it.each(['food', 'ﾍﾟｯﾄ'])('rejects the duplicate name %s', name => {
  expect(parseName(null, name).error.issues).toMatchObject([
    {message: 'recordEditor.nameTaken'},
  ]);
});
