import type {TFunction} from 'i18next';

import {PURPOSES} from '@/database/enums';
import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';

import {FILTER_KINDS, type EntryFilter} from './entryFilter';
import type {EntryOptions} from './entryOptions';

/** The filter fields whose value is chosen from a list, in the order of their chips. */
export const OPTION_FIELDS = [
  'kind',
  'purpose',
  'categoryId',
  'paymentMethodId',
  'accountId',
] as const;

type FilterOptions = {
  [Field in (typeof OPTION_FIELDS)[number]]: {
    value: EntryFilter[Field];
    label: string;
  }[];
};

export function listFilterOptions(
  {categories, paymentMethods, accounts}: EntryOptions,
  t: TFunction,
): FilterOptions {
  return {
    kind: FILTER_KINDS.map(value => ({
      value,
      label: t(`entryFilter.kinds.${value}`),
    })),
    purpose: PURPOSES.map(value => ({value, label: t(`purposes.${value}`)})),
    categoryId: categories.map(category => ({
      value: category.id,
      label: getCategoryName(category, t),
    })),
    paymentMethodId: paymentMethods.map(method => ({
      value: method.id,
      label: getPaymentMethodName(method, t),
    })),
    accountId: accounts.map(account => ({
      value: account.id,
      label: account.name,
    })),
  };
}
