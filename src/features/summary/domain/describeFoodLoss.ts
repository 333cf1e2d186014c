import type {TFunction} from 'i18next';

import {formatYen} from '@/utils/money';

import {getFoodLossStatus, getLossAmount, type FoodLoss} from './foodLoss';
import {selectTipTopic} from './foodLossTip';
import {formatShare} from './formatShare';

export function getFoodLossHeadline(foodLoss: FoodLoss, t: TFunction): string {
  const lossAmount = getLossAmount(foodLoss.items);
  const amount = formatYen(lossAmount);
  switch (getFoodLossStatus(foodLoss)) {
    case 'noSpending':
      return t('foodLoss.noSpending');
    case 'nothingDiscarded':
      return t('foodLoss.nothingDiscarded');
    case 'noPrices':
      return t('foodLoss.noPrices', {count: foodLoss.items.length});
    case 'aboveSpending':
      return t('foodLoss.aboveSpending', {amount});
    case 'withinSpending':
      return t('foodLoss.withinSpending', {
        amount,
        share: formatShare(lossAmount / foodLoss.foodSpending),
      });
  }
}

/** The line below the headline: a storage tip once something was discarded. */
export function getFoodLossMessage(foodLoss: FoodLoss, t: TFunction): string {
  if (foodLoss.items.length > 0)
    return t(`foodLoss.tips.${selectTipTopic(foodLoss.items)}`);
  return getFoodLossStatus(foodLoss) === 'noSpending'
    ? t('foodLoss.noSpendingMessage')
    : t('foodLoss.nothingDiscardedMessage');
}
