import {getAmount, getNetAmount, sumNetAmounts, type Item} from './item';
import {
  dropTrailingItems,
  dropUnlabelledTotal,
  fillMissingPrice,
  limitAmounts,
  REPAIRS,
} from './repairs';

function countPrices(items: Item[]): number {
  return items.filter(item => item.price !== null).length;
}

/**
 * Returns the readings of the sum of `items`. A row that equals the sum of the
 * rows above it may be a subtotal whose label was misread.
 */
export function listItemSums(items: Item[]): number[] {
  const partialSums: number[] = [];
  let sum = 0;
  for (const item of items) {
    if (sum > 0 && getAmount(item) === sum) partialSums.push(sum);
    sum += getNetAmount(item);
  }
  return [sum, ...partialSums];
}

/**
 * Returns the items that add up to one of `expectedSums`, the likeliest of
 * which comes first. At most one repair is applied. When nothing adds up, the
 * result is the first section.
 */
export function reconcileItems(
  sections: Item[][],
  expectedSums: number[],
  total: number | null,
): Item[] {
  const [likeliestSum] = expectedSums;
  if (likeliestSum === undefined) return dropUnlabelledTotal(sections[0] ?? []);

  const firstSection = limitAmounts(
    sections[0] ?? [],
    Math.max(...expectedSums, total ?? 0),
  );
  // A subtotal that is printed before discounts must not undo them.
  if (
    sumNetAmounts(firstSection) === total &&
    firstSection.some(item => item.discount > 0)
  ) {
    return firstSection;
  }

  const candidates = [
    ...sections
      .slice(1)
      .filter(section => countPrices(section) > countPrices(firstSection)),
    firstSection,
    ...REPAIRS.flatMap(repair =>
      expectedSums.map(sum => repair(firstSection, sum)),
    ),
    // Items continue below a tax row or a subtotal on receipts that are grouped by tax rate.
    ...expectedSums.map(sum => dropTrailingItems(sections.flat(), sum)),
  ];
  return (
    candidates.find(items => expectedSums.includes(sumNetAmounts(items))) ??
    fillMissingPrice(dropUnlabelledTotal(firstSection), likeliestSum)
  );
}
