import type {TFunction} from 'i18next';

import {formatYen} from '@/utils/money';

import type {FridgeItem} from '../domain/fridgeItem';
import {formatMeasure} from '../domain/quantity';

/** `10 pcs · ¥300` */
export function formatMeasureAndPrice(item: FridgeItem, t: TFunction): string {
  const measure = formatMeasure(item);
  return item.price === null
    ? measure
    : measure + t('common.separator') + formatYen(item.price);
}
