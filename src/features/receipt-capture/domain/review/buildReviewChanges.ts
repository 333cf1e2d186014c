import type {FridgeItemInput} from '@/features/fridge/domain/fridgeItem';
import type {EntryInput} from '@/features/ledger/domain/entry';
import type {ReceiptInput} from '@/features/receipts/domain/receipt';
import {countDaysBetween} from '@/utils/dates';

import {
  createLineClassifier,
  findCoveredShoppingItems,
  type ClassifiedLine,
} from './classifyLines';
import {reconcileLines, splitTotal} from './reconcileLines';
import type {ReviewContext} from './reviewContext';
import type {Review} from './reviewDraft';

/** Everything that saving a review writes. */
export interface ReviewChanges {
  /** Null for a review without a photo. */
  receipt: ReceiptInput | null;
  entries: Omit<EntryInput, 'receiptId'>[];
  fridgeItems: Omit<FridgeItemInput, 'receiptId'>[];
  corrections: {name: string; isFood: boolean; days: number}[];
  clearedShoppingItemIds: string[];
}

type ReviewSource = Pick<ReceiptInput, 'imageFileName' | 'rawText'>;

function buildReceipt(
  {storeName, date, total}: Review,
  lines: ClassifiedLine[],
  source: ReviewSource,
): ReceiptInput | null {
  if (source.imageFileName === null) return null;
  return {
    ...source,
    storeName,
    date,
    total,
    lines: lines.map(({name, amount, isFood}) => ({
      text: name,
      amount,
      isFood,
    })),
  };
}

function buildEntries(
  review: Review,
  lines: ClassifiedLine[],
): ReviewChanges['entries'] {
  const {date, total, categoryId, nonFoodCategoryId, purpose} = review;
  const expense = {
    ...review.payment,
    kind: 'expense',
    date,
    purpose,
    note: review.storeName ?? '',
  } as const;
  const split = review.shouldSplit ? splitTotal(lines, total) : null;
  if (split === null || nonFoodCategoryId === null) {
    return [{...expense, categoryId, amount: total}];
  }
  return [
    {...expense, categoryId, amount: split.foodAmount},
    {...expense, categoryId: nonFoodCategoryId, amount: split.nonFoodAmount},
  ];
}

function buildFridgeItems(
  {date, total}: Review,
  lines: ClassifiedLine[],
): ReviewChanges['fridgeItems'] {
  const {paidAmounts} = reconcileLines(lines, total);
  return lines.flatMap((line, index) => {
    if (!line.isChecked) return [];
    // A price above the total was misread, and would inflate the food loss.
    const price = Math.min(paidAmounts[index] ?? 0, total);
    return {
      name: line.name,
      quantity: line.quantity,
      unit: '',
      price: line.amount === null ? null : price,
      purchasedOn: date,
      bestBefore: line.bestBefore,
      location: line.estimate.location,
    };
  });
}

export function buildReviewChanges(
  review: Review,
  source: ReviewSource,
  context: ReviewContext,
): ReviewChanges {
  const lines = review.lines.map(createLineClassifier(review.date, context));
  const clearedItems = review.shouldClearShopping
    ? findCoveredShoppingItems(lines, context)
    : [];
  return {
    receipt: buildReceipt(review, lines, source),
    entries: buildEntries(review, lines),
    fridgeItems: review.shouldAddToFridge
      ? buildFridgeItems(review, lines)
      : [],
    corrections: lines
      .filter(line => line.isCorrected)
      .map(({name, isFood, bestBefore}) => ({
        name,
        isFood,
        days: countDaysBetween(review.date, bestBefore),
      })),
    clearedShoppingItemIds: clearedItems.map(item => item.id),
  };
}
