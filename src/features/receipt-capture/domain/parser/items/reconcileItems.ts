import {isValidAmount} from '../rows/row';
import {getAmountWithoutMisreadYenSign} from '../rows/splitPrice';
import {
  getAmount,
  getNetAmount,
  replaceAmount,
  sumNetAmounts,
  type Item,
} from './item';

/** Proposes a correction for one kind of misreading. The caller checks the sum of the result. */
type Repair = (items: Item[], expectedSum: number) => Item[];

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

/** A code or size that was taken for a price. */
function dropSpuriousItem(items: Item[], expectedSum: number): Item[] {
  const excess = sumNetAmounts(items) - expectedSum;
  const spuriousItem = items.find(
    item => item.price?.isBareNumber && getNetAmount(item) === excess,
  );
  return items.filter(item => item !== spuriousItem);
}

/** Summary rows whose labels were misread look like further items. */
function dropTrailingItems(items: Item[], expectedSum: number): Item[] {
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
function fillMissingPrice(items: Item[], expectedSum: number): Item[] {
  const firstPricedIndex = items.findIndex(item => item.price !== null);
  const unpricedItems = items
    .slice(firstPricedIndex)
    .filter(item => item.price === null);
  const shortfall = expectedSum - sumNetAmounts(items);
  if (unpricedItems.length !== 1 || !isValidAmount(shortfall)) return items;
  return items.map(item =>
    item === unpricedItems[0] ? replaceAmount(item, shortfall) : item,
  );
}

const REPAIRS: Repair[] = [
  repairMisreadYenSign,
  dropTrailingItems,
  dropSpuriousItem,
  dropDiscounts,
];

/** An item cannot cost more than all the items together. */
function limitAmounts(items: Item[], maxAmount: number): Item[] {
  return items
    .map(item =>
      getNetAmount(item) > maxAmount ? removeYenSignDigit(item) : item,
    )
    .filter(item => getNetAmount(item) <= maxAmount);
}

/** Cuts the list at a row that is the sum of two or more rows above it and the largest of all. */
function dropUnlabelledTotal(items: Item[]): Item[] {
  const largestAmount = items.reduce(
    (maximum, item) => Math.max(maximum, getAmount(item)),
    0,
  );
  const leadingItems = dropTrailingItems(items, largestAmount);
  return leadingItems.filter(item => item.price !== null).length >= 2
    ? leadingItems
    : items;
}

/**
 * Returns the items that add up to one of `expectedSums`, the likeliest of
 * which comes first. At most one repair is applied. When nothing adds up, the
 * result is the first section.
 */
export function reconcileItems(
  sections: Item[][],
  expectedSums: number[],
): Item[] {
  const [likeliestSum] = expectedSums;
  if (likeliestSum === undefined) return dropUnlabelledTotal(sections[0] ?? []);

  const firstSection = limitAmounts(
    sections[0] ?? [],
    Math.max(...expectedSums),
  );
  const candidates = [
    ...[
      firstSection,
      ...sections.filter(section => section.length > firstSection.length),
    ],
    ...REPAIRS.flatMap(repair =>
      expectedSums.map(sum => repair(firstSection, sum)),
    ),
    // Items continue below a tax row or a subtotal on receipts that are grouped by tax rate.
    ...expectedSums.map(sum => dropTrailingItems(sections.flat(), sum)),
  ];
  return (
    candidates.find(items => expectedSums.includes(sumNetAmounts(items))) ??
    fillMissingPrice(firstSection, likeliestSum)
  );
}
