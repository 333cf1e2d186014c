import {BUILT_IN_SHELF_LIFE_RULES} from '@/features/shelf-life/domain/builtInRules';
import {buildFridgeItem, TODAY} from '@test/factories';

import {createLineClassifier, findCoveredShoppingItems} from './classifyLines';
import {createEmptyLine} from './reviewLine';

const rules = BUILT_IN_SHELF_LIFE_RULES;

function classifyLine(overrides, inStockItems = []) {
  return createLineClassifier(TODAY, {rules, inStockItems})({
    ...createEmptyLine('1'),
    name: '牛乳',
    ...overrides,
  });
}

it.each([
  ['牛乳', false, true],
  ['XQZ', true, true],
  ['XQZ', false, false],
  ['台所用洗剤', true, false],
])(
  'classifies %s with reduced-tax mark %s as food: %s',
  (name, hasReducedTaxMark, expected) => {
    expect(classifyLine({name, hasReducedTaxMark}).isFood).toBe(expected);
  },
);

it('counts the shelf life from the purchase date', () => {
  expect(classifyLine({}).bestBefore).toBe('2027-01-26');
});

it('ignores a chosen best-before date that precedes the purchase', () => {
  expect(classifyLine({bestBeforeOverride: '2027-01-18'}).bestBefore).toBe(
    '2027-01-26',
  );
});

it.each([
  [{}, false],
  [{isFoodOverride: true}, false],
  [{isFoodOverride: false}, true],
  [{bestBeforeOverride: '2027-01-26'}, false],
  [{bestBeforeOverride: '2027-01-30'}, true],
])('treats %j on milk as a correction: %s', (overrides, expected) => {
  expect(classifyLine(overrides).isCorrected).toBe(expected);
});

it.each([
  ['2027-01-19', true],
  ['2027-01-18', false],
])(
  'reports milk bought on %s as already in the fridge: %s',
  (purchasedOn, expected) => {
    expect(
      classifyLine({}, [buildFridgeItem({purchasedOn})]).isAlreadyInFridge,
    ).toBe(expected);
  },
);

it('still counts an unchecked line as food when it is already in the fridge', () => {
  expect(
    classifyLine({isFoodOverride: false}, [buildFridgeItem()]),
  ).toMatchObject({isChecked: false, isFood: true, isCorrected: false});
});

it.each([
  ['おいしい牛乳', 'Milk', 1],
  ['トイレットペーパー 12R', 'トイペ', 1],
  ['ＸＱＺ', 'xqz', 1],
  ['XQZ', 'QQZ', 0],
  ['牛乳', 'たまご', 0],
  ['台所用洗剤', '洗剤', 1],
  ['台所用洗剤', '洗濯洗剤', 0],
  ['ボールペン', 'ノート', 0],
  ['焼き鳥缶', '白桃の缶詰', 0],
])(
  'matches the line %s to the shopping item %s %i times',
  (lineName, itemName, expected) => {
    expect(
      findCoveredShoppingItems([{name: lineName}], {
        rules,
        shoppingItems: [{name: itemName}],
      }),
    ).toHaveLength(expected);
  },
);
