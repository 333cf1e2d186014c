import type {TFunction} from 'i18next';

import type {Purpose} from '@/database/enums';
import type {Category} from '@/features/categories/domain/category';
import {getCategoryName} from '@/i18n/recordNames';
import type {IsoDate} from '@/utils/dates';
import {normalizeText} from '@/utils/normalizeText';

export const FILTER_KINDS = ['expense', 'income', 'fixed'] as const;

/** An entry matches when it satisfies every field that is set. */
export interface EntryFilter {
  startDate?: IsoDate;
  endDate?: IsoDate;
  categoryId?: string;
  paymentMethodId?: string;
  accountId?: string;
  /** `expense` includes refunds, `income` includes business income, and `fixed` is posted by a rule. */
  kind?: (typeof FILTER_KINDS)[number];
  /** Business income counts as `business`, and other income as `living`. */
  purpose?: Purpose;
  searchText?: string;
}

/** Default category names are translations, so SQL cannot search them. */
export function findMatchingCategoryIds(
  categories: readonly Category[],
  searchText: string | undefined,
  t: TFunction,
): string[] {
  const normalizedText = normalizeText(searchText ?? '');
  if (normalizedText === '') return [];
  return categories
    .filter(category =>
      normalizeText(getCategoryName(category, t)).includes(normalizedText),
    )
    .map(category => category.id);
}

/** Whether any field other than `searchText` is set. */
export function hasConditions(filter: EntryFilter): boolean {
  const {searchText, ...conditions} = filter;
  return Object.values(conditions).some(value => value !== undefined);
}
