import type {TFunction} from 'i18next';

import {getPaymentMethodAppearance} from '@/features/accounts/domain/paymentMethod';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';
import type {EmojiName} from '@/theme/emoji';
import type {PaletteColor} from '@/theme/tokens';

import type {NameMapping} from './nameMapping';
import {buildNewCategory, buildNewPaymentMethod} from './newRecords';

export interface MappingTarget {
  /** Null for the record that the import would create. */
  id: string | null;
  name: string;
  icon: EmojiName;
  color: PaletteColor;
}

/** The records from which the user can choose for `mapping`. */
export function listMappingTargets(
  mapping: NameMapping,
  {categories, paymentMethods}: EntryOptions,
  t: TFunction,
): MappingTarget[] {
  if (mapping.group === 'paymentMethod') {
    const newMethods = mapping.canCreate
      ? [{...buildNewPaymentMethod(mapping), id: null}]
      : [];
    return [...newMethods, ...paymentMethods].map(method => ({
      id: method.id,
      name: getPaymentMethodName(method, t),
      ...getPaymentMethodAppearance(method),
    }));
  }
  const newCategories = mapping.canCreate
    ? [{...buildNewCategory(mapping), id: null, defaultKey: null}]
    : [];
  return [
    ...newCategories,
    ...categories.filter(({kind}) => kind === mapping.group),
  ].map(category => ({
    ...category,
    name: getCategoryName(category, t),
  }));
}
