import type {StorageLocation} from '@/database/enums';
import {insertRows} from '@/database/insertRows';
import {createId, createTimestamp, toSqlBoolean} from '@/database/values';
import type {FridgeItem} from '@/features/fridge/domain/fridgeItem';
import {addDaysToDate} from '@/utils/dates';

import type {SampleContext} from './sampleContext';

type Texts = [english: string, japanese: string];

type SampleFood = [
  name: Texts,
  quantity: number,
  unit: Texts,
  price: number,
  location: StorageLocation,
  shelfLifeDays: number,
  remainingDays: number,
];

// prettier-ignore
const IN_STOCK_FOODS: SampleFood[] = [
  [['Spinach', 'ほうれん草'], 1, ['bag', '袋'], 178, 'fridge', 4, -1],
  [['Minced meat', '合挽き肉'], 300, ['g', 'g'], 458, 'fridge', 2, 0],
  [['Milk', '牛乳'], 1, ['L', 'L'], 238, 'fridge', 7, 2],
  [['Tomatoes', 'トマト'], 3, ['pcs', '個'], 298, 'fridge', 7, 4],
  [['Natto', '納豆'], 3, ['packs', 'パック'], 108, 'fridge', 8, 5],
  [['Yogurt', 'ヨーグルト'], 400, ['g', 'g'], 168, 'fridge', 14, 9],
  [['Eggs', 'たまご'], 10, ['pcs', '個'], 300, 'fridge', 14, 12],
  [['Carrots', 'にんじん'], 3, ['pcs', '本'], 158, 'fridge', 21, 19],
  [['Butter', 'バター'], 200, ['g', 'g'], 498, 'fridge', 90, 64],
  [['Chicken thigh', '鶏もも肉'], 2, ['pcs', '枚'], 598, 'freezer', 30, 23],
  [['Shrimp', 'えび'], 200, ['g', 'g'], 498, 'freezer', 30, 26],
  [['Frozen gyoza', '冷凍餃子'], 12, ['pcs', '個'], 258, 'freezer', 90, 78],
  [['Potatoes', 'じゃがいも'], 5, ['pcs', '個'], 248, 'pantry', 30, 21],
  [['Canned tuna', 'ツナ缶'], 4, ['cans', '缶'], 428, 'pantry', 730, 700],
];

// prettier-ignore
const HISTORY_FOODS: SampleFood[] = [
  [['Lettuce', 'レタス'], 1, ['head', '玉'], 198, 'fridge', 7, 0],
  [['Bacon', 'ベーコン'], 1, ['pack', 'パック'], 278, 'fridge', 14, 3],
  [['Apples', 'りんご'], 3, ['pcs', '個'], 398, 'fridge', 21, 6],
  [['Cucumbers', 'きゅうり'], 3, ['pcs', '本'], 168, 'fridge', 5, 0],
  [['Tofu', '豆腐'], 1, ['block', '丁'], 88, 'fridge', 5, 1],
  [['Strawberries', 'いちご'], 1, ['pack', 'パック'], 498, 'fridge', 3, 0],
  [['Shimeji', 'しめじ'], 1, ['bag', '袋'], 118, 'fridge', 7, 1],
];

// prettier-ignore
const SHOPPING_ITEMS: [name: Texts, quantity: Texts, isChecked: boolean][] = [
  [['Broccoli', 'ブロッコリー'], ['1', '1株'], true],
  [['Salmon', '鮭'], ['2', '2切れ'], true],
  [['Dish soap', '食器用洗剤'], ['', ''], true],
  [['Toilet paper', 'トイレットペーパー'], ['12', '12ロール'], false],
  [['Carrots', 'にんじん'], ['1', '1袋'], false],
  [['Onions', '玉ねぎ'], ['3', '3個'], false],
  [['Bread', '食パン'], ['1', '1斤'], false],
];

// prettier-ignore
const STAPLES: [name: Texts, defaultQuantity: Texts][] = [
  [['Milk', '牛乳'], ['1 L', '1本']],
  [['Bananas', 'バナナ'], ['', '']],
  [['Rice', 'お米'], ['5 kg', '5kg']],
  [['Cheese', 'チーズ'], ['', '']],
  [['Eggs', 'たまご'], ['10', '10個']],
  [['Bread', '食パン'], ['1', '1斤']],
];

const HISTORY_WEEK_COUNT = 26;
/** Coprime with 7, so that each food is discarded in turn. */
const DISCARD_INTERVAL_DAYS = 9;

/** `ageDays` moves the item's dates into the past. */
function buildItem(
  {today, localize}: SampleContext,
  food: SampleFood,
  ageDays = 0,
): FridgeItem {
  const [name, quantity, unit, price, location, shelfLifeDays, remainingDays] =
    food;
  const bestBefore = addDaysToDate(today, remainingDays - ageDays);
  return {
    id: createId(),
    name: localize(...name),
    quantity,
    unit: localize(...unit),
    price,
    purchasedOn: addDaysToDate(bestBefore, -shelfLifeDays),
    bestBefore,
    location,
    status: 'inStock',
    closedOn: null,
    receiptId: null,
  };
}

/** One item a day. Today's is discarded, so the current month always has food loss. */
function buildHistory(context: SampleContext): FridgeItem[] {
  return Array.from({length: HISTORY_WEEK_COUNT}, () => HISTORY_FOODS)
    .flat()
    .map((food, ageDays) => ({
      ...buildItem(context, food, ageDays),
      status: ageDays % DISCARD_INTERVAL_DAYS === 0 ? 'discarded' : 'usedUp',
      closedOn: addDaysToDate(context.today, -ageDays),
    }));
}

export async function addSampleKitchen(context: SampleContext): Promise<void> {
  const {transaction, localize} = context;
  await insertRows(transaction, 'fridgeItems', [
    ...IN_STOCK_FOODS.map(food => buildItem(context, food)),
    ...buildHistory(context),
  ]);
  await insertRows(
    transaction,
    'shoppingItems',
    SHOPPING_ITEMS.map(([name, quantity, isChecked]) => ({
      id: createId(),
      name: localize(...name),
      quantity: localize(...quantity),
      checked: toSqlBoolean(isChecked),
      createdAt: createTimestamp(),
    })),
  );
  await insertRows(
    transaction,
    'staples',
    STAPLES.map(([name, defaultQuantity]) => ({
      id: createId(),
      name: localize(...name),
      defaultQuantity: localize(...defaultQuantity),
      createdAt: createTimestamp(),
    })),
  );
}
