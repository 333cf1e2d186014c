import type {FoodGroup} from '@/features/shelf-life/domain/shelfLifeRule';
import {groupBy} from '@/utils/collections';

import {getLossAmount, type DiscardedItem} from './foodLoss';

const TOPIC_BY_FOOD_GROUP = {
  vegetable: 'vegetable',
  fruit: 'fruit',
  meat: 'meat',
  seafood: 'seafood',
  processedMeat: 'smallPacks',
  processedSeafood: 'smallPacks',
  dairyAndEgg: 'dairyAndEgg',
  soy: 'soy',
  pickle: 'pickle',
  bread: 'bread',
  noodle: 'noodle',
  preparedDish: 'preparedDish',
  frozen: 'frozen',
  dryGoods: 'pantry',
  cannedAndInstant: 'pantry',
  seasoning: 'smallPacks',
  snack: 'smallPacks',
  drink: 'smallPacks',
  other: 'general',
  nonFood: 'general',
} as const satisfies Record<FoodGroup, string>;

type TipTopic = (typeof TOPIC_BY_FOOD_GROUP)[FoodGroup] | 'leafyGreen';

function getTipTopic({foodGroup, icon}: DiscardedItem): TipTopic {
  if (foodGroup === 'vegetable' && icon === 'leafyGreen') return 'leafyGreen';
  return TOPIC_BY_FOOD_GROUP[foodGroup];
}

/** The topic with the largest loss. The number of items decides between equal losses. */
export function selectTipTopic(items: readonly DiscardedItem[]): TipTopic {
  const [largestGroup] = [...groupBy(items, getTipTopic)]
    .map(([topic, group]) => ({
      topic,
      lossAmount: getLossAmount(group),
      itemCount: group.length,
    }))
    .sort(
      (first, second) =>
        second.lossAmount - first.lossAmount ||
        second.itemCount - first.itemCount,
    );
  return largestGroup?.topic ?? 'general';
}
