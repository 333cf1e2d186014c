import {isValidAmount} from '../rows/row';
import {getAmountWithoutMisreadYenSign} from '../rows/splitPrice';
import {
  getAmount,
  getNetAmount,
  replaceAmount,
  sumNetAmounts,
  type Item,
} from './item';

/** A larger shortfall than this multiple of the dearest item suggests several unread rows. */
const MAX_SHORTFALL_RATIO = 2;

/** Matches `プリン 351経`, whose tax mark was misread. */
const MISREAD_MARK_PATTERN = /^(.+) ([1-9]\d{1,3})\D{1,2}$/;

/** Proposes a correction for one kind of misreading. The caller checks the sum of the result. */
type Repair = (items: Item[], expectedSum: number) => Item[];

function getLargestAmount(items: Item[]): number {
  return items.reduce((maximum, item) => Math.max(maximum, getAmount(item)), 0);
}

function removeYenSignDigit(item: Item): Item {
  const amount = item.price && getAmountWithoutMisreadYenSign(item.price);
  return amount ? replaceAmount(item, amount) : item;
}

function repairMisreadYenSign(items: Item[], expectedSum: number): Item[] {
  const excess = sumNetAmounts(items) - expectedSum;
  const misreadItem = items.find(
    item => getAmount(item) - getAmount(removeYenSignDigit(item)) === excess,
  );
  return items.map(item =>
    item === misreadItem ? removeYenSignDigit(item) : item,
  );
}

function repairMisreadMarks(items: Item[]): Item[] {
  return items.map(item => {
    const [, label, digits] = MISREAD_MARK_PATTERN.exec(item.label) ?? [];
    return label && !item.price
      ? replaceAmount({...item, label}, Number(digits))
      : item;
  });
}

/** A code or size that was taken for a price. */
function dropSpuriousItem(items: Item[], expectedSum: number): Item[] {
  const excess = sumNetAmounts(items) - expectedSum;
  const spuriousItem = items.find(
    item => item.price?.isBareNumber && getNetAmount(item) === excess,
  );
  return items.filter(item => item !== spuriousItem);
}

/** Summary rows whose labels were misread look like further items. */
export function dropTrailingItems(items: Item[], expectedSum: number): Item[] {
  let sum = 0;
  for (const [index, item] of items.entries()) {
    sum += getNetAmount(item);
    if (sum === expectedSum) return items.slice(0, index + 1);
  }
  return items;
}

/** Some registers print the reduced price, and the discount only for information. */
function dropDiscounts(items: Item[]): Item[] {
  return items.map(item => ({...item, discount: 0}));
}

/** Text above the first price is left alone, since it may be part of the heading. */
export function fillMissingPrice(items: Item[], expectedSum: number): Item[] {
  const firstPricedIndex = items.findIndex(item => item.price !== null);
  const unpricedItems = items
    .slice(firstPricedIndex)
    .filter(item => item.price === null);
  const shortfall = expectedSum - sumNetAmounts(items);
  if (unpricedItems.length !== 1 || !isValidAmount(shortfall)) return items;
  if (shortfall > getLargestAmount(items) * MAX_SHORTFALL_RATIO) return items;
  return items.map(item =>
    item === unpricedItems[0] ? replaceAmount(item, shortfall) : item,
  );
}

export const REPAIRS: Repair[] = [
  repairMisreadYenSign,
  repairMisreadMarks,
  dropTrailingItems,
  dropSpuriousItem,
  dropDiscounts,
];

/** An item cannot cost more than all the items together. */
export function limitAmounts(items: Item[], maxAmount: number): Item[] {
  return items
    .map(item =>
      getNetAmount(item) > maxAmount ? removeYenSignDigit(item) : item,
    )
    .filter(item => getNetAmount(item) <= maxAmount);
}

/** Cuts the list at a row that is the sum of two or more rows above it and the largest of all. */
export function dropUnlabelledTotal(items: Item[]): Item[] {
  const leadingItems = dropTrailingItems(items, getLargestAmount(items));
  return leadingItems.filter(item => item.price !== null).length >= 2
    ? leadingItems
    : items;
}
