import type {TFunction} from 'i18next';

import {formatYen} from '@/utils/money';

import type {FridgeItem} from '../domain/fridgeItem';
import {formatItemQuantity} from '../domain/quantity';

/** `10 pcs · ¥300`. Empty for one item without a unit or a price. */
export function formatMeasureAndPrice(item: FridgeItem, t: TFunction): string {
  return [
    formatItemQuantity(item),
    item.price !== null && formatYen(item.price),
  ]
    .filter(Boolean)
    .join(t('common.separator'));
}
