import {
  estimateShelfLife,
  type ShelfLifeEstimate,
} from '@/features/shelf-life/domain/estimateShelfLife';
import {getFoodKey} from '@/features/shelf-life/domain/getFoodKey';
import type {ShoppingItem} from '@/features/shopping/domain/shoppingItem';
import {addDaysToDate, type IsoDate} from '@/utils/dates';
import {normalizeText} from '@/utils/normalizeText';

import type {ReviewContext} from './reviewContext';
import type {ReviewLine} from './reviewLine';

export interface ClassifiedLine extends ReviewLine {
  estimate: ShelfLifeEstimate;
  /** The state of the food toggle. Only a checked line becomes a fridge item. */
  isChecked: boolean;
  /** Stays true for food that is unchecked because it is already in the fridge. */
  isFood: boolean;
  /** True when the same food with the same purchase date is in stock. */
  isAlreadyInFridge: boolean;
  bestBefore: IsoDate;
  /** True when the user's `isFood` or `bestBefore` differs from the detected one. */
  isCorrected: boolean;
}

/** A keyword decides whether a line is food. Without one, the reduced-tax mark does. */
export function createLineClassifier(
  purchaseDate: IsoDate,
  {rules, inStockItems}: ReviewContext,
): (line: ReviewLine) => ClassifiedLine {
  const inStockFoodKeys = new Set(
    inStockItems
      .filter(item => item.purchasedOn === purchaseDate)
      .map(item => getFoodKey(item.name, rules)),
  );

  return line => {
    const estimate = estimateShelfLife(line.name, rules);
    const isDetectedFood = estimate.isFood ?? line.hasReducedTaxMark;
    const isAlreadyInFridge = inStockFoodKeys.has(getFoodKey(line.name, rules));
    const isChecked = line.isFoodOverride ?? isDetectedFood;
    const isFood = isChecked || (isDetectedFood && isAlreadyInFridge);
    const estimatedDate = addDaysToDate(purchaseDate, estimate.days);
    const bestBefore = getValidOverride(line, purchaseDate) ?? estimatedDate;
    const isCorrected =
      isFood !== isDetectedFood || (isChecked && bestBefore !== estimatedDate);
    return {
      ...line,
      estimate,
      isChecked,
      isFood,
      isAlreadyInFridge,
      bestBefore,
      isCorrected,
    };
  };
}

/** The purchase date can be moved past a best-before date that was chosen earlier. */
function getValidOverride(
  {bestBeforeOverride}: ReviewLine,
  purchaseDate: IsoDate,
): IsoDate | null {
  return bestBeforeOverride !== null && bestBeforeOverride >= purchaseDate
    ? bestBeforeOverride
    : null;
}

/** The shopping items that name the same food or goods as one of `lines`. */
export function findCoveredShoppingItems(
  lines: ReviewLine[],
  {rules, shoppingItems}: ReviewContext,
): ShoppingItem[] {
  const foodKeys = new Set(lines.map(line => getFoodKey(line.name, rules)));
  const lineNames = lines.map(line => normalizeText(line.name));

  // 洗剤 is covered by 台所用洗剤. Food is exempt, because コーヒー牛乳 is not 牛乳.
  function isGoodsInLineName(name: string): boolean {
    return (
      estimateShelfLife(name, rules).isFood === false &&
      lineNames.some(lineName => lineName.includes(normalizeText(name)))
    );
  }

  return shoppingItems.filter(
    ({name}) =>
      foodKeys.has(getFoodKey(name, rules)) || isGoodsInLineName(name),
  );
}
