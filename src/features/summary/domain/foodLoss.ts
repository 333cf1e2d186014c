import type {ClosedFridgeItem} from '@/features/fridge/domain/fridgeItem';
import type {FoodGroup} from '@/features/shelf-life/domain/shelfLifeRule';
import type {EmojiName} from '@/theme/emoji';
import {sumBy} from '@/utils/collections';
import type {IsoMonth} from '@/utils/dates';

export interface DiscardedItem extends ClosedFridgeItem {
  foodGroup: FoodGroup;
  icon: EmojiName;
}

export interface FoodLoss {
  items: DiscardedItem[];
  /** Spending in food categories, net of refunds. */
  foodSpending: number;
}

export interface MonthlyFoodLoss {
  month: IsoMonth;
  lossAmount: number;
  discardedCount: number;
  usedUpCount: number;
}

type FoodLossStatus =
  | 'noSpending'
  | 'nothingDiscarded'
  | 'noPrices'
  | 'aboveSpending'
  | 'withinSpending';

export function getLossAmount(items: readonly DiscardedItem[]): number {
  return sumBy(items, item => item.price ?? 0);
}

/** `aboveSpending` means that some of the food was bought in an earlier month. */
export function getFoodLossStatus({
  items,
  foodSpending,
}: FoodLoss): FoodLossStatus {
  if (foodSpending <= 0) return 'noSpending';
  if (items.length === 0) return 'nothingDiscarded';
  const lossAmount = getLossAmount(items);
  if (lossAmount === 0) return 'noPrices';
  return lossAmount > foodSpending ? 'aboveSpending' : 'withinSpending';
}
