import {mergeShelfLifeRules} from './mergeShelfLifeRules';

const kanaRule = {
  keyword: 'たまご',
  days: 14,
  builtIn: true,
  foodId: 'egg',
  foodGroup: 'dairyAndEgg',
  isFood: true,
  location: 'fridge',
  freezerDays: null,
  icon: 'egg',
  isUserEdited: false,
};
const englishRule = {...kanaRule, keyword: 'egg'};
const milkRule = {...kanaRule, keyword: '牛乳', foodId: 'milk', days: 7};
const editedRule = {...kanaRule, days: 20, isUserEdited: true};
const addedRule = {
  ...editedRule,
  keyword: '烏骨鶏',
  foodId: 'user-1',
  builtIn: false,
};

it('returns the same array when there are no user rules', () => {
  const builtInRules = [kanaRule];

  expect(mergeShelfLifeRules(builtInRules, [])).toBe(builtInRules);
});

it('appends a rule with a new keyword', () => {
  expect(mergeShelfLifeRules([kanaRule], [addedRule])).toEqual([
    kanaRule,
    addedRule,
  ]);
});

it('replaces only the spelling with the same normalized keyword', () => {
  const userRule = {...addedRule, keyword: 'タマゴ'};

  expect(mergeShelfLifeRules([kanaRule, englishRule], [userRule])).toEqual([
    userRule,
    englishRule,
  ]);
});

it('applies an edit to a spelling that a later table adds', () => {
  expect(mergeShelfLifeRules([kanaRule, englishRule], [editedRule])).toEqual([
    editedRule,
    {...editedRule, keyword: 'egg'},
  ]);
});

it('leaves other foods unchanged by an edit', () => {
  expect(mergeShelfLifeRules([kanaRule, milkRule], [editedRule])).toContain(
    milkRule,
  );
});

it('keeps an edit whose food a later table removes', () => {
  expect(mergeShelfLifeRules([milkRule], [editedRule])).toEqual([
    milkRule,
    editedRule,
  ]);
});
